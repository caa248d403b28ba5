import type { Locator } from '@playwright/test';
import { DEFAULT_RIG_FIELDS, planTrip, saveRig } from './steps';
import { expect, test } from './support/fixtures';

const DRAG_STEP_COUNT = 10;

async function swipeLeft(locator: Locator) {
  const { mouse } = locator.page();
  await locator.hover();
  const { x, y, width, height } = (await locator.boundingBox())!;
  await mouse.down();
  await mouse.move(x + width / 10, y + height / 2, { steps: DRAG_STEP_COUNT });
  await mouse.up();
}

test('a driver saves a rig, plans Denver to Moab, adds a stop and finds it after a restart', async ({ page }) => {
  await saveRig(page);

  await planTrip(page, ['Denver, CO', 'Moab, UT']);
  await expect(page.getByText('Avoids the 10 ft 6 in clearance on Dewey Bridge Road')).toBeVisible();
  await expect(page.getByText(/^No fuel for \d+ mi after mile \d+$/)).toBeVisible();

  await page.getByRole('button', { name: 'Stops along route' }).click();
  await page.getByRole('tab', { name: 'Fuel' }).click();
  await page
    .getByRole('button', { name: /^Add .+ to trip$/ })
    .first()
    .click();
  await expect(page.getByRole('button', { name: /^Added\. Remove/ })).toBeVisible();

  await page.reload();
  await page.getByText('Denver to Moab').click();
  await expect(page.getByRole('button', { name: /, Fuel · Mile \d+$/ })).toBeVisible();
});

test('the return key moves through every input of the rig form to the disclaimer', async ({ page }) => {
  await page.goto('/');
  await page.getByLabel('Rig name').click();

  for (const label of Object.keys(DEFAULT_RIG_FIELDS)) {
    await expect(page.getByLabel(label)).toBeFocused();
    await page.keyboard.press('Enter');
  }

  await expect(page.getByRole('checkbox', { name: 'I understand' })).toBeInViewport();
});

test('acceptance check 11: swiping a trip and confirming shows the empty state', async ({ page }) => {
  await saveRig(page);
  await page.getByRole('button', { name: 'New trip' }).click();
  await page.getByLabel('Trip name').fill('Spring break');
  await page.getByRole('button', { name: 'Back' }).click();

  await swipeLeft(page.getByRole('button', { name: /^Spring break/ }));
  await page.getByRole('button', { name: 'Delete Spring break' }).click();
  await page.getByRole('button', { name: 'Delete trip' }).click();

  await expect(page.getByText('Plan your first trip')).toBeVisible();
});
