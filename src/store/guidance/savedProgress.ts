import { createPersistedStore } from '../persistedStore';

/** How far guidance got on a route, on the way to a stop. */
export interface RouteProgress {
  routeId: string;
  stopId: string;
  routeMile: number;
}

/** Separate from the saved guidance, which holds a whole route, since it is written throughout a drive. */
export const useSavedProgressStore = createPersistedStore<{ progress: RouteProgress | null }>('account/progress', {
  progress: null,
});
