import { act, screen } from '@testing-library/react-native';
import { saveRig } from '../../../store/rig/rigStore';
import { buildRig } from '../../../testing/builders';
import { restartApp } from '../../../testing/renderApp';
import {
  buildCamp,
  createExploreHandler,
  expectListedCamps,
  EXPLORE_ENDPOINT,
  EXPLORE_STACK,
  renderExplore,
} from '../testing/renderExplore';

async function searchFreeCampsThenRestartOffline() {
  const { user } = await renderExplore();
  await user.press(screen.getByRole('checkbox', { name: 'Free' }));
  await expectListedCamps(['Free Camp']);
  return restartApp({ isConnected: false, stack: EXPLORE_STACK });
}

test('the last results and their filters are shown offline after a restart', async () => {
  await searchFreeCampsThenRestartOffline();

  await expectListedCamps(['Free Camp']);
  expect(screen.getByRole('checkbox', { name: 'Free' })).toBeChecked();
  expect(screen.getByText('Offline — showing saved data')).toBeOnTheScreen();
});

test('saved results are hidden under other filters until the last search is restored', async () => {
  const { user } = await searchFreeCampsThenRestartOffline();

  await user.press(screen.getByRole('checkbox', { name: 'Hookups' }));
  await expectListedCamps([]);
  await user.press(screen.getByRole('button', { name: 'Show my last search' }));

  await expectListedCamps(['Free Camp']);
  expect(screen.getByRole('checkbox', { name: 'Hookups' })).not.toBeChecked();
});

test('results that were checked for another rig are not shown', async () => {
  await searchFreeCampsThenRestartOffline();

  await act(async () => saveRig(buildRig({ lengthFt: 60 })));

  await expectListedCamps([]);
  expect(screen.getByText('This search needs a connection')).toBeOnTheScreen();
});

test('reconnecting replaces the saved results', async () => {
  const { api, device } = await searchFreeCampsThenRestartOffline();
  api.setHandler(EXPLORE_ENDPOINT, createExploreHandler([buildCamp('New Camp', 5, { free: true })]));

  api.setReachable(true);
  await act(async () => device.emitConnection(true));

  await expectListedCamps(['New Camp']);
});
