import { Hono } from 'hono';
import { STATE_NAMES } from '../towns/states';
import type { Town } from '../towns/towns';
import { buildSearchEntries, findNearestTown, type SearchEntry, searchEntries } from './townSearch';

const DEFAULT_RESULT_LIMIT = 15;

function buildFeature({ id, layer, name, stateCode, lat, lon }: SearchEntry): object {
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [lon, lat] },
    properties: {
      osm_type: layer === 'state' ? 'R' : 'N',
      osm_id: id,
      osm_key: 'place',
      osm_value: layer,
      type: layer,
      name,
      state: layer === 'state' ? undefined : STATE_NAMES[stateCode],
      country: 'United States',
      countrycode: 'US',
    },
  };
}

function buildFeatureCollection(entries: SearchEntry[]): object {
  return { type: 'FeatureCollection', features: entries.map(buildFeature) };
}

/** Serves `towns` and their states through Photon's API. */
export function createGeocoderApp(towns: Town[]): Hono {
  const entries = buildSearchEntries(towns);
  const townEntries = entries.filter(({ layer }) => layer === 'city');

  return new Hono()
    .get('/api', (context) => {
      const { q: query = '', limit = DEFAULT_RESULT_LIMIT } = context.req.query();
      if (query.trim() === '') {
        return context.json({ message: 'q parameter is required' }, 400);
      }
      const layers = context.req.queries('layer');
      const matches = searchEntries(entries, query).filter(({ layer }) => layers?.includes(layer) ?? true);
      return context.json(buildFeatureCollection(matches.slice(0, Number(limit))));
    })
    .get('/reverse', (context) => {
      const coordinate = { lat: Number(context.req.query('lat')), lon: Number(context.req.query('lon')) };
      return context.json(buildFeatureCollection(towns.length === 0 ? [] : [findNearestTown(townEntries, coordinate)]));
    });
}
