import { saveRig } from './steps';
import { expect, test } from './support/fixtures';

test('acceptance check 10: Free and 50 mi list only free places within 50 mi, also after Place Detail', async ({
  page,
}) => {
  await saveRig(page);
  await page.getByRole('button', { name: 'Explore' }).click();
  await page.getByRole('searchbox').fill('Gypsum');
  await page.getByRole('button', { name: 'Gypsum, CO' }).click();

  await page.getByRole('checkbox', { name: 'Free' }).click();
  await page.getByRole('button', { name: 'Distance' }).click();
  await page.getByRole('radio', { name: '50 mi', exact: true }).click();
  await page.getByRole('button', { name: 'Show places' }).click();

  const rows = page.getByRole('button').and(page.locator('[aria-selected]'));
  const freeCampRow = rows.filter({ hasText: 'Coffee Pot Dispersed Camping' });
  await expect(freeCampRow).toBeVisible();
  await expect(rows.filter({ hasNot: page.getByText('Free', { exact: true }) })).toHaveCount(0);
  const distanceLabels = await rows.getByText(/^[\d.]+ mi$/).allTextContents();
  expect(distanceLabels).not.toHaveLength(0);
  expect(Math.max(...distanceLabels.map(parseFloat))).toBeLessThanOrEqual(50);

  await freeCampRow.click();
  await expect(page.getByRole('button', { name: 'Save to a new trip' })).toBeEnabled();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(freeCampRow).toBeInViewport({ ratio: 0.9 });
});
