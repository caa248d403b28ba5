import { act, screen } from '@testing-library/react-native';
import { getBoundsAround } from '../../../shared/geometry/bounds';
import { createBillingStub } from '../../../store/entitlement/testing/billingStub';
import { buildRig, FLAGSTAFF, KINGMAN } from '../../../testing/builders';
import { buildHttpError } from '../../../testing/fakeApi';
import {
  buildCamp,
  createExploreHandler,
  expectListedCamps,
  EXPLORE_ENDPOINT,
  renderExplore,
} from '../testing/renderExplore';

const NEARBY_CAMPS = ['Paid Camp', 'Untagged Camp', 'Free Camp'];

test('acceptance check 10: Free and 50 mi list only free places within 50 mi', async () => {
  const { user } = await renderExplore();
  await user.press(screen.getByRole('button', { name: /^Distance/ }));
  await user.press(screen.getByRole('radio', { name: '100 mi' }));
  await user.press(screen.getByRole('button', { name: 'Show places' }));
  await expectListedCamps([...NEARBY_CAMPS, 'Distant Free Camp']);

  await user.press(screen.getByRole('checkbox', { name: 'Free' }));
  await user.press(screen.getByRole('button', { name: /^Distance/ }));
  await user.press(screen.getByRole('radio', { name: '50 mi' }));
  await user.press(screen.getByRole('button', { name: 'Show places' }));

  await expectListedCamps(['Free Camp']);
  expect(screen.getByText('1 free place')).toBeOnTheScreen();
});

test('Hookups lists only places with hookups', async () => {
  const { user } = await renderExplore();

  await user.press(screen.getByRole('checkbox', { name: 'Hookups' }));

  await expectListedCamps(['Paid Camp']);
});

test('choosing a region searches around it', async () => {
  const { user, api } = await renderExplore();

  await user.paste(screen.getByRole('searchbox'), 'Flag');
  await user.press(await screen.findByRole('button', { name: 'Flagstaff, AZ' }));

  await expectListedCamps(['Flagstaff Camp']);
  expect(screen.getByRole('searchbox')).toHaveDisplayValue('Flagstaff, AZ');
  expect(api.getRequests('GET /geocode')[0].params.scope).toBe('regions');
});

test('submitting the text before its results arrive chooses the first result', async () => {
  const { user } = await renderExplore();

  await user.type(screen.getByRole('searchbox'), 'Flag', { submitEditing: true });

  await expectListedCamps(['Flagstaff Camp']);
});

test('submitting an empty search returns to the results', async () => {
  const { user } = await renderExplore();

  await user.type(screen.getByRole('searchbox'), ' ', { submitEditing: true });

  await expectListedCamps(NEARBY_CAMPS);
});

test('a region search without results repeats the text', async () => {
  const { user } = await renderExplore();

  await user.paste(screen.getByRole('searchbox'), 'Xyzzy');

  expect(await screen.findByText(/spelling of “Xyzzy”/)).toBeOnTheScreen();
});

test('Back closes the region search and keeps the results', async () => {
  const { user } = await renderExplore();
  await user.paste(screen.getByRole('searchbox'), 'F');

  await user.press(screen.getByRole('button', { name: 'Back' }));

  await expectListedCamps(NEARBY_CAMPS);
});

test('panning the map offers a search of the new area', async () => {
  const { user, device } = await renderExplore();
  await expectListedCamps(NEARBY_CAMPS);
  const viewport = { center: FLAGSTAFF, bounds: getBoundsAround(FLAGSTAFF, 80_000), zoom: 7, isUserGesture: true };

  act(() => device.getMapProps().onViewportChange?.(viewport));
  await user.press(screen.getByRole('button', { name: 'Search this area' }));

  await expectListedCamps(['Flagstaff Camp']);
  expect(screen.queryByText('Search this area')).toBeNull();
});

test('pressing a pin selects its row', async () => {
  const { user } = await renderExplore();

  await user.press(await screen.findByLabelText('Map pin: Free Camp'));

  expect(screen.getByRole('button', { name: 'Free Camp' })).toBeSelected();
});

test('a row opens Place Detail', async () => {
  const { user } = await renderExplore();

  await user.press(await screen.findByText('Free Camp'));

  expect(await screen.findByRole('button', { name: 'Save to a new trip' })).toBeOnTheScreen();
});

test('a search sends whether the rig is towing', async () => {
  const { api } = await renderExplore({ rig: buildRig({ isTowing: true }) });

  await expectListedCamps(NEARBY_CAMPS);

  expect(api.getRequests(EXPLORE_ENDPOINT)[0].params.isTowing).toBe(true);
});

test('every page is loaded', async () => {
  const camps = [buildCamp('First Camp', 1), buildCamp('Second Camp', 2), buildCamp('Third Camp', 3)];

  await renderExplore({ handlers: { [EXPLORE_ENDPOINT]: createExploreHandler(camps, 1) } });

  await expectListedCamps(['First Camp', 'Second Camp', 'Third Camp']);
});

test('a place that the rig does not fit is behind the collapsed row, with no pin and outside the count', async () => {
  const restriction = { ...KINGMAN, kind: 'length' as const, value: 35, roadName: null };
  const camps = [
    buildCamp('Long Camp', 1),
    buildCamp('Short Camp', 40, { block: { cause: 'place_restriction', restriction } }),
  ];
  const { user, api } = await renderExplore({ handlers: { [EXPLORE_ENDPOINT]: createExploreHandler(camps) } });
  await expectListedCamps(['Long Camp']);

  await user.press(screen.getByRole('button', { name: '1 place doesn’t fit your rig' }));

  expect(await screen.findByText('35 ft limit, your rig is 40 ft')).toBeOnTheScreen();
  expect(screen.getByText('1 place')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Map pin: Short Camp')).toBeNull();
  expect(api.getRequests(EXPLORE_ENDPOINT)[0].params).toMatchObject({
    heightIn: 150,
    lengthFt: 40,
    widthIn: 102,
    weightLb: 26_000,
  });
});

test('an empty result offers the next larger distance', async () => {
  const { user } = await renderExplore({
    handlers: { [EXPLORE_ENDPOINT]: createExploreHandler([buildCamp('Distant Camp', 70)]) },
  });

  await user.press(await screen.findByRole('button', { name: 'Search within 100 mi' }));

  await expectListedCamps(['Distant Camp']);
});

test('an area that is still loading is not reported as empty', async () => {
  const page = { places: [], nextOffset: null, totalCount: 0, isComplete: false };

  await renderExplore({ handlers: { [EXPLORE_ENDPOINT]: () => page } });

  expect(await screen.findByText('Still looking for places in this area')).toBeOnTheScreen();
  expect(screen.queryByText(/No places/)).toBeNull();
});

test('a failed search loads on retry', async () => {
  const { user, api } = await renderExplore({
    handlers: { [EXPLORE_ENDPOINT]: () => Promise.reject(buildHttpError(503)) },
  });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  api.setHandler(EXPLORE_ENDPOINT, createExploreHandler());

  await user.press(retryButton);

  await expectListedCamps(NEARBY_CAMPS);
});

test.each([
  { isPro: false, adCount: 1 },
  { isPro: true, adCount: 0 },
])('isPro=$isPro shows $adCount ads', async ({ isPro, adCount }) => {
  await renderExplore({ services: { billing: createBillingStub({ isPro }) } });
  await expectListedCamps(NEARBY_CAMPS);

  expect(screen.queryAllByText('Advertisement', { includeHiddenElements: true })).toHaveLength(adCount);
});
