import getPort from 'get-port';
import { LOOPBACK_HOST } from './service';

/** Returns `preferredPort` if it is free on the loopback interface, and otherwise any free port. */
export function findFreePort(preferredPort?: number): Promise<number> {
  return getPort({ host: LOOPBACK_HOST, port: preferredPort });
}
