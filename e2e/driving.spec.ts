import type { Locator, Page } from '@playwright/test';
import { planTrip, saveRig } from './steps';
import { expect, test } from './support/fixtures';

async function pressButtons(scope: Page | Locator, ...names: string[]) {
  for (const name of names) {
    await scope.getByRole('button', { name, exact: true }).click();
  }
}

function getSpokenPrompts(page: Page) {
  return page.getByRole('log', { name: 'Spoken prompts' }).getByRole('listitem');
}

function getTurnCard(scope: Page | Locator) {
  return scope.getByRole('heading', { name: /^[\d.,]+ (ft|mi), / });
}

async function startTrial(page: Page) {
  await pressButtons(page, 'Go', 'Start 7-day free trial', 'I understand');
  await expect(getTurnCard(page)).toBeVisible();
}

async function takeWrongTurn(page: Page) {
  await pressButtons(page, 'Jump to the next turn', 'Take a wrong turn');
  await page.getByLabel('Speed after Go').selectOption('5×');
}

test.beforeEach(async ({ page }) => {
  await saveRig(page);
  await page.getByLabel('Speed after Go').selectOption('parked');
  await planTrip(page, ['Denver, CO', 'Idaho Springs, CO', 'Georgetown, CO', 'Frisco, CO']);
  await page.getByRole('button', { name: 'Start Trip' }).click();
});

test('acceptance check 7: a sandbox purchase starts navigation and speaks the first maneuver', async ({ page }) => {
  await startTrial(page);

  await expect(getSpokenPrompts(page).last()).toHaveText(/^Drive /);
});

test('acceptance check 8: Continue at stop 1 starts leg 2, which resumes after a restart', async ({ page }) => {
  await startTrial(page);

  await pressButtons(page, 'Jump to the next stop', 'Continue');
  await expect(page.getByText('Stop 2 of 3')).toBeVisible();

  await page.reload();
  await page.getByRole('button', { name: /^Resume/ }).click();
  await expect(page.getByText(/^Next stop/)).toBeVisible();
  await pressButtons(page, 'Resume');
  await expect(page.getByText('Stop 2 of 3')).toBeVisible();
});

test('a wrong turn gets a new route from the server', async ({ page }) => {
  await startTrial(page);
  const routeResponse = page.waitForResponse('**/route');

  await takeWrongTurn(page);

  expect((await routeResponse).status()).toBe(200);
  await expect(getTurnCard(page)).toBeVisible();
});

test('a wrong turn offline is reported once, and directions resume on the saved route', async ({ page }) => {
  await startTrial(page);
  await page.getByLabel('Airplane mode').check();

  await takeWrongTurn(page);
  await expect(page.getByRole('alert').filter({ hasText: 'Head back to the saved route' })).toBeVisible();
  await pressButtons(page, 'Return to the route');

  await expect(getTurnCard(page)).toBeVisible();
  await expect(getSpokenPrompts(page).filter({ hasText: 'offline' })).toHaveCount(1);
});

test('Avoid this road gives directions on another route', async ({ page }) => {
  await startTrial(page);
  await pressButtons(page, 'Jump to the next stop', 'Continue');
  const routeResponse = page.waitForResponse('**/route');

  await pressButtons(page, 'Avoid this road');

  expect((await routeResponse).request().postDataJSON().avoidedRoads).toHaveLength(1);
  await page.getByLabel('Speed after Go').selectOption('1×');
  await expect(getTurnCard(page)).toBeVisible();
});

test('the car display previews, guides and prompts at a stop together with the phone', async ({ page }) => {
  await page.setViewportSize({ width: 1500, height: 844 });
  await pressButtons(page, 'Go', 'Start 7-day free trial', 'Cancel', 'Connect a car display');
  const car = page.getByRole('region', { name: 'Car display' });

  await car.getByRole('button', { name: 'Denver to Frisco' }).click();
  await pressButtons(car, 'Go', 'I understand');
  await expect(getTurnCard(car)).toBeVisible();
  await pressButtons(page, 'Jump to the next stop');
  await pressButtons(car, 'Continue');

  await expect(car.getByText('to Georgetown, CO')).toBeVisible();
  await expect(page.getByText('Stop 2 of 3')).toBeVisible();
});
