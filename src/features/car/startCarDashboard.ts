import type { Unsubscribe } from '../../shared/services/device';
import type { Services } from '../../shared/services';

export function startCarDashboard(_services: Services): Unsubscribe {
  return () => undefined;
}
