import getPort from 'get-port';
import { LOOPBACK_HOST } from './service';

/** The ports of `npm run dev`. */
export const DEFAULT_PORTS = { api: 8080, metro: 8081, router: 8002, mailbox: 8025 };

/** Returns `preferredPort` if it is free on `host`, and otherwise any free port. */
export function findFreePort(preferredPort?: number, host = LOOPBACK_HOST): Promise<number> {
  return getPort({ host, port: preferredPort });
}
