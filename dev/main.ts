// `npm run dev`: runs the whole product on this machine until it is interrupted.
import path from 'node:path';
import { ensureSampleRegion } from './sampleRegion';
import { startStack } from './stack';
import { getDatabaseUrl } from './stack/database';
import { formatPreviewOrigins, startMetro } from './stack/metro';
import { DEFAULT_PORTS, findFreePort } from './stack/ports';
import { checkAddressIsFree, checkExtractPath, checkToolchain } from './stack/prerequisites';
import { describeExit, type ProcessService, waitForExit } from './stack/processes';
import { LOOPBACK_HOST, ServiceGroup, SetupError } from './stack/service';

const {
  BIND_ADDRESS,
  METRO_PORT,
  OSM_EXTRACT_PATH,
  INIT_CWD = '',
  GEOCODER_URL,
  OVERPASS_URL,
  SMTP_URL,
  WEATHER_URL,
} = process.env;

const services = new ServiceGroup();
let isStopping = false;

async function stopAndExit(exitCode: number): Promise<void> {
  if (!isStopping) {
    isStopping = true;
    await services.stop();
    process.exit(exitCode);
  }
}

async function resolveExtractPath(): Promise<string> {
  if (!OSM_EXTRACT_PATH) {
    return ensureSampleRegion();
  }
  // npm runs scripts in the project directory and saves the caller's in INIT_CWD.
  const extractPath = path.resolve(INIT_CWD, OSM_EXTRACT_PATH);
  checkExtractPath(extractPath);
  return extractPath;
}

function printSummary(rows: Record<string, string | undefined>): void {
  const lines = Object.entries(rows).map(([label, value]) => `  ${label.padEnd(10)}${value}`);
  console.log(['', 'Pullthru is running. Press Ctrl-C to stop it.', '', ...lines, ''].join('\n'));
}

async function rejectOnExit({ childProcess, url }: ProcessService): Promise<never> {
  await waitForExit(childProcess);
  throw new SetupError(`The service at ${url} stopped (${describeExit(childProcess)})`);
}

async function runServices(): Promise<void> {
  const bindAddress = BIND_ADDRESS || `${LOOPBACK_HOST}:${DEFAULT_PORTS.api}`;
  const metroPort = Number(METRO_PORT || DEFAULT_PORTS.metro);
  checkToolchain();
  await checkAddressIsFree(bindAddress, 'BIND_ADDRESS');
  await checkAddressIsFree(`${LOOPBACK_HOST}:${METRO_PORT || metroPort}`, 'METRO_PORT');

  const stack = services.add(
    await startStack({
      databaseUrl: getDatabaseUrl(),
      extractPath: await resolveExtractPath(),
      ports: { router: await findFreePort(DEFAULT_PORTS.router), mailbox: await findFreePort(DEFAULT_PORTS.mailbox) },
      environment: {
        BIND_ADDRESS: bindAddress,
        CORS_ALLOWED_ORIGIN: formatPreviewOrigins(metroPort),
        GEOCODER_URL,
        OVERPASS_URL,
        SMTP_URL,
        WEATHER_URL,
      },
      onMail: ({ recipient, signInCode }) => console.log(`Sign-in code for ${recipient}: ${signInCode}`),
    }),
  );
  const sampleData = [...(OSM_EXTRACT_PATH ? [] : ['map']), ...(WEATHER_URL ? [] : ['weather'])];
  const metro = services.add(await startMetro({ port: metroPort, stack, sampleData }));

  printSummary({
    App: metro.url,
    API: stack.server.url,
    Router: stack.router.url,
    Geocoder: stack.serverSettings.GEOCODER_URL,
    Weather: stack.serverSettings.WEATHER_URL,
    // A real SMTP_URL can hold a password.
    Mail: SMTP_URL ? 'sent through SMTP_URL' : `${stack.serverSettings.SMTP_URL} (sign-in codes are printed here)`,
    Map: OSM_EXTRACT_PATH || 'sample region (try Denver, CO to Moab, UT)',
  });
  await Promise.all([stack.server, stack.router, metro].map(rejectOnExit));
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => stopAndExit(0));
}

runServices().catch((error: unknown) => {
  if (!isStopping) {
    console.error(error instanceof SetupError ? error.message : error);
  }
  return stopAndExit(1);
});
