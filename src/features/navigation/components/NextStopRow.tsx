import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { WaypointPin } from '../../../shared/map/WaypointPin';
import { useUnits } from '../../../store/rig/rigStore';
import { joinFacts } from '../../places/utils/joinFacts';
import type { GuidancePlan } from '../machine/types';
import { formatTravelEstimate } from '../utils/describeGuidance';

/** The stop at the end of a leg, with the drive to it. */
export function NextStopRow({ plan, legIndex }: { plan: GuidancePlan; legIndex: number }): ReactElement {
  const { t } = useTranslation();
  const estimate = formatTravelEstimate(plan.route.legs[legIndex], useUnits());
  const { kind, name } = plan.stops[legIndex];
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
