import { createGuestSender } from '../src/store/sync/testing/createGuestSender';
import { runSimulation } from '../src/store/sync/testing/runSimulation';
import { installFakeApi } from '../src/testing/fakeApi';
import { expect, test } from './support/fixtures';

for (const seed of [1, 2, 3, 4, 5]) {
  test(`the two-phone simulation ends the same on the real server and on its model: seed ${seed}`, async ({
    preview,
  }) => {
    installFakeApi();
    const expected = await runSimulation(seed, await createGuestSender());

    const realSender = await createGuestSender({ adapter: 'http', baseURL: preview.apiUrl, proxy: false });

    expect(await runSimulation(seed, realSender)).toEqual(expected);
  });
}
