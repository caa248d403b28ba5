import { planTrip, saveRig } from './steps';
import { expect, test } from './support/fixtures';

const TITLE = `Bob's <RV> & "Camp"`;

test('acceptance check 9: the sheet opens, prints and shares in airplane mode after a restart', async ({ page }) => {
  await saveRig(page);
  await planTrip(page, ['Denver, CO', 'Moab, UT']);
  await expect(page.getByText(/^No fuel for/)).toBeVisible();
  await page.getByLabel('Trip name').fill(TITLE);
  await page.getByLabel('Airplane mode').check();
  await page.reload();

  await page.getByText(TITLE).click();
  await page.getByRole('button', { name: 'Directions' }).click();
  await expect(page.getByRole('heading', { name: TITLE })).toBeVisible();

  await page.getByRole('button', { name: 'Print' }).click();
  await expect(page.frameLocator('#print-frame').locator('.row')).toContainText([
    TITLE,
    'Posted signs come first',
    'No fuel for',
    'Day 1',
    'Destination',
    'OpenStreetMap',
  ]);

  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share' }).click();
  await page.getByRole('button', { name: 'Image' }).click();
  expect((await downloadPromise).suggestedFilename()).toMatch(/^Directions-Bobs-RV-Camp(-\d)?\.png$/);
});
