import type { MailMessage } from '../fakes/mail';
import { createTemporaryDatabase, ensureDatabase } from './database';
import { startFakes } from './fakes';
import type { Environment, ProcessService } from './processes';
import { startRouter } from './router';
import { buildServer, importExtract, startServer } from './server';
import { LOOPBACK_HOST, startGroup, type Stoppable } from './service';

export interface StackOptions {
  /** An `.osm.pbf` or `.osm` file, for the router and the import. */
  extractPath: string;
  /** Created if missing, and kept. Default: a temporary database, which `stop` drops. */
  databaseUrl?: string;
  /** Default: the result of `buildServer()`. */
  serverBinaryPath?: string;
  /** Default: free ports. */
  ports?: { api?: number; router?: number; mailbox?: number };
  /** Server settings. A service whose URL is set here gets no fake. */
  environment?: Environment;
  onMail?: (message: MailMessage) => void;
}

export interface Stack extends Stoppable {
  server: ProcessService;
  router: ProcessService;
  mailboxUrl: string;
  databaseUrl: string;
  serverBinaryPath: string;
  /** Passed to `startServer`, these start another replica. */
  serverSettings: Environment;
}

/** Starts the real server and real Valhalla on one extract, with fakes for the other services. */
export function startStack(options: StackOptions): Promise<Stack> {
  const { extractPath, ports = {}, environment, onMail } = options;

  return startGroup(async (group) => {
    const databaseUrl = options.databaseUrl ?? group.add(await createTemporaryDatabase()).url;
    await ensureDatabase(databaseUrl);
    const serverBinaryPath = options.serverBinaryPath ?? (await buildServer());
    await importExtract({ serverBinaryPath, databaseUrl, extractPath });

    const router = group.add(await startRouter(extractPath, ports.router));
    const fakes = group.add(
      await startFakes({ routerUrl: router.url, environment, mailboxPort: ports.mailbox, onMail }),
    );
    const serverSettings = { ROUTER_URL: router.url, ...environment, ...fakes.settings, DATABASE_URL: databaseUrl };
    const addressSetting = ports.api === undefined ? {} : { BIND_ADDRESS: `${LOOPBACK_HOST}:${ports.api}` };
    const server = group.add(await startServer(serverBinaryPath, { ...serverSettings, ...addressSetting }));

    return { server, router, mailboxUrl: fakes.mailboxUrl, databaseUrl, serverBinaryPath, serverSettings };
  });
}
