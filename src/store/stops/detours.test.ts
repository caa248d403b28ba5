import { buildPlace, buildStop } from '../../testing/builders';
import { installFakeApi } from '../../testing/fakeApi';
import { createFakeServices } from '../../testing/fakeServices';
import { resetState } from '../../testing/resetState';
import { hydrateSession } from '../session/sessionStore';
import { loadDetours } from './detours';

/** Each detour is as many miles long as its stop's route mile. */
function installDetourApi() {
  return installFakeApi({
    'GET /places/detours': ({ params }) => ({
      detours: params.placeIds.split(',').map((placeId: string, index: number) => {
        const routeMile = Number(params.routeMiles.split(',')[index]);
        return { placeId, routeMile, detourMi: routeMile, detourMin: 1, exitNumber: null };
      }),
    }),
  });
}

beforeEach(() => hydrateSession(createFakeServices().services.secureStorage));
afterEach(resetState);

test('a request names at most 25 places', async () => {
  const api = installDetourApi();
  const stops = Array.from({ length: 30 }, (_, index) => buildStop({ place: buildPlace({ id: `node-${index}` }) }));

  await loadDetours('route-1', stops);

  expect(api.getRequests('GET /places/detours').map(({ params }) => params.placeIds.split(',').length)).toEqual([
    25, 5,
  ]);
});

test('each pass of a place has its own detour', async () => {
  installDetourApi();

  const detours = await loadDetours('route-1', [buildStop({ routeMile: 10 }), buildStop({ routeMile: 90 })]);

  expect(detours).toMatchObject([{ detourMi: 10 }, { detourMi: 90 }]);
});

test('a detour is requested once per route', async () => {
  const api = installDetourApi();

  for (const routeId of ['route-1', 'route-1', 'route-2']) {
    await loadDetours(routeId, [buildStop()]);
  }

  expect(api.getRequests('GET /places/detours').map(({ params }) => params.routeId)).toEqual(['route-1', 'route-2']);
});
