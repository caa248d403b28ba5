import { t } from '../../../i18n';
import type { IconName } from '../../../shared/components/Icon';
import { activateTrip, completeTrip } from '../../../shared/trip/tripStatus';
import { getIsPro } from '../../../store/entitlement/entitlementStore';
import { updatePreferences } from '../../../store/preferences';
import { requireTrip, updateTrip } from '../../../store/trips/tripStore';
import { hasNextLeg } from '../machine/progress';
import type { NavigatingState } from '../machine/types';
import { isNearStop } from '../utils/describeGuidance';
import { dispatchEvent, getSession, useGuidanceStore } from './guidanceStore';

/** Stops guidance. The trip stays active, and resumes at its next stop. */
export function pauseTrip(): void {
  useGuidanceStore.setState({ session: null });
}

/** A trip that was edited and planned again during guidance is no longer active, but is completed all the same. */
export function markTripCompleted(tripId: string): void {
  if (requireTrip(tripId).status !== 'completed') {
    updateTrip(tripId, (trip) => completeTrip(activateTrip(trip)));
  }
}

export function endTrip(): void {
  const session = getSession();
  if (session !== null) {
    pauseTrip();
    markTripCompleted(session.tripId);
  }
}

/** Starts the next leg. Returns false, and stays at the stop, when the entitlement has lapsed. */
export function continueTrip(): boolean {
  const isPro = getIsPro();
  if (isPro) {
    dispatchEvent({ type: 'continue' });
  }
  return isPro;
}

/** A control that the phone and the car both offer. */
export interface GuidanceAction {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function getVoiceAction(isVoiceEnabled: boolean): GuidanceAction {
  return {
    icon: isVoiceEnabled ? 'volume-high' : 'volume-off',
    label: t(isVoiceEnabled ? 'navigation.map.mute' : 'navigation.map.unmute'),
    onPress: () => updatePreferences({ isVoiceEnabled: !isVoiceEnabled }),
  };
}

export interface StopAction extends GuidanceAction {
  description: string;
}

export function findMarkReachedAction(state: NavigatingState): StopAction | null {
  if (!isNearStop(state)) {
    return null;
  }
  return {
    icon: 'map-marker-check',
    label: t('navigation.stop.markReached'),
    description: t('navigation.stop.markReachedDescription'),
    onPress: () => dispatchEvent({ type: 'markReached' }),
  };
}

function findSkipAction(state: NavigatingState): StopAction | null {
  if (!hasNextLeg(state)) {
    return null;
  }
  return {
    icon: 'skip-next',
    label: t('navigation.stop.skip'),
    description: t('navigation.stop.skipDescription', { name: state.plan.stops[state.legIndex + 1].name }),
    onPress: () => dispatchEvent({ type: 'skip' }),
  };
}

export function listStopActions(state: NavigatingState): StopAction[] {
  return [findMarkReachedAction(state), findSkipAction(state)].filter((action) => action !== null);
}
