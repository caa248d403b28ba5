import { buildStop } from '../../testing/builders';
import { resetState } from '../../testing/resetState';
import { removeRecords } from '../storage';
import { pruneStopLists, readDetour, readStopList, writeDetour, writeStopList } from './stopListStorage';

const LONG_LIST = { isComplete: true, stops: Array.from({ length: 1200 }, (_, routeMile) => buildStop({ routeMile })) };

beforeEach(() => writeStopList('route-1', 'fuel', LONG_LIST));
afterEach(resetState);

test('a list of several pages is read back in order', async () => {
  expect(await readStopList('route-1', 'fuel')).toEqual(LONG_LIST);
});

test('a list with a missing page is not returned', async () => {
  await removeRecords(['account/stops/route-1/fuel/1']);

  expect(await readStopList('route-1', 'fuel')).toBeNull();
});

test('pruning removes only the lists of unused routes', async () => {
  await writeStopList('route-2', 'fuel', LONG_LIST);

  await pruneStopLists((routeId) => routeId === 'route-2');

  expect(await readStopList('route-1', 'fuel')).toBeNull();
  expect(await readStopList('route-2', 'fuel')).toEqual(LONG_LIST);
});

test('pruning removes the detours of an unused route', async () => {
  const stop = buildStop();
  const detour = { placeId: stop.place.id, routeMile: stop.routeMile, detourMi: 1, detourMin: 2, exitNumber: null };
  await writeDetour('route-1', stop, detour);

  await pruneStopLists(() => false);

  expect(await readDetour('route-1', stop)).toBeNull();
});
