import { screen } from '@testing-library/react-native';
import { getRig } from '../../../store/rig/rigStore';
import { buildRig } from '../../../testing/builders';
import { renderApp } from '../../../testing/renderApp';
import { fillFields, getSaveButton, selectUnits } from '../testing/rigForm';

const RIG = buildRig({ heightIn: 151, lengthFt: 37.3, widthIn: 101, weightLb: 26_001, rangeMi: 333 });

function renderRigProfile() {
  return renderApp({ rig: RIG, stack: [{ name: 'RigProfile' }] });
}

test('switching units shows the converted values', async () => {
  const { user } = await renderRigProfile();

  await selectUnits(user, 'metric');

  expect(screen.getByLabelText('Height in meters')).toHaveDisplayValue('3.84');
  expect(screen.getByLabelText('Weight in kilograms')).toHaveDisplayValue('11,794');
});

test('switching units and visiting a field changes no stored measurement', async () => {
  const { user } = await renderRigProfile();

  await selectUnits(user, 'metric');
  await user.type(screen.getByLabelText('Height in meters'), '');
  await user.press(getSaveButton());

  expect(getRig()).toEqual({ ...RIG, units: 'metric' });
});

test('saving an edit returns to Trips with the new rig', async () => {
  const { user } = await renderRigProfile();

  await fillFields(user, { 'Length in feet': '45' });
  await user.press(getSaveButton());

  expect(await screen.findByRole('button', { name: /^Edit rig: .* 45 ft/ })).toBeOnTheScreen();
});

test('closing with an edit asks first, and Keep editing keeps the text', async () => {
  const { user } = await renderRigProfile();
  await fillFields(user, { 'Length in feet': '45' });

  await user.press(screen.getByRole('button', { name: 'Close' }));
  await user.press(screen.getByRole('button', { name: 'Keep editing' }));

  expect(screen.getByLabelText('Length in feet')).toHaveDisplayValue('45');
});

test('discarding an edit keeps the stored rig', async () => {
  const { user } = await renderRigProfile();
  await fillFields(user, { 'Length in feet': '45' });

  await user.press(screen.getByRole('button', { name: 'Close' }));
  await user.press(screen.getByRole('button', { name: 'Discard changes' }));

  expect(await screen.findByRole('heading', { name: 'Trips' })).toBeOnTheScreen();
  expect(getRig()).toEqual(RIG);
});
