import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Waypoint } from '../../../shared/api/types';
import { AppText } from '../../../shared/components/AppText';
import { joinFacts } from '../../../shared/format/joinFacts';
import { WaypointPin } from '../../../shared/map/WaypointPin';
import { useUnits } from '../../../store/rig/rigStore';
import type { TravelEstimate } from '../machine/progress';
import { formatTravelEstimate } from '../utils/describeGuidance';

/** The next stop, with the drive to it. */
export function NextStopRow({
  stop: { kind, name },
  travel,
}: {
  stop: Waypoint;
  travel: TravelEstimate;
}): ReactElement {
  const { t } = useTranslation();
  const estimate = formatTravelEstimate(travel, useUnits());
  return (
    <View accessible style={styles.row}>
      <WaypointPin kind={kind} size={44} />
      <View style={styles.text}>
        <AppText variant="label" color="textSecondary">
          {joinFacts([t('navigation.preview.nextStop'), estimate])}
        </AppText>
        <AppText variant="name" numberOfLines={2}>
          {name}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: 12 }, text: { flex: 1 } });
