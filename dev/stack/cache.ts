import { createHash } from 'node:crypto';
import { existsSync, rmSync } from 'node:fs';
import { mkdir, mkdtemp, realpath, rename, stat } from 'node:fs/promises';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const CACHE_DIRECTORY = path.join(PROJECT_DIRECTORY, '.data');
const CACHE_KEY_LENGTH = 16;

export function computeCacheKey(inputs: unknown): string {
  return createHash('sha256').update(JSON.stringify(inputs)).digest('hex').slice(0, CACHE_KEY_LENGTH);
}

/** Identifies a version of the file without reading it: an extract can be many gigabytes. */
export async function computeFileKey(filePath: string): Promise<string> {
  const { size, mtimeMs } = await stat(filePath);
  return computeCacheKey([await realpath(filePath), size, mtimeMs]);
}

/**
 * Returns the cache directory `name`, calling `build` to fill it if it does not exist. The directory
 * appears by an atomic rename, so an interrupted or concurrent build never exposes partial content.
 */
export async function ensureCacheDirectory(name: string, build: (directory: string) => Promise<void>): Promise<string> {
  const directory = path.join(CACHE_DIRECTORY, name);
  if (existsSync(directory)) {
    return directory;
  }
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  const buildDirectory = await mkdtemp(`${directory}.partial-`);
  const removeBuildDirectory = (): void => rmSync(buildDirectory, { recursive: true, force: true, maxRetries: 3 });
  process.on('exit', removeBuildDirectory);
  try {
    await build(buildDirectory);
    await rename(buildDirectory, directory);
  } catch (error) {
    const isBuiltByOtherProcess = existsSync(directory);
    if (!isBuiltByOtherProcess) {
      throw error;
    }
  } finally {
    process.off('exit', removeBuildDirectory);
    removeBuildDirectory();
  }
  return directory;
}
