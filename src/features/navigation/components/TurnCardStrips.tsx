import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ManeuverKind } from '../../../shared/api/types';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { Icon } from '../../../shared/components/Icon';
import { ManeuverIcon } from '../../../shared/components/ManeuverIcon';
import { formatDistance } from '../../../shared/format/travel';
import { useIsLargeText } from '../../../shared/hooks/useFontScale';
import { getTint, sizes, spacing, usePalette } from '../../../shared/theme';
import { hideToast, type ToastContent } from '../../../shared/toast';
import { useUnits } from '../../../store/rig/rigStore';
import type { GuidanceNotice } from '../utils/describeNotice';

/** The smallest distance that `formatDistance` does not round to zero. */
const MIN_DISPLAYED_DISTANCE_MI = 0.05;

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

export function NoticeStrip({ icon, text, distanceMi = 0 }: GuidanceNotice): ReactElement {
  const units = useUnits();
  const isLargeText = useIsLargeText();
  const palette = usePalette();
  const colorStyle = { backgroundColor: getTint('warning', palette), borderColor: palette.divider };
  return (
    <View accessible role="alert" style={[styles.strip, colorStyle]}>
      <Icon name={icon} color="warning" />
      <AppText variant="bodyStrong" color="warning" style={styles.text}>
        {text}
      </AppText>
      {!isLargeText && distanceMi >= MIN_DISPLAYED_DISTANCE_MI && (
        <AppText variant="name" color="warning">
          {formatDistance(distanceMi, units)}
        </AppText>
      )}
    </View>
  );
}

/** The app's toast during guidance. At the bottom of the screen it would cover the HUD and the map's credit. */
export function ToastStrip({ message, action }: ToastContent): ReactElement {
  const { surfaceRaised, divider } = usePalette();
  return (
    <View style={[styles.strip, { backgroundColor: surfaceRaised, borderColor: divider }]}>
      <AppText onPress={hideToast} style={styles.text}>
        {message}
      </AppText>
      {action && <Button {...action} variant="text" style={styles.toastAction} />}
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
  toastAction: { marginRight: -spacing.md, marginVertical: -spacing.xs },
});
