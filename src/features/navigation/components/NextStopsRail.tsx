import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../../shared/components/AppPressable';
import { AppText } from '../../../shared/components/AppText';
import { formatDistance } from '../../../shared/format/travel';
import { MapPin } from '../../../shared/map/MapPin';
import { radii, sizes, spacing, usePalette } from '../../../shared/theme';
import { showToast } from '../../../shared/toast';
import { useUnits } from '../../../store/rig/rigStore';
import { getPlaceIcon } from '../../places/utils/placeType';
import type { StopAhead } from '../utils/stopsAhead';
import { FloatingPanel } from './MapPanels';

export function StopAheadPin({ stopAhead: { category, stop } }: { stopAhead: StopAhead }): ReactElement {
  return <MapPin color={category} icon={getPlaceIcon(stop.place, category)} size={34} />;
}

interface NextStopsRailProps {
  stopsAhead: StopAhead[];
  isHorizontal: boolean;
}

/** The next fuel and overnight stops. Pressing one shows its name and side. */
export function NextStopsRail({ stopsAhead, isHorizontal }: NextStopsRailProps): ReactElement | null {
  const { t } = useTranslation();
  const units = useUnits();
  const palette = usePalette();
  if (stopsAhead.length === 0) {
    return null;
  }
  return (
    <FloatingPanel style={[styles.rail, isHorizontal && styles.horizontal]}>
      {stopsAhead.map((stopAhead, index) => {
        const { category, stop, distanceMi } = stopAhead;
        const distance = formatDistance(distanceMi, units);
        const side = t(`navigation.nextStops.sides.${stop.side}`);
        const message = t(`navigation.nextStops.${category}`, { name: stop.place.name, distance, side });
        return (
          <Fragment key={category}>
            {index > 0 && !isHorizontal && <View style={[styles.connector, { backgroundColor: palette.divider }]} />}
            <AppPressable
              aria-label={message}
              onPress={() => showToast({ message })}
              style={[styles.stop, isHorizontal && styles.horizontal]}
            >
              <StopAheadPin stopAhead={stopAhead} />
              <AppText variant="bodyStrong">{distance}</AppText>
            </AppPressable>
          </Fragment>
        );
      })}
    </FloatingPanel>
  );
}

const styles = StyleSheet.create({
  rail: { alignSelf: 'flex-end', alignItems: 'center', paddingVertical: 10 },
  horizontal: { flexDirection: 'row', paddingVertical: 0 },
  stop: { minWidth: 72, minHeight: sizes.target, alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.sm },
  connector: { width: 4, height: 24, marginVertical: 6, borderRadius: radii.round },
});
