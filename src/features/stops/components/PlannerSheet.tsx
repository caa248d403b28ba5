import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsOffline } from '../../../shared/api/connection';
import { AppText } from '../../../shared/components/AppText';
import { Banner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import { ModalSheet } from '../../../shared/components/ModalSheet';
import { ShimmerRows } from '../../../shared/components/Shimmer';
import { formatDistance } from '../../../shared/format/travel';
import { spacing } from '../../../shared/theme';
import { getUsableRangeMi } from '../../../shared/trip/fuelGaps';
import { updateTrip } from '../../../store/trips/tripStore';
import { addStops } from '../../places/api/stopEdits';
import { ConnectionHint } from '../../places/components/ConnectionHint';
import { useOpenStop } from '../hooks/useOpenStop';
import type { PlannedTrip } from '../hooks/useRouteStops';
import { useStopPlan } from '../hooks/useStopPlan';
import type { StopTab } from '../hooks/useStopTab';
import { listRemainingWaypoints, type PlanInterval } from '../planning/planStops';
import { getDefaultMaximum } from '../utils/dailyMaximum';
import { DailyMaximumStepper } from './DailyMaximumStepper';
import { PlanIntervalView } from './PlanIntervalView';
import { ListStatusNotice, NoticeFrame, StaleRouteNotice } from './StopNotices';
import { SuggestionRow } from './SuggestionRow';

/** Fills the sheet to its maximum height, so that the stepper stays under the finger while the plan changes. */
const MIN_PLAN_HEIGHT_RATIO = 0.56;

interface PlannerSheetProps {
  plannedTrip: PlannedTrip;
  tab: StopTab;
  onClose: () => void;
}

/** "Plan my nights" or "Plan my fuel": suggestions to review, added with one re-plan. */
export function PlannerSheet({ plannedTrip, tab, onClose }: PlannerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { trip, route, rig } = plannedTrip;
  const { category, waypoints } = tab;
  const isOffline = useIsOffline();
  const openStop = useOpenStop(trip.id, category);
  const minHeight = useWindowDimensions().height * MIN_PLAN_HEIGHT_RATIO;
  const [maximum, setMaximum] = useState(trip.dailyDrivingMaximum ?? getDefaultMaximum('hours', rig.units));
  const [skippedKeys, setSkippedKeys] = useState<string[]>([]);
  const [deselectedKeys, setDeselectedKeys] = useState<string[]>([]);
  const [isAdding, setIsAdding] = useState(false);
  const { intervals, isUpdating } = useStopPlan(plannedTrip, tab, maximum, skippedKeys);

  const [start] = listRemainingWaypoints(waypoints);
  const pastNightCount = waypoints.filter(({ kind, order }) => kind === 'overnight' && order <= start.order).length;
  const suggestions = intervals?.flatMap(({ suggestion }) => suggestion ?? []) ?? [];
  const hasSuggestions = suggestions.length > 0;
  const additions = suggestions.filter(({ key }) => !deselectedKeys.includes(key));
  const coverage = intervals?.length === 1 ? 'nonstop' : 'covered';

  const saveAndClose = (): void => {
    if (category === 'overnight' && maximum !== trip.dailyDrivingMaximum) {
      updateTrip(trip.id, (currentTrip) => ({ ...currentTrip, dailyDrivingMaximum: maximum }));
    }
    onClose();
  };
  const addSuggestions = async (): Promise<void> => {
    setIsAdding(true);
    await addStops({ tripId: trip.id, routeId: route.routeId, category }, additions);
    saveAndClose();
  };
  const toggleSuggestion = (key: string): void =>
    setDeselectedKeys((keys) => (keys.includes(key) ? keys.filter((other) => other !== key) : [...keys, key]));

  const renderSuggestion = ({ suggestion, detour }: PlanInterval): ReactElement | undefined =>
    suggestion && (
      <SuggestionRow
        stop={suggestion}
        category={category}
        rig={rig}
        detour={detour}
        isChecked={additions.includes(suggestion)}
        hasAlternative={isUpdating || !skippedKeys.includes(suggestion.key)}
        onPress={() => openStop(suggestion)}
        onToggle={() => toggleSuggestion(suggestion.key)}
        onSkip={() => setSkippedKeys([...skippedKeys, suggestion.key])}
      />
    );

  const footer = hasSuggestions ? (
    <>
      <ConnectionHint />
      <Button
        label={t('stops.planner.add', { count: additions.length })}
        isBusy={isAdding || isUpdating}
        isDisabled={isOffline || additions.length === 0}
        onPress={() => void addSuggestions()}
      />
    </>
  ) : (
    <Button label={t('stops.planner.done')} isBusy={isUpdating} onPress={saveAndClose} />
  );

  return (
    <ModalSheet isVisible title={t(`stops.planner.title.${category}`)} footer={footer} onClose={saveAndClose}>
      {category === 'overnight' ? (
        <DailyMaximumStepper maximum={maximum} units={rig.units} onChange={setMaximum} />
      ) : (
        <AppText color="textSecondary">
          {t('stops.planner.fuelIntro', {
            distance: formatDistance(getUsableRangeMi(rig), rig.units),
            name: start.name,
          })}
        </AppText>
      )}
      {tab.filters.length > 0 && <AppText color="textSecondary">{t('stops.planner.prefersFilters')}</AppText>}
      <View style={[styles.plan, category === 'overnight' && { minHeight }, isUpdating && styles.updating]}>
        <StaleRouteNotice {...plannedTrip} />
        <ListStatusNotice tab={tab} />
        {intervals === undefined && !tab.error && <ShimmerRows />}
        {!hasSuggestions && intervals?.every(({ excessLength }) => excessLength === 0) && (
          <NoticeFrame>
            <Banner
              tone="success"
              title={t(`stops.planner.${coverage}.${category}.title`)}
              message={t(`stops.planner.${coverage}.${category}.message`)}
            />
          </NoticeFrame>
        )}
        {intervals?.map((interval, index) => (
          <PlanIntervalView
            key={interval.suggestion?.key ?? interval.waypoint?.id}
            {...plannedTrip}
            interval={interval}
            dayNumber={pastNightCount + index + 1}
            category={category}
            excessUnit={category === 'fuel' ? 'miles' : maximum.unit}
          >
            {renderSuggestion(interval)}
          </PlanIntervalView>
        ))}
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  plan: { marginHorizontal: -spacing.md },
  updating: { opacity: 0.6 },
});
