import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Icon, type IconName } from '../../../shared/components/Icon';
import { colors, radii, sizes, spacing } from '../../../shared/theme';

interface IconHeadingProps {
  icon: IconName;
  title: string;
  message: string;
}

export function IconHeading({ icon, title, message }: IconHeadingProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.tile}>
        <Icon name={icon} size={32} color="accent" />
      </View>
      <View style={styles.text}>
        <AppText role="heading" variant="name">
          {title}
        </AppText>
        <AppText color="textSecondary">{message}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, marginVertical: spacing.xs },
  tile: {
    width: sizes.button,
    height: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceRaised,
    borderRadius: radii.control,
  },
  text: { flex: 1, justifyContent: 'center', gap: 2 },
});
