import type { Rig, Route, Waypoint } from '../../shared/api/types';
import { createPersistedStore } from '../persistedStore';

/** A route planned while driving. It belongs to guidance: the trip keeps its own route. */
export interface ReplannedRoute {
  tripId: string;
  /** The trip's route at the time. Planning the trip again supersedes this record. */
  tripRouteId: string | null;
  rig: Rig;
  route: Route;
  /** The waypoint at the end of each leg. */
  stops: Waypoint[];
}

interface SavedGuidance {
  replannedRoute: ReplannedRoute | null;
  /** The waypoint that guidance leads to. Still set at launch when the app was killed mid-leg. */
  nextStopId: string | null;
}

export const useSavedGuidanceStore = createPersistedStore<SavedGuidance>('account/guidance', {
  replannedRoute: null,
  nextStopId: null,
});
