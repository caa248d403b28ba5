import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ManeuverKind } from '../../../shared/api/types';
import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { ManeuverIcon } from '../../../shared/components/ManeuverIcon';
import { getTint, sizes, spacing, usePalette } from '../../../shared/theme';
import type { GuidanceNotice } from '../utils/describeGuidance';

export function FollowingStrip({ kind }: { kind: ManeuverKind }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible style={[styles.strip, { borderColor: usePalette().divider }]}>
      <AppText color="textSecondary" align="center" style={styles.then}>
        {t('navigation.banner.then')}
      </AppText>
      <ManeuverIcon kind={kind} />
      <AppText variant="name" style={styles.text}>
        {t(`navigation.maneuvers.${kind}`)}
      </AppText>
    </View>
  );
}

export function NoticeStrip({ icon, text }: GuidanceNotice): ReactElement {
  const palette = usePalette();
  const colorStyle = { backgroundColor: getTint('warning', palette), borderColor: palette.divider };
  return (
    <View accessible role="alert" style={[styles.strip, colorStyle]}>
      <Icon name={icon} color="warning" />
      <AppText variant="bodyStrong" color="warning" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
  },
  then: { minWidth: 64, marginRight: spacing.xs },
  text: { flex: 1 },
});
