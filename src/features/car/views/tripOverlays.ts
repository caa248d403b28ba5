import { t } from '../../../i18n';
import type { Trip, UnitSystem } from '../../../shared/api/types';
import type { CarOverlay } from '../../../shared/services/car';
import type { LocationService } from '../../../shared/services/device';
import { getTripTitle } from '../../../shared/trip/tripTitle';
import { getRig } from '../../../store/rig/rigStore';
import { compareByLastEdit, getTrip, listTrips } from '../../../store/trips/tripStore';
import { acceptDisclaimer } from '../../navigation/guidance/beginGuidance';
import { formatTravelEstimate } from '../../navigation/utils/describeGuidance';
import { describePlannedRig, describeStalePlan } from '../../navigation/utils/describePreview';
import { listRemainingStops } from '../../navigation/utils/tripPlan';
import { previewTrip, startTrip } from '../carActions';
import { showMap, showTrips, type TripStartScreen } from '../carStore';
import { buildCarLeg } from './carEstimates';

/** Some cars show no more rows than this. */
const MAX_ROW_COUNT = 12;

/** Active trips first, then the most recently edited. */
function compareTrips(first: Trip, second: Trip): number {
  const activeOrder = Number(second.status === 'active') - Number(first.status === 'active');
  return activeOrder || compareByLastEdit(first, second);
}

function describeTrip(trip: Trip, units: UnitSystem): string {
  const nextStop = listRemainingStops(trip).at(0);
  return trip.status === 'active' && nextStop
    ? t('car.resumeTo', { name: nextStop.name })
    : formatTravelEstimate({ distanceMi: trip.distanceMi ?? 0, durationMin: trip.durationMin ?? 0 }, units);
}

export function buildTripList(units: UnitSystem): CarOverlay {
  const rows = listTrips()
    .filter(({ status }) => status === 'planned' || status === 'active')
    .sort(compareTrips)
    .slice(0, MAX_ROW_COUNT)
    .map((trip) => ({
      id: trip.id,
      label: getTripTitle(trip),
      detail: describeTrip(trip, units),
      onPress: () => previewTrip(trip.id),
    }));
  return { kind: 'list', title: t('car.trips'), rows, emptyMessage: t('car.emptyTrips'), onDismiss: showMap };
}

/** The most severe warning, or the rig that the route was checked for. */
function summarizeRoute({ position, warnings }: TripStartScreen, units: UnitSystem): string {
  if (warnings.length > 0) {
    return t('car.moreWarnings', { title: warnings[0].title, count: warnings.length - 1 });
  }
  return position.plannedRig === null ? '' : describePlannedRig(position.plannedRig, units);
}

export function buildTripStartOverlay(
  screen: TripStartScreen,
  location: LocationService,
  units: UnitSystem,
): CarOverlay | null {
  const trip = getTrip(screen.tripId);
  if (trip === undefined) {
    return buildTripList(units);
  }
  const staleReason = describeStalePlan(screen.position, trip, getRig());
  const cancel = { label: t('common.cancel'), onPress: showTrips };
  const acceptAndStart = (): void => {
    acceptDisclaimer(trip.id);
    startTrip(screen, location);
  };
  switch (screen.step) {
    case 'preview':
      return {
        kind: 'preview',
        title: getTripTitle(trip),
        detail: staleReason ?? summarizeRoute(screen, units),
        leg: buildCarLeg(screen.position, units),
        start: { label: t('navigation.preview.go'), onPress: () => startTrip(screen, location) },
        onDismiss: showTrips,
      };
    case 'disclaimer':
      return {
        kind: 'message',
        title: t('common.signageTitle'),
        detail: t('common.signageMessage'),
        actions: [{ label: t('navigation.preview.disclaimerAccept'), onPress: acceptAndStart }, cancel],
        onDismiss: showTrips,
      };
    case 'starting':
      return staleReason === null
        ? null
        : { kind: 'message', title: t('car.planning'), detail: staleReason, actions: [cancel], onDismiss: showTrips };
  }
}
