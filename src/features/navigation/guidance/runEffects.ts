import { HttpStatusCode } from 'axios';
import { ApiError, OfflineError } from '../../../shared/api/ApiError';
import type { Route, RouteRequest } from '../../../shared/api/types';
import type { PositionFix, SpeechService, Unsubscribe } from '../../../shared/services/device';
import { useSavedGuidanceStore, type ReplannedRoute } from '../../../store/guidance/savedGuidance';
import { usePreferencesStore } from '../../../store/preferences';
import { requireRig } from '../../../store/rig/rigStore';
import { sendRequest } from '../../../store/session/sendRequest';
import { selectRoutingRig } from '../../../store/trips/tripPlanning';
import { requireTrip, updateTrip } from '../../../store/trips/tripStore';
import type { ReplanFailure } from '../machine/types';
import { isRoadOnRoute } from '../utils/avoidedRoads';
import { formatUtterance } from '../utils/promptText';
import { listRemainingStops, markStopReached } from '../utils/tripPlan';
import { continueTrip, markTripCompleted } from './guidanceActions';
import { dispatchEvent, getReplan, getSession, subscribeToEffects } from './guidanceStore';
import { usePositionStore } from './positionStore';

async function planFromPosition(tripId: string, fix: PositionFix): Promise<ReplannedRoute> {
  const trip = requireTrip(tripId);
  const stops = listRemainingStops(trip);
  const request: RouteRequest = {
    rig: selectRoutingRig(requireRig()),
    waypoints: [
      // A stopped rig still faces its last course, and cannot simply turn around.
      { lat: fix.lat, lon: fix.lon, headingDeg: usePositionStore.getState().heading.courseDeg },
      ...stops.map(({ lat, lon, placeId }) => ({ lat, lon, placeId })),
    ],
    avoidedRoads: trip.avoidedRoads,
  };
  const route = await sendRequest<Route>({ method: 'POST', url: '/route', data: request });
  if (trip.avoidedRoads.some((road) => isRoadOnRoute(road, route, 0))) {
    throw new Error(`The route uses an avoided road: routeId=${route.routeId}`);
  }
  return { tripId, tripRouteId: trip.routeId, rig: request.rig, route, stops };
}

function classifyFailure(error: unknown): ReplanFailure {
  if (error instanceof ApiError && error.status === HttpStatusCode.UnprocessableEntity) {
    return 'noRoute';
  }
  return error instanceof OfflineError ? 'offline' : 'error';
}

/** Discards the outcome if the vehicle rejoined, arrived or stopped guidance, or a later request superseded it. */
async function replanRoute(tripId: string, fix: PositionFix): Promise<void> {
  const replan = getReplan(getSession());
  const [outcome] = await Promise.allSettled([planFromPosition(tripId, fix)]);
  if (getReplan(getSession()) !== replan) {
    return;
  }
  if (outcome.status === 'rejected') {
    dispatchEvent({ type: 'replanFailed', failure: classifyFailure(outcome.reason) });
    return;
  }
  const { route, stops, rig } = outcome.value;
  useSavedGuidanceStore.setState({ replannedRoute: outcome.value });
  dispatchEvent({ type: 'replanSucceeded', plan: { route, stops } }, { plannedRig: rig });
}

function completeStop(tripId: string, stopId: string): void {
  updateTrip(tripId, (trip) => markStopReached(trip, stopId, new Date().toISOString()));
  if (listRemainingStops(requireTrip(tripId)).length === 0) {
    markTripCompleted(tripId);
  }
}

export function speakIfEnabled(speech: SpeechService, text: string): void {
  if (usePreferencesStore.getState().isVoiceEnabled) {
    speech.speak(text);
  }
}

/** Performs the I/O that the state machine requests. */
export function runEffects(tripId: string, speech: SpeechService): Unsubscribe {
  const unsubscribeEffects = subscribeToEffects((effect) => {
    switch (effect.type) {
      case 'speak':
        return speakIfEnabled(speech, formatUtterance(effect.prompts, requireRig().units));
      case 'requestRoute':
        return void replanRoute(tripId, effect.fix);
      case 'completeStop':
        return completeStop(tripId, effect.stop.id);
      case 'requestContinue':
        return void continueTrip();
    }
  });
  const unsubscribePreferences = usePreferencesStore.subscribe(({ isVoiceEnabled }) => {
    if (!isVoiceEnabled) {
      speech.stop();
    }
  });
  return () => {
    unsubscribeEffects();
    unsubscribePreferences();
    speech.stop();
  };
}
