import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Trip } from '../../../shared/api/types';
import { Banner } from '../../../shared/components/Banner';
import { Divider } from '../../../shared/components/Divider';
import { StatCells } from '../../../shared/components/StatCells';
import { formatDistance, formatDuration } from '../../../shared/format/travel';
import { useIsLargeText } from '../../../shared/hooks/useFontScale';
import { useRig, useUnits } from '../../../store/rig/rigStore';
import { useFuelGaps } from '../../../store/stops/useFuelGaps';
import { estimateTravel, getArrival } from '../machine/progress';
import { describePlannedRig, describeStalePlan, listRemainingWarnings } from '../utils/describePreview';
import type { PlanPosition } from '../utils/tripPlan';
import { NextStopRow } from './NextStopRow';

/** The totals and warnings of what is left to drive. */
export function PreviewSummary({ trip, position }: { trip: Trip; position: PlanPosition }): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const { plan, plannedRig, legIndex, routeMile } = position;
  const { status: fuelStatus, gaps } = useFuelGaps(plan.route);
  const warnings = useMemo(() => listRemainingWarnings(position, gaps, units), [position, gaps, units]);
  const staleReason = describeStalePlan(position, trip, useRig());
  const endMile = getArrival(plan.route, plan.stops.length - 1).routeMile;
  const { distanceMi, durationMin } = estimateTravel(plan.route, routeMile, endMile);
  const travelToStop = estimateTravel(plan.route, routeMile, getArrival(plan.route, legIndex).routeMile);
  const stopCount = plan.stops.length - legIndex;
  const isLargeText = useIsLargeText();
  const distanceCell = { label: t('navigation.hud.distance'), value: formatDistance(distanceMi, units) };
  const timeCell = { label: t('navigation.preview.driveTime'), value: formatDuration(durationMin) };
  const stopsCell = { label: t('navigation.preview.stops', { count: stopCount }), value: String(stopCount) };
  return (
    <>
      <StatCells cells={isLargeText ? [distanceCell, timeCell] : [distanceCell, timeCell, stopsCell]} />
      <Divider />
      <NextStopRow stop={plan.stops[legIndex]} travel={travelToStop} />
      {staleReason !== null && (
        <Banner tone="warning" title={staleReason} message={t('navigation.preview.replanFirst')} />
      )}
      {warnings.map(({ id, icon, title, detail }) => (
        <Banner key={id} tone="warning" icon={icon} title={title} message={detail} />
      ))}
      {fuelStatus === 'unchecked' && <Banner tone="neutral" title={t('navigation.preview.fuelUnchecked')} />}
      {staleReason === null && plannedRig !== null && (
        <Banner tone="success" title={describePlannedRig(plannedRig, units)} />
      )}
    </>
  );
}
