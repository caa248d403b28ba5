import { t } from '../../../i18n';
import { ApiError } from '../../../shared/api/ApiError';
import type { Waypoint } from '../../../shared/api/types';

const UNPROCESSABLE_STATUS = 422;

/** False for a refusal, which the same request would get again. */
export function isRetryable(error: unknown): boolean {
  return !(error instanceof ApiError && error.status === UNPROCESSABLE_STATUS);
}

/** Names the leg when the server says which one it cannot route. */
export function formatPlanErrorTitle(error: unknown, waypoints: Waypoint[]): string {
  const legIndex = error instanceof ApiError ? error.body.legIndex : null;
  const [origin, destination] = typeof legIndex === 'number' ? waypoints.slice(legIndex) : [];
  return origin && destination
    ? t('trips.editor.legFailed', { origin: origin.name, destination: destination.name })
    : t('trips.editor.planFailed');
}
