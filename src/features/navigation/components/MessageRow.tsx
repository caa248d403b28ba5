import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { spacing } from '../../../shared/theme';
import type { MessageBanner } from '../utils/describeGuidance';

/** Stands in for the maneuver when there is none to follow. */
export function MessageRow({ icon, isWarning, title, detail }: Omit<MessageBanner, 'kind'>): ReactElement {
  return (
    <View accessible role="alert" style={styles.message}>
      <View style={styles.titleRow}>
        <Icon name={icon} size={36} color={isWarning ? 'warning' : 'accent'} />
        <AppText variant="title" style={styles.title}>
          {title}
        </AppText>
      </View>
      {detail !== null && <AppText>{detail}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { gap: spacing.sm, padding: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
});
