import { t } from '../../i18n';
import { describeError } from '../../shared/api/ApiError';
import type { LocationService } from '../../shared/services/device';
import { findFuelGaps } from '../../shared/trip/fuelGaps';
import type { TripWarning } from '../../shared/trip/routeWarnings';
import { requireRig } from '../../store/rig/rigStore';
import { readStopList } from '../../store/stops/stopListStorage';
import { requireTrip } from '../../store/trips/tripStore';
import { beginGuidance, findStartRequirement, loadStartPosition } from '../navigation/guidance/beginGuidance';
import { continueTrip } from '../navigation/guidance/guidanceActions';
import { listRemainingWarnings } from '../navigation/utils/describePreview';
import type { PlanPosition } from '../navigation/utils/tripPlan';
import { showScreen, useCarStore, type TripStartScreen } from './carStore';

function showProNotice(): void {
  showScreen({ kind: 'notice', title: t('car.proTitle'), detail: t('car.proMessage') });
}

/** Aborts `task` when the driver leaves the current screen, and otherwise shows its failure. */
async function runScreenTask(failureTitle: string, task: (signal: AbortSignal) => Promise<void>): Promise<void> {
  const controller = new AbortController();
  const unsubscribe = useCarStore.subscribe(
    (state, previousState) => state.screen !== previousState.screen && controller.abort(),
  );
  try {
    await task(controller.signal);
  } catch (error) {
    if (!controller.signal.aborted) {
      showScreen({ kind: 'notice', title: failureTitle, detail: describeError(error) });
    }
  } finally {
    unsubscribe();
  }
}

/** Fuel gaps come from the saved list, so that the preview does not wait for the network. */
async function loadWarnings(position: PlanPosition): Promise<TripWarning[]> {
  const { routeId, distanceMi } = position.plan.route;
  const fuelList = await readStopList(routeId, 'fuel');
  const rig = requireRig();
  const fuelGaps = fuelList?.isComplete ? findFuelGaps(fuelList.stops, distanceMi, rig) : [];
  return listRemainingWarnings(position, fuelGaps, rig.units);
}

export function previewTrip(tripId: string): void {
  void runScreenTask(t('navigation.preview.loadFailed'), async (signal) => {
    const position = await loadStartPosition(tripId);
    const warnings = await loadWarnings(position);
    if (!signal.aborted) {
      showScreen({ kind: 'tripStart', step: 'preview', tripId, position, warnings });
    }
  });
}

/** Go. A purchase and a permission prompt need the phone, so the car only explains them. */
export function startTrip(screen: TripStartScreen, location: LocationService): void {
  const requirement = findStartRequirement(requireTrip(screen.tripId));
  if (requirement === 'pro') {
    return showProNotice();
  }
  if (requirement === 'disclaimer') {
    return showScreen({ ...screen, step: 'disclaimer' });
  }
  showScreen({ ...screen, step: 'starting' });
  void runScreenTask(t('navigation.preview.startFailed'), async (signal) => {
    if ((await location.getPermission()) === 'granted') {
      await beginGuidance(screen.tripId, signal);
    } else {
      showScreen({ kind: 'notice', title: t('navigation.location.title'), detail: t('car.locationMessage') });
    }
  });
}

export function startNextLeg(): void {
  if (!continueTrip()) {
    showProNotice();
  }
}
