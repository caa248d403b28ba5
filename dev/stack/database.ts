import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import { Client, DatabaseError, defaults, escapeIdentifier, type QueryResult } from 'pg';
import { LOOPBACK_HOST, type Service, SetupError } from './service';

const MAINTENANCE_DATABASE_NAME = 'postgres';
const UNKNOWN_DATABASE_ERROR_CODE = '3D000';
const CONNECTION_TIMEOUT_MS = 10_000;
const EXAMPLE_DATABASE_URL = 'postgres://user:password@host:5432/pullthru_dev';

// Like psql and the server, default to the account's name. `pg` reads $USER, which containers leave unset.
defaults.user = userInfo().username;

/** Returns `DATABASE_URL`, or by default the database `pullthru_dev` on the local server. */
export function getDatabaseUrl(): string {
  const databaseUrl = process.env.DATABASE_URL || `postgres://${LOOPBACK_HOST}:5432/pullthru_dev`;
  if (!/^postgres(ql)?:\/\//.test(databaseUrl) || !URL.canParse(databaseUrl)) {
    throw new SetupError(`DATABASE_URL is malformed: use the form ${EXAMPLE_DATABASE_URL}`);
  }
  return databaseUrl;
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

export async function runQuery(databaseUrl: string, sql: string, values?: unknown[]): Promise<QueryResult> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  try {
    await client.connect();
    return await client.query(sql, values);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new SetupError(
      `Cannot use PostgreSQL at ${client.host}:${client.port} (${message || code}): start it, or set DATABASE_URL=${EXAMPLE_DATABASE_URL}`,
      { cause: error },
    );
  } finally {
    await client.end();
  }
}

/** Runs the statement that `buildSql` returns for the quoted name of the database, from outside that database. */
async function manageDatabase(databaseUrl: string, buildSql: (quotedName: string) => string): Promise<void> {
  const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  await runQuery(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME), buildSql(escapeIdentifier(databaseName)));
}

/** Creates the database that `databaseUrl` names, unless it exists. */
export async function ensureDatabase(databaseUrl: string): Promise<void> {
  try {
    await runQuery(databaseUrl, 'SELECT 1');
  } catch (error) {
    const { cause } = error as SetupError;
    if (!(cause instanceof DatabaseError && cause.code === UNKNOWN_DATABASE_ERROR_CODE)) {
      throw error;
    }
    await manageDatabase(databaseUrl, (quotedName) => `CREATE DATABASE ${quotedName}`);
  }
}

/** Creates an empty database on the server of `getDatabaseUrl()`. `stop` drops it. */
export async function createTemporaryDatabase(): Promise<Service> {
  const url = replaceDatabaseName(getDatabaseUrl(), `pullthru_test_${randomBytes(6).toString('hex')}`);
  await ensureDatabase(url);
  return { url, stop: () => manageDatabase(url, (quotedName) => `DROP DATABASE ${quotedName} WITH (FORCE)`) };
}
