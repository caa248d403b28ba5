import { expect, type Page } from '@playwright/test';

/** Field values by label, in the order of the form. */
export const DEFAULT_RIG_FIELDS = {
  'Rig name': 'Big Blue',
  'Height in feet': '12',
  'Height in inches': '6',
  'Length in feet': '40',
  'Width in feet': '8',
  'Width in inches': '6',
  'Weight in pounds': '26,000',
  'Tank range in miles': '170',
};

/** Opens the app and completes onboarding. Ends on Trips. */
export async function saveRig(page: Page, overrides: Partial<typeof DEFAULT_RIG_FIELDS> = {}) {
  await page.goto('/');
  for (const [label, value] of Object.entries({ ...DEFAULT_RIG_FIELDS, ...overrides })) {
    await page.getByLabel(label).fill(value);
  }
  await page.getByRole('checkbox', { name: 'I understand' }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Trips', exact: true })).toBeVisible();
}

/** Presses a row of Trip Editor, and picks the first search result whose name contains `placeName`. */
export async function choosePlace(page: Page, rowName: string, placeName: string) {
  await page.getByRole('button', { name: rowName }).click();
  await page.getByRole('searchbox').fill(placeName);
  await page.getByRole('button', { name: placeName }).first().click();
  await expect(page.getByRole('searchbox')).toBeHidden();
}

/** Plans a new trip through `placeNames` in order. Starts on Trips and ends in Trip Editor. */
export async function planTrip(page: Page, placeNames = ['Denver, CO', 'Moab, UT']) {
  await page.getByRole('button', { name: 'New trip' }).click();
  // The sheet mounts below the screen. An earlier click would scroll its clipping container.
  await expect(page.getByRole('button', { name: 'Choose a start' })).toBeInViewport();
  await choosePlace(page, 'Choose a start', placeNames[0]);
  await choosePlace(page, 'Choose a destination', placeNames[placeNames.length - 1]);
  for (const placeName of placeNames.slice(1, -1)) {
    await choosePlace(page, 'Add a stop', placeName);
  }
  await page.getByRole('button', { name: 'Plan', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Stops along route' })).toBeVisible();
}
