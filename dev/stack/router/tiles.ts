import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { devDependencies } from '../../../package.json';
import { computeCacheKey, computeFileKey, ensureCacheDirectory, PROJECT_DIRECTORY } from '../cache';
import { startProcess, waitForSuccess } from '../processes';
import { buildValhallaConfig } from './config';

const VALHALLA_CLI_PATH = path.join(PROJECT_DIRECTORY, 'node_modules/.bin/valhalla');

/** Returns the directory of Valhalla's graph tiles for `extractPath`, building them on first use. */
export async function buildRouterTiles(extractPath: string): Promise<string> {
  const cacheKey = computeCacheKey([
    await computeFileKey(extractPath),
    devDependencies['@valhallajs/valhallajs'],
    buildValhallaConfig('').mjolnir,
  ]);
  return ensureCacheDirectory(`tiles-${cacheKey}`, async (directory) => {
    console.log(`Building router tiles from ${extractPath}`);
    // The binary is run directly: the CLI forwards no signal to it, and exits with 0 when it crashes.
    const binaryDirectory = execFileSync(VALHALLA_CLI_PATH, ['print_bin_path'], { encoding: 'utf8' }).trim();
    const builder = await startProcess(
      path.join(binaryDirectory, 'valhalla_build_tiles'),
      ['--inline-config', JSON.stringify(buildValhallaConfig(directory)), path.resolve(extractPath)],
      { cwd: directory },
    );
    await waitForSuccess(
      builder,
      `Cannot build router tiles: check that ${extractPath} is a complete extract with roads`,
    );
  });
}
