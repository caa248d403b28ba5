import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { usePreferencesStore } from '../../../store/preferences';
import { getTrip } from '../../../store/trips/tripStore';
import {
  expireSession,
  listServerTitles,
  renameTrip,
  renderSignedIn,
  setConnected,
  TRIP,
} from '../../../testing/accountSteps';
import { buildPlannedTrip, buildRoute } from '../../../testing/builders';
import { renderApp, restartApp } from '../../../testing/renderApp';

const SETTINGS = { stack: [{ name: 'Settings' as const }] };

test('the rig row opens the rig form', async () => {
  const { user } = await renderApp(SETTINGS);

  await user.press(screen.getByRole('button', { name: 'Edit rig: Big Blue' }));

  expect(screen.getByLabelText('Rig name')).toHaveDisplayValue('Big Blue');
});

test('metric units apply to a planned trip without a re-plan', async () => {
  const trip = buildPlannedTrip(buildRoute(), { distanceMi: 100 });
  const { user, api } = await renderApp({ ...SETTINGS, trips: [trip], routes: [buildRoute()] });

  await user.press(screen.getByRole('button', { name: /Units/ }));
  await user.press(screen.getByRole('radio', { name: /Metric/ }));
  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(screen.getByText(/161\skm/)).toBeOnTheScreen();
  expect(getTrip(trip.id)).toEqual(trip);
  expect(api.getRequests('POST /route')).toEqual([]);
});

test('voice stays off after a restart', async () => {
  const { user } = await renderApp(SETTINGS);

  await user.press(screen.getByRole('switch', { name: /Voice guidance/ }));
  await restartApp();

  expect(usePreferencesStore.getState().isVoiceEnabled).toBe(false);
});

test('Manage subscription opens the app store', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  const { user } = await renderApp(SETTINGS);

  await user.press(screen.getByRole('link', { name: /Manage subscription/ }));

  expect(openUrl).toHaveBeenCalledWith('https://apps.apple.com/account/subscriptions');
});

test('the sync status counts an offline edit until it is sent', async () => {
  const app = await renderSignedIn(SETTINGS);
  await setConnected(app, false);
  await renameTrip('Edited offline');
  expect(screen.getByText('1 change waiting to sync')).toBeOnTheScreen();

  await setConnected(app, true);

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
});

test('signing out warns of a change from before an offline restart', async () => {
  await setConnected(await renderSignedIn(), false);
  await renameTrip('Edited offline');
  const { user } = await restartApp({ ...SETTINGS, isConnected: false });

  await user.press(screen.getByRole('button', { name: /Sign out/ }));

  expect(screen.getByText('1 change hasn’t synced yet and will be lost.')).toBeOnTheScreen();
  expect(getTrip(TRIP.id)?.title).toBe('Edited offline');
});

test('a confirmed sign-out returns to onboarding, also offline', async () => {
  const app = await renderSignedIn(SETTINGS);
  await setConnected(app, false);
  await renameTrip('Edited offline');

  await app.user.press(screen.getByRole('button', { name: /Sign out/ }));
  await app.user.press(screen.getByRole('button', { name: 'Sign out anyway' }));

  expect(await screen.findByLabelText('Rig name')).toHaveDisplayValue('');
});

test('an open dialog does not cover Sign in when the session expires', async () => {
  const { user } = await renderSignedIn(SETTINGS);
  await user.press(screen.getByRole('button', { name: /Sign out/ }));

  await expireSession();

  expect(screen.queryByText('Sign out?', { includeHiddenElements: true })).toBeNull();
});

test('deleting the account empties the server and the phone', async () => {
  const { user } = await renderSignedIn(SETTINGS);

  await user.press(screen.getByRole('button', { name: /Delete account/ }));
  await user.press(screen.getByRole('button', { name: 'Delete everything' }));

  expect(await screen.findByText('Everything is deleted')).toBeOnTheScreen();
  expect(listServerTitles()).toEqual([]);
  expect(getTrip(TRIP.id)).toBeUndefined();
});

test('a deletion that does not reach the server erases nothing', async () => {
  const app = await renderSignedIn(SETTINGS);
  await setConnected(app, false);

  await app.user.press(screen.getByRole('button', { name: /Delete account/ }));
  await app.user.press(screen.getByRole('button', { name: 'Delete everything' }));

  expect(await screen.findByText('We couldn’t finish deleting')).toBeOnTheScreen();
  expect(getTrip(TRIP.id)).toEqual(TRIP);
});
