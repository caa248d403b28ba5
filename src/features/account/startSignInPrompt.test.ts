import { act, screen } from '@testing-library/react-native';
import { useGuidedTripStore } from '../../store/guidance/guidedTrip';
import { EMAIL, expireSession, renderSignedIn, runSync, TRIP } from '../../testing/accountSteps';
import { renderApp, restartApp } from '../../testing/renderApp';

test('a 401 returns a signed-in driver to Sign in', async () => {
  await renderSignedIn();

  await expireSession();

  expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
});

test('a 401 shows a guest nothing', async () => {
  await renderApp();

  await expireSession();

  expect(screen.getByRole('heading', { name: 'Trips' })).toBeOnTheScreen();
});

test('Sign in can be closed to read the saved trips', async () => {
  const { user } = await renderSignedIn();
  await expireSession();

  await user.press(screen.getByRole('button', { name: 'Close' }));
  await runSync();

  expect(screen.getByText('Canyon week')).toBeOnTheScreen();
});

test('the next launch asks again', async () => {
  await renderSignedIn();
  await expireSession();

  await restartApp();

  expect(await screen.findByText('Your sign-in has expired')).toBeOnTheScreen();
});

test('Sign in waits until guidance ends', async () => {
  await renderSignedIn();
  act(() => useGuidedTripStore.setState({ tripId: TRIP.id }));
  await expireSession();
  expect(screen.queryByText('Your sign-in has expired')).toBeNull();

  await act(async () => useGuidedTripStore.setState({ tripId: null }));

  expect(screen.getByText('Your sign-in has expired')).toBeOnTheScreen();
});
