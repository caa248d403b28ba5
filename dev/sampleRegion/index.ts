import { readdirSync, readFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { computeCacheKey, ensureCacheDirectory } from '../stack/cache';
import { listTowns, type Town } from '../towns/towns';
import { OsmDocument } from './osmDocument';
import { createRandom } from './random';
import { buildRoadNetwork } from './roadNetwork';
import { addRoad } from './roadWriter';
import { addTownStreets } from './townStreets';

const SEED = 70;
const FILE_NAME = 'sample-region.osm';

function generateOsmXml(towns: Town[]): string {
  const random = createRandom(SEED);
  const document = new OsmDocument();
  for (const road of addTownStreets(document, buildRoadNetwork(random, towns))) {
    addRoad(document, random, road);
  }
  return document.formatXml();
}

/** Returns the path of the sample region's extract, generating it when the generator or the towns have changed. */
export async function ensureSampleRegion(): Promise<string> {
  const towns = listTowns();
  const sources = readdirSync(__dirname).map((name) => readFileSync(path.join(__dirname, name), 'utf8'));
  const directory = await ensureCacheDirectory(`sample-${computeCacheKey([sources, towns])}`, (buildDirectory) =>
    writeFile(path.join(buildDirectory, FILE_NAME), generateOsmXml(towns)),
  );
  return path.join(directory, FILE_NAME);
}
