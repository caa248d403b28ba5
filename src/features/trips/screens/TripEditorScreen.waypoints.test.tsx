import { act, fireEvent, screen } from '@testing-library/react-native';
import { MAX_WAYPOINT_COUNT } from '../../../shared/api/limits';
import { deleteTrip } from '../../../store/trips/tripStore';
import { buildTrip, buildWaypoint } from '../../../testing/builders';
import { restartApp } from '../../../testing/renderApp';
import {
  buildThreeWaypoints,
  chooseTown,
  EDITOR_STACK,
  getEditedTrip,
  listWaypointNames,
  pressButton,
  renderEditor,
  renderPlannedEditor,
} from '../testing/renderEditor';

const trip = { waypoints: buildThreeWaypoints() };

test('a stop is added before the destination', async () => {
  const { user } = await renderEditor();

  await chooseTown(user, 'Add a stop', 'Flagstaff, AZ');

  expect(listWaypointNames()).toEqual(['Kingman, AZ', 'Flagstaff, AZ', 'Holbrook, AZ']);
});

test('pressing a waypoint replaces it', async () => {
  const { user } = await renderEditor();

  await chooseTown(user, 'Holbrook, AZ, Destination', 'Flagstaff, AZ');

  expect(listWaypointNames()).toEqual(['Kingman, AZ', 'Flagstaff, AZ']);
});

test('a screen reader can move a stop', async () => {
  await renderEditor(buildTrip(trip));

  fireEvent(screen.getByLabelText('Flagstaff, AZ, Stop'), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveDown' },
  });

  expect(listWaypointNames()).toEqual(['Kingman, AZ', 'Holbrook, AZ', 'Flagstaff, AZ']);
});

test('removing a stop returns a planned trip to draft', async () => {
  const { user } = await renderPlannedEditor({ trip });

  await pressButton(user, 'Remove Flagstaff, AZ');

  expect(listWaypointNames()).toEqual(['Kingman, AZ', 'Holbrook, AZ']);
  expect(getEditedTrip()).toMatchObject({ status: 'draft', routeId: null });
});

test('Undo restores the stop and stores its route again', async () => {
  const { user } = await renderPlannedEditor({ trip });
  await pressButton(user, 'Remove Flagstaff, AZ');

  await pressButton(user, 'Undo');
  await restartApp({ stack: EDITOR_STACK, isConnected: false });

  expect(await screen.findByText('Stop · Mile 136')).toBeOnTheScreen();
});

test('an offline edit asks before it clears the saved route', async () => {
  const { user } = await renderPlannedEditor({ trip, isConnected: false });

  await pressButton(user, 'Remove Flagstaff, AZ');

  expect(screen.getByText(/^A change clears the saved route/)).toBeOnTheScreen();
  expect(getEditedTrip().status).toBe('planned');
});

test('an edit of an active trip applies after confirmation', async () => {
  const { user } = await renderPlannedEditor({ trip: { ...trip, status: 'active' } });

  await pressButton(user, 'Remove Flagstaff, AZ');
  await pressButton(user, 'Change trip');

  expect(getEditedTrip().status).toBe('draft');
});

test('Add a stop is disabled at the waypoint limit, with the reason', async () => {
  const [origin, destination] = buildTrip().waypoints;
  const stops = Array.from({ length: MAX_WAYPOINT_COUNT - 2 }, (_, index) => buildWaypoint({ order: index + 1 }));

  await renderEditor(buildTrip({ waypoints: [origin, ...stops, destination] }));

  expect(screen.getByRole('button', { name: /^Add a stop, A trip can have up to 50/ })).toBeDisabled();
});

test('the editor says so when its trip is deleted elsewhere', async () => {
  await renderEditor();

  act(() => deleteTrip(getEditedTrip().id));

  expect(screen.getByText('This trip is gone')).toBeOnTheScreen();
});
