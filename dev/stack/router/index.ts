import path from 'node:path';
import { findFreePort } from '../ports';
import { startProcessService, type ProcessService } from '../processes';
import { LOOPBACK_HOST } from '../service';
import { buildRouterTiles } from './tiles';

/** Four threads for routes, and one for the preview map. */
const THREAD_COUNT = 5;

/**
 * Starts Valhalla on `extractPath`. It gets a process of its own, so that parsing its responses never
 * blocks the event loop of a test or a benchmark.
 */
export async function startRouter(extractPath: string, port?: number): Promise<ProcessService> {
  const tileDirectory = await buildRouterTiles(extractPath);
  const routerPort = port ?? (await findFreePort());
  return startProcessService({
    command: process.execPath,
    args: ['--import', 'tsx', path.join(__dirname, 'main.ts'), tileDirectory, String(routerPort)],
    environment: { UV_THREADPOOL_SIZE: String(THREAD_COUNT) },
    url: `http://${LOOPBACK_HOST}:${routerPort}`,
    readinessPath: '/status',
  });
}
