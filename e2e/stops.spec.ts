import type { Page } from '@playwright/test';
import { planTrip, saveRig } from './steps';
import { expect, test } from './support/fixtures';

const getRail = (page: Page) => page.getByRole('slider', { name: 'Position along the route' });

/** Clicks the rail at a share of the route's length. */
async function clickRail(page: Page, routeFraction: number) {
  const { width, height } = (await getRail(page).boundingBox())!;
  await getRail(page).click({ position: { x: width * routeFraction, y: height / 2 } });
}

function recordRouteRequests(page: Page) {
  const bodies: { waypoints: unknown[] }[] = [];
  page.on('request', (request) => {
    if (request.method() === 'POST' && request.url().endsWith('/route')) {
      bodies.push(request.postDataJSON());
    }
  });
  return bodies;
}

/** Adds every suggestion of the open planner, and returns their number. */
async function addSuggestions(page: Page) {
  const addButton = page.getByRole('button', { name: /^Add \d+ stops?$/ });
  await expect(addButton).toBeEnabled();
  // A modal gets its dialog role only when its opening animation ends, and `count` does not wait.
  const suggestions = page.getByRole('dialog').getByRole('checkbox');
  await expect(suggestions.first()).toBeVisible();
  const suggestionCount = await suggestions.count();
  await addButton.click();
  await expect(addButton).toBeHidden();
  return suggestionCount;
}

test.beforeEach(async ({ page }) => {
  await saveRig(page, { 'Tank range in miles': '350' });
  await planTrip(page);
  await page.getByRole('button', { name: 'Stops along route' }).click();
});

test('Plan my fuel covers the trip with one re-plan', async ({ page }) => {
  const routeRequests = recordRouteRequests(page);
  await page.getByRole('tab', { name: 'Fuel' }).click();
  await page.getByRole('button', { name: 'Plan my fuel' }).click();

  const stopCount = await addSuggestions(page);

  await page.getByRole('button', { name: 'Plan my fuel' }).click();
  await expect(page.getByText('No more fuel stops needed')).toBeVisible();
  expect(routeRequests.map(({ waypoints }) => waypoints.length)).toEqual([stopCount + 2]);
});

test('Plan my nights splits the trip into days in Trip Editor', async ({ page }) => {
  await page.getByRole('button', { name: 'Plan my nights' }).click();
  await page.getByRole('radio', { name: 'Miles' }).click();

  const nightCount = await addSuggestions(page);

  expect(nightCount).toBe(1);
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByText(/^Day 2/)).toBeVisible();
});

test('a row that the rail selected keeps its position through Add and Undo', async ({ page }) => {
  await expect(getRail(page)).toHaveAttribute('aria-valuetext', /^Mile/);
  await expect(page.getByRole('status')).toBeHidden();
  await clickRail(page, 0.4);
  await expect(getRail(page)).toHaveAttribute('aria-valuetext', /^Mile 1\d\d/);
  const name = (await getRail(page).getAttribute('aria-valuetext'))!.replace(/^Mile \d+, /, '');
  const row = page.getByRole('button', { name }).and(page.locator('[aria-selected=true]'));
  await expect(row).toContainText('detour');
  const getRowOffset = async () => (await row.boundingBox())?.y;
  const initialOffset = await getRowOffset();

  await page.getByRole('button', { name: `Add ${name} to trip` }).click();
  await expect(row).toContainText('On your route');
  await expect.poll(getRowOffset).toBe(initialOffset);

  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(row).toContainText('detour');
  await expect.poll(getRowOffset).toBe(initialOffset);
});

test('a cluster zooms the map in, and the map returns to the whole route', async ({ page }) => {
  const showRouteButton = page.getByRole('button', { name: 'Show the whole route' });
  await expect(getRail(page)).toHaveAttribute('aria-valuetext', /^Mile/);
  await expect(page.getByRole('status')).toBeHidden();
  const initialPosition = await getRail(page).getAttribute('aria-valuetext');

  await page
    .getByRole('img', { name: /^Map pin: \d+ places/ })
    .last()
    .click();
  await expect(getRail(page)).not.toHaveAttribute('aria-valuetext', initialPosition!);

  await showRouteButton.click();
  await expect(showRouteButton).toBeHidden();
});

test('a stop behind a low bridge is listed only under the blocked row, with its reason', async ({ page }) => {
  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('switch', { name: 'Hookups' }).click();
  await page.getByRole('switch', { name: 'Rest areas' }).click();
  await page.getByRole('button', { name: 'Show 0 stops' }).click();

  await page.getByRole('button', { name: /fit your rig/ }).click();

  await expect(page.getByRole('button', { name: 'Old Trestle RV Park' })).toContainText(/On the way in: .*10 ft/);
});
