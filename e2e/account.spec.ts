import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { planTrip, saveRig } from './steps';
import { expect, test as base } from './support/fixtures';

const TRIP_TITLE = 'Denver to Moab';

async function signIn(page: Page, typedEmail: string, readCode: () => Promise<string>) {
  await page.getByRole('textbox', { name: 'Email' }).fill(typedEmail);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  const code = await readCode();
  await page.getByLabel('6-digit code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(page.getByText(/^Signed in as/)).toBeVisible();
}

function getTripCard(page: Page, title: string) {
  return page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) });
}

async function renameTrip(page: Page, title: string) {
  await getTripCard(page, TRIP_TITLE).click();
  await page.getByRole('textbox', { name: 'Trip name' }).fill(title);
  await page.getByRole('button', { name: 'Back' }).click();
}

/** A guest plans a trip and signs in, then a second phone signs in from onboarding. Both end on Trips. */
const test = base.extend<{ email: string; signedInPhones: [Page, Page] }>({
  email: ({}, use) => use(`driver-${randomUUID()}@example.com`),
  signedInPhones: async ({ page, secondPage, email, readSignInCode }, use) => {
    await saveRig(page);
    await planTrip(page);
    // A restart returns to Trips, and makes the sign-in use the stored guest token.
    await page.reload();
    await page.getByRole('button', { name: 'Settings' }).click();
    await page.getByRole('button', { name: 'Sign in' }).click();
    await signIn(page, ` ${email.toUpperCase()} `, () => readSignInCode(email));
    await expect(page.getByText('Everything is synced')).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();

    await secondPage.goto('/');
    await secondPage.getByRole('link', { name: 'Sign in' }).click();
    await signIn(secondPage, email, () => readSignInCode(email, 2));
    await use([page, secondPage]);
  },
});

test('a second phone signs in with an emailed code and reads the trip offline', async ({ signedInPhones }) => {
  const [, secondPage] = signedInPhones;
  await secondPage.waitForFunction(() => Object.keys(localStorage).some((key) => key.startsWith('account/route/')));

  await secondPage.getByLabel('Airplane mode').check();
  await getTripCard(secondPage, TRIP_TITLE).click();
  await secondPage.getByRole('button', { name: 'Directions' }).click();

  await expect(secondPage.getByText(/^Drive (north|south|east|west)/).first()).toBeVisible();
});

test('edits of one trip on an offline and an online phone both reach both phones', async ({ signedInPhones }) => {
  const [page, secondPage] = signedInPhones;
  await secondPage.getByLabel('Airplane mode').check();
  await renameTrip(secondPage, 'Edited offline');
  const upload = page.waitForResponse((response) => response.request().method() === 'PUT');
  await renameTrip(page, 'Edited online');
  await upload;

  await secondPage.getByLabel('Airplane mode').uncheck();
  await secondPage.getByRole('alertdialog', { name: 'We kept both versions' }).getByRole('button').click();

  for (const phone of signedInPhones) {
    await expect(getTripCard(phone, 'Edited online')).toBeVisible();
    await expect(getTripCard(phone, 'Edited offline (copy)')).toBeVisible();
  }
});

test('deleting the account on one phone returns the other to Sign in', async ({ signedInPhones }) => {
  const [page, secondPage] = signedInPhones;

  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete everything' }).click();

  await expect(page.getByRole('heading', { name: 'Your rig' })).toBeVisible();
  await expect(secondPage.getByRole('heading', { name: 'Your sign-in has expired' })).toBeVisible();
});

test('the deletion page deletes the account of an emailed code', async ({
  page,
  request,
  preview: { apiUrl },
  email,
  readSignInCode,
}) => {
  await request.post(`${apiUrl}/auth/code`, { data: { email } });
  const session = await request.post(`${apiUrl}/auth/verify`, { data: { email, code: await readSignInCode(email) } });
  const headers = { Authorization: `Bearer ${(await session.json()).token}` };
  await expect(await request.get(`${apiUrl}/trips`, { headers })).toBeOK();

  await page.goto(`${apiUrl}/delete-account`);
  await page.getByLabel('Email address').fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await page.getByLabel('6-digit code').fill(await readSignInCode(email, 2));
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByText('Your account is deleted')).toBeVisible();
  expect((await request.get(`${apiUrl}/trips`, { headers })).status()).toBe(401);
});

test('a renewed guest gets the stops of a trip that the previous guest planned', async ({ page, request, preview }) => {
  await saveRig(page);
  const routeRequest = page.waitForRequest((sent) => sent.method() === 'POST' && sent.url().endsWith('/route'), {
    timeout: 0,
  });
  await planTrip(page);
  const { authorization } = (await routeRequest).headers();
  await request.post(`${preview.apiUrl}/auth/sign-out`, { headers: { authorization } });

  await page.reload();
  const stopList = page.waitForResponse((response) => response.url().includes('/places/along') && response.ok(), {
    timeout: 0,
  });
  await getTripCard(page, TRIP_TITLE).click();

  expect((await (await stopList).json()).stops).not.toHaveLength(0);
});
