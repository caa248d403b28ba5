import { installFakeApi } from '../../testing/fakeApi';
import { createGuestSender } from './testing/createGuestSender';
import { runSimulation } from './testing/runSimulation';

const SEEDS = Array.from({ length: 30 }, (_, index) => index + 1);

let results: (Awaited<ReturnType<typeof runSimulation>> & { seed: number })[];

beforeAll(async () => {
  installFakeApi();
  results = await Promise.all(
    SEEDS.map(async (seed) => ({ seed, ...(await runSimulation(seed, await createGuestSender())) })),
  );
});

describe('random edits, deletions, lost responses and restarts on two phones', () => {
  test('both phones converge on the trips of the server', () => {
    for (const { seed, tripsByPhone, serverTrips } of results) {
      expect({ seed, tripsByPhone }).toEqual({ seed, tripsByPhone: [serverTrips, serverTrips] });
    }
  });

  test('no edit is lost', () => {
    expect(results.filter(({ lostEditIds }) => lostEditIds.length > 0).map(({ seed }) => seed)).toEqual([]);
  });

  test('every run includes a conflict', () => {
    expect(results.filter(({ conflictCount }) => conflictCount === 0).map(({ seed }) => seed)).toEqual([]);
  });
});
