import { STATUS_CODES } from 'node:http';
import { Actor } from '@valhallajs/valhallajs';
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import { buildValhallaConfig } from './config';
import { loadCoveredTowns } from './coveredTowns';

const VECTOR_TILE_CACHE_BYTES = 128 * 1024 * 1024;

interface ValhallaError extends Error {
  code?: number;
  httpCode?: ContentfulStatusCode;
}

/** Serves the preview map. */
function createMapApp(tileDirectory: string, actor: Actor): Hono {
  // The map occupies at most one thread, so that slow low-zoom tiles never delay a route.
  const runExclusively = pLimit(1);
  const vectorTiles = new LRUCache<string, Uint8Array<ArrayBuffer>>({
    maxSize: VECTOR_TILE_CACHE_BYTES,
    sizeCalculation: (tile, key) => tile.length + key.length,
    fetchMethod: async (key) => {
      const [z, x, y] = key.split('/').map(Number);
      return new Uint8Array(await runExclusively(() => actor.tile({ tile: { z, x, y } })));
    },
  });

  return new Hono()
    .get('/tiles/:z{\\d+}/:x{\\d+}/:fileName{\\d+\\.mvt}', cors(), async (context) => {
      const { z, x, fileName } = context.req.param();
      const tile = await vectorTiles.forceFetch(`${z}/${x}/${parseInt(fileName, 10)}`);
      return context.body(tile, 200, { 'Content-Type': 'application/vnd.mapbox-vector-tile' });
    })
    .get('/towns.json', cors(), async (context) => context.json(await loadCoveredTowns(tileDirectory, actor)));
}

/** Serves the part of Valhalla's HTTP API that the server uses, and the preview map's data. */
export function createRouterApp(tileDirectory: string): Hono {
  // An `Actor` creates a native worker on each libuv thread and never frees it, so all requests share one `Actor`.
  const actor = new Actor(buildValhallaConfig(tileDirectory));
  const app = new Hono();

  for (const action of ['route', 'locate'] as const) {
    app.post(`/${action}`, async (context) => {
      const query = await context.req.json<object>();
      return context.json(await actor[action](query));
    });
  }
  app.all('/status', async (context) => context.json(await actor.status({})));
  app.route('/', createMapApp(tileDirectory, actor));
  app.onError(({ code, message, httpCode = 500 }: ValhallaError, context) =>
    context.json({ error_code: code, error: message, status_code: httpCode, status: STATUS_CODES[httpCode] }, httpCode),
  );
  return app;
}
