import { screen } from '@testing-library/react-native';
import { buildRig, buildTrip, HOLBROOK, KINGMAN } from '../../../testing/builders';
import { buildHttpError } from '../../../testing/fakeApi';
import { renderApp, restartApp } from '../../../testing/renderApp';
import {
  buildThreeWaypoints,
  chooseTown,
  EDITOR_HANDLERS,
  EDITOR_STACK,
  getEditedTrip,
  pressButton,
  renderEditor,
  renderPlannedEditor,
} from '../testing/renderEditor';

test('acceptance check 3: Plan shows distance and duration, and sends the dimensions of the rig', async () => {
  const { user, api } = await renderApp({ handlers: EDITOR_HANDLERS });
  await pressButton(user, 'New trip');
  await chooseTown(user, 'Choose a start', 'Kingman, AZ');
  await chooseTown(user, 'Choose a destination', 'Holbrook, AZ');

  await pressButton(user, 'Plan');

  expect(await screen.findByLabelText('Distance: 222 mi')).toBeOnTheScreen();
  expect(screen.getByLabelText('Driving: 3 h 42 min')).toBeOnTheScreen();
  expect(api.getRequests('POST /route')[0].body).toMatchObject({
    rig: { heightIn: 150, widthIn: 102, weightLb: 26_000, lengthFt: 40 },
    waypoints: [KINGMAN, HOLBROOK],
  });
});

test('Plan is disabled without a destination', async () => {
  await renderEditor(buildTrip({ waypoints: buildTrip().waypoints.slice(0, 1) }));

  expect(screen.getByRole('button', { name: 'Plan' })).toBeDisabled();
});

test('Plan is disabled offline, with the reason', async () => {
  await renderEditor(buildTrip(), { isConnected: false });

  expect(screen.getByRole('button', { name: 'Plan' })).toBeDisabled();
  expect(screen.getByText('Planning needs a connection.')).toBeOnTheScreen();
});

test('a planned trip and its title are readable offline after a restart', async () => {
  const { user } = await renderEditor();
  await user.paste(screen.getByLabelText('Trip name'), ' Route 66 ');
  await pressButton(user, 'Plan');
  await screen.findByText('Route check');

  await restartApp({ stack: EDITOR_STACK, isConnected: false });

  expect(await screen.findByText('Destination · Mile 222')).toBeOnTheScreen();
  expect(screen.getByLabelText('Trip name')).toHaveDisplayValue('Route 66');
});

describe('a failed Plan', () => {
  const trip = buildTrip({ waypoints: buildThreeWaypoints() });

  async function planWithError(error: Error) {
    const app = await renderEditor(trip, { handlers: { 'POST /route': () => Promise.reject(error) } });
    await pressButton(app.user, 'Plan');
    return app;
  }

  test.each([
    ['a field error', buildHttpError(422, { fieldErrors: { 'waypoints[1]': 'Same place.' } }), 'Same place.'],
    ['a refusal', buildHttpError(422, { message: 'No road nearby.' }), 'No road nearby.'],
    ['a router outage', buildHttpError(503, { message: 'Routing is down.' }), 'Routing is down.'],
  ])('shows the message of %s and keeps the trip', async (_cause, error, expectedMessage) => {
    await planWithError(error);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(getEditedTrip()).toEqual(trip);
  });

  test('names the refused leg', async () => {
    await planWithError(buildHttpError(422, { legIndex: 1 }));

    expect(await screen.findByText('No route from Flagstaff, AZ to Holbrook, AZ')).toBeOnTheScreen();
  });

  test('replaces "Ready to plan"', async () => {
    await planWithError(buildHttpError(422, { message: 'No road nearby.' }));
    await screen.findByText('No road nearby.');

    expect(screen.queryByText('Ready to plan')).not.toBeOnTheScreen();
  });

  test('can be retried after an outage', async () => {
    const { user, api } = await planWithError(buildHttpError(503));

    await pressButton(user, 'Try again');

    expect(api.getRequests('POST /route')).toHaveLength(2);
  });

  test('is cleared by an edit', async () => {
    const { user } = await planWithError(buildHttpError(422, { message: 'No road nearby.' }));
    await screen.findByText('No road nearby.');

    await pressButton(user, 'Remove Flagstaff, AZ');

    expect(screen.queryByText('No road nearby.')).not.toBeOnTheScreen();
  });
});

describe('after a rig change', () => {
  const rig = buildRig({ heightIn: 160 });

  test('the route stays readable under a notice that names the earlier rig', async () => {
    await renderPlannedEditor({ rig });

    expect(screen.getByLabelText('Distance: 222 mi')).toBeOnTheScreen();
    expect(screen.getByText(/^This route was checked for 12′ 6″ high/)).toBeOnTheScreen();
  });

  test('Plan again routes for the new rig', async () => {
    const { user } = await renderPlannedEditor({ rig });

    await pressButton(user, 'Plan again');

    expect(await screen.findByText(/^Routed for 13′ 4″ high/)).toBeOnTheScreen();
  });
});
