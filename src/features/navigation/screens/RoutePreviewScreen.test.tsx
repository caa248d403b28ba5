import { screen } from '@testing-library/react-native';
import { getTrip } from '../../../store/trips/tripStore';
import { buildRig } from '../../../testing/builders';
import { LOW_CLEARANCE_ROUTE } from '../testing/plans';
import { pressButton, renderPreview, TRIP_ID } from '../testing/renderTrip';

test('the preview shows the totals, the next stop and the warnings', async () => {
  await renderPreview({ routes: [LOW_CLEARANCE_ROUTE] });

  expect(await screen.findByLabelText('Distance: 9.9 mi')).toBeOnTheScreen();
  expect(screen.getByText('Camp 1')).toBeOnTheScreen();
  expect(screen.getByText(/13 ft/)).toBeOnTheScreen();
});

test('acceptance check 7: Go shows a free user the Paywall, and a purchase starts navigation and speaks the first maneuver', async () => {
  const app = await renderPreview({ isPro: false, trip: { disclaimerAcceptedAt: null } });

  await pressButton(app, 'Go');
  await pressButton(app, 'Start 7-day free trial');
  await pressButton(app, 'I understand');

  expect(await screen.findByRole('heading', { name: '0.5 mi, Turn left, I-40' })).toBeOnTheScreen();
  expect(app.device.spokenTexts).toEqual(['Drive on Beale Street. In half a mile, turn left onto I-40.']);
  expect(getTrip(TRIP_ID)?.status).toBe('active');
});

test('closing the Paywall leaves the trip planned', async () => {
  const app = await renderPreview({ isPro: false });

  await pressButton(app, 'Go');
  await pressButton(app, 'Close');

  expect(await screen.findByRole('button', { name: 'Go' })).toBeOnTheScreen();
  expect(getTrip(TRIP_ID)?.status).toBe('planned');
});

test('a cancelled disclaimer shows again on the next Go', async () => {
  const app = await renderPreview({ trip: { disclaimerAcceptedAt: null } });

  for (const name of ['Go', 'Cancel', 'Go']) {
    await pressButton(app, name);
  }

  expect(screen.getByText('Posted signs come first')).toBeOnTheScreen();
});

test('an accepted disclaimer does not show again for the trip', async () => {
  const app = await renderPreview({ trip: { disclaimerAcceptedAt: null } });

  for (const name of ['Go', 'I understand', 'End', 'Pause trip', /^Resume/, 'Resume']) {
    await pressButton(app, name);
  }

  expect(await screen.findByText('Stop 1 of 3')).toBeOnTheScreen();
});

test('Go plans a stale route again for the current rig', async () => {
  const app = await renderPreview({ rig: buildRig({ heightIn: 160 }) });

  await pressButton(app, 'Go');
  await screen.findByText('Stop 1 of 3');

  expect(app.api.getRequests('POST /route').map(({ body }) => body.rig.heightIn)).toEqual([160]);
});

test('a stale route does not start offline', async () => {
  const app = await renderPreview({ rig: buildRig({ heightIn: 160 }) });
  app.api.setReachable(false);

  await pressButton(app, 'Go');

  expect(await screen.findByText('We couldn’t start this trip')).toBeOnTheScreen();
  expect(getTrip(TRIP_ID)?.status).toBe('planned');
});

test('with location denied, Go is disabled and Settings is offered', async () => {
  const app = await renderPreview({ locationPermission: 'denied' });

  await pressButton(app, 'Open Settings');

  expect(screen.getByRole('button', { name: 'Go' })).toBeDisabled();
  expect(app.services.location.openSettings).toHaveBeenCalled();
});
