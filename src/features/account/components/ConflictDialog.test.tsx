import { act, screen } from '@testing-library/react-native';
import { useGuidedTripStore } from '../../../store/guidance/guidedTrip';
import { getRig, saveRig } from '../../../store/rig/rigStore';
import { deleteTrip, getTrip } from '../../../store/trips/tripStore';
import {
  EMAIL,
  listServerTitles,
  renameTrip,
  renderSignedIn,
  runSync,
  TRIP,
  writeFromOtherPhone,
} from '../../../testing/accountSteps';
import { buildRig } from '../../../testing/builders';
import { fakeAccountServer } from '../../../testing/fakeAccountServer';
import { restartApp } from '../../../testing/renderApp';

const OLDER_RIG = buildRig({ id: 'older-rig', disclaimerAcceptedAt: '2026-06-01T00:00:00.000Z' });

afterEach(() => act(async () => useGuidedTripStore.setState({ tripId: null })));

async function editOnBothPhones(localTitle = 'Local edit') {
  writeFromOtherPhone('trips', TRIP.id, { ...TRIP, title: 'Remote edit' });
  await renameTrip(localTitle);
  await runSync();
}

async function editRigOnBothPhones() {
  writeFromOtherPhone('rigs', 'rig-1', buildRig({ heightIn: 144 }));
  await act(async () => saveRig(buildRig({ heightIn: 162 })));
  await runSync();
}

async function changeHeightOnOtherPhone(heightIn: number) {
  writeFromOtherPhone('rigs', 'rig-1', buildRig({ heightIn }));
  await runSync();
}

test('edits on two phones keep both versions', async () => {
  await renderSignedIn();

  await editOnBothPhones();

  expect(listServerTitles()).toEqual(['Local edit (copy)', 'Remote edit']);
});

test('the notice of a conflict survives a restart', async () => {
  await renderSignedIn();
  await editOnBothPhones();

  await restartApp();

  expect(screen.getByText(/Your changes are saved as “Local edit \(copy\)”/)).toBeOnTheScreen();
});

test('the title of a copy stays within the name limit', async () => {
  await renderSignedIn();

  await editOnBothPhones('A'.repeat(200));

  expect(listServerTitles()[0]).toBe(`${'A'.repeat(193)} (copy)`);
});

test('a local edit wins over a remote deletion', async () => {
  await renderSignedIn();
  writeFromOtherPhone('trips', TRIP.id, null);
  await renameTrip('Local edit');

  await runSync();

  expect(listServerTitles()).toEqual(['Local edit']);
  expect(screen.getByText('We kept a deleted trip')).toBeOnTheScreen();
});

test('a remote edit wins over a local deletion', async () => {
  await renderSignedIn();
  writeFromOtherPhone('trips', TRIP.id, { ...TRIP, title: 'Remote edit' });
  await act(async () => deleteTrip(TRIP.id));

  await runSync();

  expect(getTrip(TRIP.id)?.title).toBe('Remote edit');
  expect(screen.getByText('We kept a deleted trip')).toBeOnTheScreen();
});

test('a conflict on the guided trip waits until guidance ends', async () => {
  await renderSignedIn();
  act(() => useGuidedTripStore.setState({ tripId: TRIP.id }));
  await editOnBothPhones();
  expect(getTrip(TRIP.id)?.title).toBe('Local edit');

  await act(async () => useGuidedTripStore.setState({ tripId: null }));

  expect(await screen.findByText('We kept both versions')).toBeOnTheScreen();
});

test('a rig conflict does not change the rig during guidance', async () => {
  await renderSignedIn();
  act(() => useGuidedTripStore.setState({ tripId: TRIP.id }));

  await editRigOnBothPhones();

  expect(getRig()?.heightIn).toBe(162);
});

test('a rig conflict has no default choice', async () => {
  await renderSignedIn();

  await editRigOnBothPhones();

  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  expect(screen.getByRole('button', { name: 'Use this rig' })).toBeDisabled();
});

test.each([
  [/On this phone/, 162],
  [/In your account/, 144],
])('choosing %s in a rig conflict gives the account that height', async (name, heightIn) => {
  const { user } = await renderSignedIn();
  await editRigOnBothPhones();

  await user.press(screen.getByRole('radio', { name }));
  await user.press(screen.getByRole('button', { name: 'Use this rig' }));
  await runSync();

  expect(getRig()?.heightIn).toBe(heightIn);
  expect(fakeAccountServer.getAccount(EMAIL).rigs.listChanges().records).toMatchObject([{ heightIn }]);
});

test('a guest whose rig differs from the rig of the account is asked', async () => {
  writeFromOtherPhone('rigs', OLDER_RIG.id, { ...OLDER_RIG, heightIn: 144 });

  await renderSignedIn();

  expect(screen.getByText('Which rig is right?')).toBeOnTheScreen();
});

test('a guest with the same measurements adopts the rig of the account unasked', async () => {
  writeFromOtherPhone('rigs', OLDER_RIG.id, OLDER_RIG);

  await renderSignedIn();

  expect(getRig()).toEqual(OLDER_RIG);
  expect(screen.queryByText('Which rig is right?')).toBeNull();
});

test('a rig change from another phone is shown with its values, also after a restart', async () => {
  await renderSignedIn();
  await changeHeightOnOtherPhone(144);

  await restartApp();

  expect(screen.getByText('Your rig was changed')).toBeOnTheScreen();
  expect(screen.getByText(/^12′(\s0″)? high/)).toBeOnTheScreen();
});

test('several rig changes are acknowledged at once', async () => {
  const { user } = await renderSignedIn();
  await changeHeightOnOtherPhone(144);
  await changeHeightOnOtherPhone(146);

  await user.press(screen.getByRole('button', { name: 'Got it' }));

  expect(screen.queryByText('Your rig was changed')).toBeNull();
});
