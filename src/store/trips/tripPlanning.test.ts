import type { Route } from '../../shared/api/types';
import { buildPlace, buildRig, buildRoute, buildStop, buildTrip, FLAGSTAFF } from '../../testing/builders';
import { buildHttpError, installFakeApi, type FakeApi } from '../../testing/fakeApi';
import { createFakeServices } from '../../testing/fakeServices';
import { resetState } from '../../testing/resetState';
import { saveRig } from '../rig/rigStore';
import { listStoredRouteIds } from '../routes/routeStore';
import { hydrateSession } from '../session/sessionStore';
import { setTripLocation } from './tripActions';
import { addStopsToTrip, planTrip, removeStopsFromTrip } from './tripPlanning';
import { deleteTrip, getTrip, requireTrip, saveTrip } from './tripStore';

const TRIP_ID = buildTrip().id;
const CAMP = { category: 'overnight', stop: buildStop({ offRouteMi: 13 }) } as const;
const STATION = {
  category: 'fuel',
  stop: buildStop({ place: buildPlace({ id: 'node-2', name: 'Cinder Fuel', lat: 35.11, lon: -113 }), routeMile: 60 }),
} as const;

let api: FakeApi;

beforeEach(async () => {
  api = installFakeApi();
  await hydrateSession(createFakeServices().services.secureStorage);
  saveRig(buildRig());
  saveTrip(buildTrip());
});

afterEach(resetState);

/** Runs `action` after the next route request is sent and before its response arrives. */
function runDuringNextRequest(action: () => unknown) {
  api.setHandler('POST /route', async (): Promise<Route> => {
    api.setHandler('POST /route', ({ body }) => buildRoute(body.waypoints, { routeId: 'newer-route' }));
    await action();
    return buildRoute(undefined, { routeId: 'older-route' });
  });
}

function changeDestination() {
  setTripLocation(TRIP_ID, { action: 'setDestination' }, { name: 'Flagstaff, AZ', ...FLAGSTAFF, placeId: null });
}

function listWaypointNames() {
  return requireTrip(TRIP_ID).waypoints.map(({ name }) => name);
}

describe('planTrip', () => {
  test('makes a draft planned', async () => {
    await planTrip(TRIP_ID);

    expect(getTrip(TRIP_ID)).toMatchObject({ status: 'planned', plannedRig: { heightIn: 150 } });
  });

  test('a late response to an older Plan does not overwrite a newer one', async () => {
    runDuringNextRequest(() => {
      changeDestination();
      return planTrip(TRIP_ID);
    });

    await planTrip(TRIP_ID);

    expect(requireTrip(TRIP_ID).routeId).toBe('newer-route');
  });

  test.each([
    ['the destination', changeDestination],
    ['the rig', () => saveRig(buildRig({ heightIn: 160 }))],
  ])('discards the response when %s changed during the request', async (_subject, applyChange) => {
    runDuringNextRequest(applyChange);

    await planTrip(TRIP_ID);

    expect(requireTrip(TRIP_ID).status).toBe('draft');
  });

  test('stores nothing for a trip that was deleted during the request', async () => {
    runDuringNextRequest(() => deleteTrip(TRIP_ID));

    await planTrip(TRIP_ID);

    expect(getTrip(TRIP_ID)).toBeUndefined();
    expect(await listStoredRouteIds()).toEqual([]);
  });
});

describe('on a planned trip', () => {
  beforeEach(() => planTrip(TRIP_ID));

  test('concurrent additions are both kept, in route order', async () => {
    await Promise.all([addStopsToTrip(TRIP_ID, [CAMP]), addStopsToTrip(TRIP_ID, [STATION])]);

    expect(listWaypointNames()).toEqual(['Kingman, AZ', 'Cinder Fuel', 'Pine RV', 'Holbrook, AZ']);
  });

  test('the ids from an addition remove its stops', async () => {
    const { waypointIds } = await addStopsToTrip(TRIP_ID, [CAMP, STATION]);

    await removeStopsFromTrip(TRIP_ID, waypointIds);

    expect(listWaypointNames()).toEqual(['Kingman, AZ', 'Holbrook, AZ']);
  });

  test('a refused addition leaves the trip unchanged', async () => {
    const plannedTrip = getTrip(TRIP_ID);
    api.setHandler('POST /route', () => Promise.reject(buildHttpError(422)));

    await expect(addStopsToTrip(TRIP_ID, [CAMP])).rejects.toThrow('Status 422');

    expect(getTrip(TRIP_ID)).toBe(plannedTrip);
  });

  test('an addition does not overwrite an edit made during its request', async () => {
    runDuringNextRequest(changeDestination);

    await expect(addStopsToTrip(TRIP_ID, [CAMP])).rejects.toThrow('This trip changed while we were planning');

    expect(listWaypointNames()).toEqual(['Kingman, AZ', 'Flagstaff, AZ']);
  });
});
