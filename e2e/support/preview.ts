import { ensureSampleRegion } from '../../dev/sampleRegion';
import { startStack } from '../../dev/stack';
import { formatPreviewOrigins, startMetro } from '../../dev/stack/metro';
import { DEFAULT_PORTS, findFreePort } from '../../dev/stack/ports';
import { UNLIMITED_RATE_SETTINGS } from '../../dev/stack/server';
import { LOOPBACK_HOST, startGroup, type Stoppable } from '../../dev/stack/service';

const PREVIEW_BUNDLE_PATH = '/dev/preview.bundle?platform=web&dev=true';

export interface Preview extends Stoppable {
  url: string;
  apiUrl: string;
  mailboxUrl: string;
}

/** Keeps the time of a cold Metro build out of the first test. */
async function buildPreviewBundle(previewUrl: string) {
  const response = await fetch(previewUrl + PREVIEW_BUNDLE_PATH);
  const body = await response.text();
  if (!response.ok) {
    throw new Error(`Metro failed to build the preview: ${body}`);
  }
}

/** Starts a stack on the sample region, with its own database, ports and Metro server. */
export function startPreview(): Promise<Preview> {
  return startGroup(async (group) => {
    const port = await findFreePort();
    const environment = { ...UNLIMITED_RATE_SETTINGS, CORS_ALLOWED_ORIGIN: formatPreviewOrigins(port) };
    const stack = group.add(await startStack({ extractPath: await ensureSampleRegion(), environment }));
    // With CI set, Metro does not watch files.
    const metro = group.add(
      await startMetro({ port, stack, sampleData: ['map', 'weather'], environment: { CI: '1' } }),
    );
    await buildPreviewBundle(metro.url);
    return { url: metro.url, apiUrl: stack.server.url, mailboxUrl: stack.mailboxUrl };
  });
}

/** Describes the `npm run dev` that is already running at `url`. */
export function getRunningPreview(url: string): Preview {
  return {
    url,
    apiUrl: process.env.API_URL ?? `http://${LOOPBACK_HOST}:${DEFAULT_PORTS.api}`,
    mailboxUrl: process.env.MAILBOX_URL ?? `http://${LOOPBACK_HOST}:${DEFAULT_PORTS.mailbox}`,
    stop: async () => {},
  };
}
