import { test as base, type BrowserContext, expect, type Page } from '@playwright/test';
import type { MailMessage } from '../../dev/fakes/mail';
import { getRunningPreview, type Preview, startPreview } from './preview';

/** Allows for compiling the server, the router tiles and the bundle with empty caches. */
export const STACK_START_TIMEOUT_MS = 1_800_000;
const METRO_SOCKET_PATHS = ['/hot', '/message'];

interface TestFixtures {
  /** Ignores Metro's reload messages in `context`, and fails the test on an uncaught exception there. */
  prepareContext: (context: BrowserContext) => Promise<void>;
  /** A page with its own storage, as on another phone. */
  secondPage: Page;
  /** Waits for message number `messageCount` to `email`, and returns the code in the latest one. */
  readSignInCode: (email: string, messageCount?: number) => Promise<string>;
}

export const test = base.extend<TestFixtures, { preview: Preview }>({
  preview: [
    async ({}, use) => {
      const preview = process.env.PREVIEW_URL ? getRunningPreview(process.env.PREVIEW_URL) : await startPreview();
      await use(preview);
      await preview.stop();
    },
    { scope: 'worker', timeout: STACK_START_TIMEOUT_MS },
  ],

  baseURL: ({ preview }, use) => use(preview.url),

  prepareContext: async ({}, use) => {
    const pageErrors: Error[] = [];
    await use(async (context) => {
      context.on('weberror', (webError) => pageErrors.push(webError.error()));
      await context.routeWebSocket(
        (url) => METRO_SOCKET_PATHS.includes(url.pathname),
        () => {},
      );
    });
    expect(
      pageErrors.map((error) => error.stack || error.message),
      'uncaught exceptions in the page',
    ).toEqual([]);
  },

  context: async ({ context, prepareContext }, use) => {
    await prepareContext(context);
    await use(context);
  },

  secondPage: async ({ browser, prepareContext }, use) => {
    const context = await browser.newContext();
    await prepareContext(context);
    await use(await context.newPage());
    await context.close();
  },

  readSignInCode: ({ preview, request }, use) =>
    use(async (email, messageCount = 1) => {
      const listMessages = async (): Promise<MailMessage[]> => {
        const response = await request.get(`${preview.mailboxUrl}/messages`, { params: { recipient: email } });
        return response.json();
      };
      await expect.poll(async () => (await listMessages()).length).toBeGreaterThanOrEqual(messageCount);
      return (await listMessages()).at(-1)!.signInCode!;
    }),
});

export { expect };
