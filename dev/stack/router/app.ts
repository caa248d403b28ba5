import { STATUS_CODES } from 'node:http';
import { Actor } from '@valhallajs/valhallajs';
import { createPool, type Pool } from 'generic-pool';
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import { LRUCache } from 'lru-cache';
import { buildValhallaConfig } from './config';
import { loadCoveredTowns } from './coveredTowns';

const VECTOR_TILE_CACHE_BYTES = 128 * 1024 * 1024;

interface ValhallaError extends Error {
  code?: number;
  httpCode?: ContentfulStatusCode;
}

function createActorPool(tileDirectory: string, actorCount: number): Pool<Actor> {
  const config = buildValhallaConfig(tileDirectory);
  return createPool({ create: async () => new Actor(config), destroy: async () => {} }, { max: actorCount });
}

/** Serves the preview map. It has its own `Actor`, so that slow low-zoom tiles never delay a route. */
function createMapApp(tileDirectory: string): Hono {
  const actors = createActorPool(tileDirectory, 1);
  const vectorTiles = new LRUCache<string, Uint8Array<ArrayBuffer>>({
    maxSize: VECTOR_TILE_CACHE_BYTES,
    sizeCalculation: (tile, key) => tile.length + key.length,
    fetchMethod: async (key) => {
      const [z, x, y] = key.split('/').map(Number);
      return new Uint8Array(await actors.use((actor) => actor.tile({ tile: { z, x, y } })));
    },
  });

  return new Hono()
    .get('/tiles/:z{\\d+}/:x{\\d+}/:fileName{\\d+\\.mvt}', cors(), async (context) => {
      const { z, x, fileName } = context.req.param();
      const tile = await vectorTiles.forceFetch(`${z}/${x}/${parseInt(fileName, 10)}`);
      return context.body(tile, 200, { 'Content-Type': 'application/vnd.mapbox-vector-tile' });
    })
    .get('/towns.json', cors(), async (context) => context.json(await loadCoveredTowns(tileDirectory, actors)));
}

/** Serves the part of Valhalla's HTTP API that the server uses, and the preview map's data. */
export function createRouterApp(tileDirectory: string, actorCount: number): Hono {
  const actors = createActorPool(tileDirectory, actorCount);
  const app = new Hono();

  for (const action of ['route', 'locate'] as const) {
    app.post(`/${action}`, async (context) => {
      const query = await context.req.json<object>();
      return context.json(await actors.use((actor) => actor[action](query)));
    });
  }
  app.all('/status', async (context) => context.json(await actors.use((actor) => actor.status({}))));
  app.route('/', createMapApp(tileDirectory));
  app.onError(({ code, message, httpCode = 500 }: ValhallaError, context) =>
    context.json({ error_code: code, error: message, status_code: httpCode, status: STATUS_CODES[httpCode] }, httpCode),
  );
  return app;
}
