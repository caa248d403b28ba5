import { availableParallelism } from 'node:os';
import path from 'node:path';
import { findFreePort } from '../ports';
import { startProcessService, type ProcessService } from '../processes';
import { LOOPBACK_HOST } from '../service';
import { buildRouterTiles } from './tiles';

const MAX_ROUTE_ACTOR_COUNT = 4;

/**
 * Starts Valhalla on `extractPath`. It gets a process of its own, so that parsing its responses never
 * blocks the event loop of a test or a benchmark.
 */
export async function startRouter(extractPath: string, port?: number): Promise<ProcessService> {
  const tileDirectory = await buildRouterTiles(extractPath);
  const routerPort = port ?? (await findFreePort());
  const actorCount = Math.min(availableParallelism(), MAX_ROUTE_ACTOR_COUNT);
  return startProcessService({
    command: process.execPath,
    args: ['--import', 'tsx', path.join(__dirname, 'main.ts'), tileDirectory, String(routerPort), String(actorCount)],
    // Each busy `Actor` occupies one libuv thread, and the map has one `Actor` more.
    environment: { UV_THREADPOOL_SIZE: String(actorCount + 1) },
    url: `http://${LOOPBACK_HOST}:${routerPort}`,
    readinessPath: '/status',
  });
}
