import path from 'node:path';
import { computeFileKey, PROJECT_DIRECTORY } from './cache';
import { runQuery } from './database';
import { findFreePort } from './ports';
import { type Environment, type ProcessService, startProcess, startProcessService, waitForSuccess } from './processes';
import { LOOPBACK_HOST } from './service';

const SERVER_MANIFEST_PATH = path.join(PROJECT_DIRECTORY, 'server/Cargo.toml');
const TARGET_DIRECTORY = path.resolve(PROJECT_DIRECTORY, process.env.CARGO_TARGET_DIR ?? 'server/target');

const DEFAULT_SETTINGS: Environment = {
  AUTH_SECRET: 'development-only-secret-for-sign-in-codes',
  MAIL_FROM: 'Pullthru <sign-in@pullthru.example>',
  NO_PROXY: `${LOOPBACK_HOST},localhost`,
  OVERPASS_URL: undefined,
  RUST_LOG: process.env.RUST_LOG ?? 'warn',
};

/** Raises the per-client limits for tests and benchmarks, whose clients share one address. */
export const UNLIMITED_RATE_SETTINGS = { RATE_LIMIT_PER_MINUTE: '1000000', SIGN_IN_LIMIT_PER_HOUR: '10000' };

/** Compiles the server and returns the path of its binary. `SERVER_BINARY_PATH` names a binary to use instead. */
export async function buildServer(profile: 'debug' | 'release' = 'debug'): Promise<string> {
  if (process.env.SERVER_BINARY_PATH) {
    return path.resolve(process.env.SERVER_BINARY_PATH);
  }
  const commandArgs = profile === 'release' ? ['build', '--release'] : ['build-debug'];
  const cargo = await startProcess('cargo', [
    ...commandArgs,
    '--locked',
    '--manifest-path',
    SERVER_MANIFEST_PATH,
    '--target-dir',
    TARGET_DIRECTORY,
  ]);
  await waitForSuccess(cargo, 'Cannot compile the server: see the errors above');
  return path.join(TARGET_DIRECTORY, profile, 'pullthru-server');
}

interface ImportOptions {
  serverBinaryPath: string;
  databaseUrl: string;
  extractPath: string;
}

/** Runs `import-osm`, unless the database already holds this version of the extract. */
export async function importExtract({ serverBinaryPath, databaseUrl, extractPath }: ImportOptions): Promise<void> {
  const extractKey = await computeFileKey(extractPath);
  await runQuery(databaseUrl, 'CREATE TABLE IF NOT EXISTS dev_imported_extract (extract_key text NOT NULL)');
  const { rowCount } = await runQuery(databaseUrl, 'SELECT FROM dev_imported_extract WHERE extract_key = $1', [
    extractKey,
  ]);
  if (rowCount) {
    return;
  }
  await runQuery(databaseUrl, 'DELETE FROM dev_imported_extract');
  console.log(`Importing restrictions and places from ${extractPath}`);
  const importer = await startProcess(serverBinaryPath, ['import-osm', path.resolve(extractPath)], {
    environment: { ...DEFAULT_SETTINGS, DATABASE_URL: databaseUrl },
  });
  await waitForSuccess(importer, `Cannot import ${extractPath}: see the error above`);
  await runQuery(databaseUrl, 'INSERT INTO dev_imported_extract VALUES ($1)', [extractKey]);
}

/** Starts `pullthru-server serve` with `settings`, on a free port unless they include `BIND_ADDRESS`. */
export async function startServer(serverBinaryPath: string, settings: Environment): Promise<ProcessService> {
  const bindAddress = settings.BIND_ADDRESS ?? `${LOOPBACK_HOST}:${await findFreePort()}`;
  return startProcessService({
    command: serverBinaryPath,
    args: ['serve'],
    environment: { ...DEFAULT_SETTINGS, ...settings, BIND_ADDRESS: bindAddress },
    // Browsers refuse requests to the wildcard address.
    url: `http://${bindAddress.replace(/^0\.0\.0\.0:/, `${LOOPBACK_HOST}:`)}`,
    readinessPath: '/health',
  });
}
