import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { BackButton } from '../../../shared/components/BackButton';
import { Icon } from '../../../shared/components/Icon';
import { useServices } from '../../../shared/services';
import { spacing } from '../../../shared/theme';
import { useUnits } from '../../../store/rig/rigStore';
import { trackPosition, usePositionStore } from '../guidance/positionStore';
import { useFollowingMap } from '../hooks/useFollowingMap';
import { useMapTheme } from '../hooks/useMapTheme';
import { selectHeadingDeg } from '../utils/heading';
import { formatHeading, formatSpeed } from '../utils/motionText';
import { DrivingFrame } from './DrivingFrame';
import { BottomPanel, ToolbarPanel } from './MapPanels';
import { RecenterButton } from './RecenterButton';
import { VehicleMap } from './VehicleMap';

/** Requires the location permission. */
export function FreeDriveView(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const units = useUnits();
  useEffect(() => trackPosition(services), [services]);
  const fix = usePositionStore((state) => state.fix);
  const headingDeg = usePositionStore((state) => selectHeadingDeg(state.heading));
  const theme = useMapTheme(fix);
  const { followProps, recenterMap, measurePanel } = useFollowingMap(theme);
  const heading = headingDeg === null ? null : formatHeading(headingDeg);
  return (
    <DrivingFrame theme={theme} shouldStayAwake map={<VehicleMap position={fix} {...followProps} />}>
      <View style={[styles.row, styles.toolbar]}>
        <BackButton kind="close" fill="overlay" />
        {heading !== null && (
          <ToolbarPanel accessible aria-label={t('navigation.freeDrive.headingLabel', { heading })}>
            <View style={styles.row}>
              <Icon name="compass-outline" color="accent" />
              <AppText variant="name">{heading}</AppText>
            </View>
          </ToolbarPanel>
        )}
      </View>
      <View style={styles.recenter}>
        <RecenterButton isFollowing={followProps.isFollowing} onPress={recenterMap} />
      </View>
      <BottomPanel style={styles.panel} onLayout={measurePanel}>
        <View style={styles.row}>
          <AppText role="heading" variant="title">
            {t('navigation.freeDrive.title')}
          </AppText>
          {fix !== null && fix.speedMps !== null && (
            <AppText variant="title">{formatSpeed(fix.speedMps, units)}</AppText>
          )}
        </View>
        <AppText color="textSecondary">
          {t(fix === null ? 'navigation.banner.locating' : 'navigation.freeDrive.unchecked')}
        </AppText>
      </BottomPanel>
    </DrivingFrame>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  toolbar: { marginHorizontal: spacing.md, pointerEvents: 'box-none' },
  recenter: { alignSelf: 'flex-end', marginTop: 'auto', marginRight: spacing.md, marginBottom: spacing.xl },
  panel: { gap: spacing.xs },
});
