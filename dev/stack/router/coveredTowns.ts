import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Actor } from '@valhallajs/valhallajs';
import { listTowns, type Town } from '../../towns/towns';
import { computeCacheKey, ensureCacheDirectory } from '../cache';

/** A town is in the extract's area if a road is this close to its center. */
const TOWN_ROAD_DISTANCE_M = 1600;
const FILE_NAME = 'towns.json';

async function findCoveredTowns(actor: Actor, towns: Town[]): Promise<Town[]> {
  const locations = towns.map(({ lat, lon }) => ({
    lat,
    lon,
    search_cutoff: TOWN_ROAD_DISTANCE_M,
    minimum_reachability: 0,
  }));
  const matches = await actor.locate({ locations, costing: 'auto' });
  return towns.filter((_, index) => matches[index].edges?.length > 0);
}

/** Lists the towns that the graph in `tileDirectory` covers. The search reads every tile, so it is cached on disk. */
export async function loadCoveredTowns(tileDirectory: string, actor: Actor): Promise<Town[]> {
  const towns = listTowns();
  const cacheKey = computeCacheKey([path.basename(tileDirectory), towns]);
  const directory = await ensureCacheDirectory(`towns-${cacheKey}`, async (buildDirectory) => {
    const coveredTowns = await findCoveredTowns(actor, towns);
    await writeFile(path.join(buildDirectory, FILE_NAME), JSON.stringify(coveredTowns));
  });
  return JSON.parse(await readFile(path.join(directory, FILE_NAME), 'utf8'));
}
