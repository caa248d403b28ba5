import { fireEvent, screen } from '@testing-library/react-native';
import { MAX_TRIP_COUNT } from '../../../shared/api/limits';
import { useTripStore } from '../../../store/trips/tripStore';
import { buildPlannedTrip, buildRig, buildRoute, buildTrip } from '../../../testing/builders';
import { renderApp, restartApp } from '../../../testing/renderApp';
import { pressButton } from '../testing/renderEditor';

const DELETE_LABEL = 'Delete Kingman to Holbrook';

function buildTrips(tripCount: number) {
  return Array.from({ length: tripCount }, (_, index) => buildTrip({ id: `trip-${index}`, title: `Trip ${index}` }));
}

// The swipe that reveals Delete needs real layout, so e2e/planning.spec.ts performs it.
test('acceptance check 11: deleting the only trip and confirming shows the empty state', async () => {
  const { user } = await renderApp({ trips: [buildTrip()] });

  await pressButton(user, DELETE_LABEL);
  await pressButton(user, 'Delete trip');

  expect(screen.getByText('Plan your first trip')).toBeOnTheScreen();
});

test('cancelling the confirmation keeps the trip', async () => {
  const { user } = await renderApp({ trips: [buildTrip()] });

  await pressButton(user, DELETE_LABEL);
  await pressButton(user, 'Cancel');

  expect(screen.getByText('Kingman to Holbrook')).toBeOnTheScreen();
});

test('a screen reader can request deletion without a swipe', async () => {
  await renderApp({ trips: [buildTrip()] });

  fireEvent(screen.getByText('Kingman to Holbrook'), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });

  expect(screen.getByText(/“Kingman to Holbrook” and its stops will be deleted/)).toBeOnTheScreen();
});

test('a deleted trip stays deleted after a restart', async () => {
  const { user } = await renderApp({ trips: [buildTrip()] });
  await pressButton(user, DELETE_LABEL);
  await pressButton(user, 'Delete trip');

  await restartApp();

  expect(screen.getByText('Plan your first trip')).toBeOnTheScreen();
});

test('trips are listed by last edit', async () => {
  const trips = ['2026-03-01', '2026-09-01', '2026-06-01'].map((date, index) =>
    buildTrip({ id: date, title: `Trip ${index}`, updatedAt: `${date}T12:00:00Z` }),
  );

  await renderApp({ trips });

  expect(screen.getAllByText(/^Trip \d/).map(({ props }) => props.children)).toEqual(['Trip 1', 'Trip 2', 'Trip 0']);
});

test('a new trip that is left blank is not kept', async () => {
  const { user } = await renderApp();

  await pressButton(user, 'New trip');
  await pressButton(user, 'Back');

  expect(useTripStore.getState().tripsById.size).toBe(0);
});

test('a trip planned for another rig asks for a new plan', async () => {
  await renderApp({ rig: buildRig({ heightIn: 160 }), trips: [buildPlannedTrip()], routes: [buildRoute()] });

  expect(screen.getByText('Your rig changed. Plan again.')).toBeOnTheScreen();
});

test('an active trip offers Resume and names its next stop', async () => {
  await renderApp({ trips: [buildPlannedTrip(buildRoute(), { status: 'active' })], routes: [buildRoute()] });

  expect(screen.getByRole('button', { name: 'Resume Kingman to Holbrook' })).toHaveTextContent(/Next: Holbrook, AZ/);
});

test('with 200 trips only the first cards are mounted', async () => {
  await renderApp({ trips: buildTrips(200) });

  expect(screen.getAllByText(/^Trip \d/).length).toBeLessThan(20);
});

test('New trip is refused at the trip limit', async () => {
  const { user } = await renderApp({ trips: buildTrips(MAX_TRIP_COUNT) });

  await pressButton(user, 'New trip');

  expect(screen.getByText('You can keep up to 500 trips. Delete one to make room.')).toBeOnTheScreen();
});

test('Free Drive is disabled when location is denied', async () => {
  await renderApp({ locationPermission: 'denied' });

  expect(await screen.findByRole('button', { name: /Location is off/ })).toBeDisabled();
});
