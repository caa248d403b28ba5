import { screen } from '@testing-library/react-native';
import { getRig } from '../../../store/rig/rigStore';
import { renderApp, restartApp, type RenderedApp } from '../../../testing/renderApp';
import { fillFields, getSaveButton, selectUnits } from '../testing/rigForm';

const IMPERIAL_FIELDS = {
  'Rig name': ' Big Blue ',
  'Height in feet': '12',
  'Height in inches': '6',
  'Length in feet': '40',
  'Width in feet': '8',
  'Width in inches': '6',
  'Weight in pounds': '26,000',
  'Tank range in miles': '400',
};

async function completeForm(user: RenderedApp['user'], textsByLabel: Record<string, string> = IMPERIAL_FIELDS) {
  await fillFields(user, textsByLabel);
  await user.press(screen.getByRole('checkbox', { name: 'I understand' }));
}

test('acceptance check 1: the first launch shows onboarding, and saving the rig shows the empty Trips', async () => {
  const { user } = await renderApp({ rig: null });
  expect(screen.getByRole('heading', { name: 'Your rig' })).toBeOnTheScreen();

  await completeForm(user);
  await user.press(getSaveButton());

  expect(await screen.findByText('Plan your first trip')).toBeOnTheScreen();
});

test('acceptance check 2: a height of 16 ft shows a field error and keeps Save disabled', async () => {
  const { user } = await renderApp({ rig: null });

  await completeForm(user, { ...IMPERIAL_FIELDS, 'Height in feet': '16', 'Height in inches': '' });

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a height from 6 to 15 ft.');
  expect(getSaveButton()).toBeDisabled();
});

test('a value above the maximum shows its error while the field has focus', async () => {
  const { user } = await renderApp({ rig: null });

  await user.type(screen.getByLabelText('Height in feet'), '16', { skipBlur: true });

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a height from 6 to 15 ft.');
});

test('the first digits of a valid value show no error', async () => {
  const { user } = await renderApp({ rig: null });

  await user.type(screen.getByLabelText('Weight in pounds'), '26,', { skipBlur: true });

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('Save is disabled until the signage disclaimer is accepted', async () => {
  const { user } = await renderApp({ rig: null });

  await fillFields(user, IMPERIAL_FIELDS);

  expect(screen.getByText('Check “I understand” to finish.')).toBeOnTheScreen();
  expect(getSaveButton()).toBeDisabled();
});

test('the hint says how to measure the focused field', async () => {
  const { user } = await renderApp({ rig: null });

  await user.type(screen.getByLabelText('Height in feet'), '12', { skipBlur: true });

  expect(screen.getByText('Enter the height to the top of the roof gear.')).toBeOnTheScreen();
});

test('with Towing on, the form asks for the total length and weight', async () => {
  const { user } = await renderApp({ rig: null });

  await user.press(screen.getByRole('switch', { name: /Towing/ }));

  expect(screen.getByLabelText('Total length in feet')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total weight in pounds')).toBeOnTheScreen();
});

test('the rig survives a restart with the values as typed', async () => {
  const { user } = await renderApp({ rig: null });
  await completeForm(user);
  await user.press(screen.getByRole('switch', { name: /Towing/ }));
  await user.press(getSaveButton());

  await restartApp();

  expect(getRig()).toMatchObject({
    name: 'Big Blue',
    heightIn: 150,
    lengthFt: 40,
    widthIn: 102,
    weightLb: 26_000,
    rangeMi: 400,
    isTowing: true,
  });
});

test('metric values with decimal commas are saved as people mean them', async () => {
  const { user } = await renderApp({ rig: null });
  await selectUnits(user, 'metric');

  await completeForm(user, {
    'Rig name': 'Hymer',
    'Height in meters': '3,81',
    'Length in meters': '12,5',
    'Width in meters': '2,54',
    'Weight in kilograms': '12.000',
    'Tank range in kilometers': '600',
  });
  await user.press(getSaveButton());

  expect(await screen.findByText('3.81 m · 12.5 m · 12,000 kg')).toBeOnTheScreen();
});

test('invisible characters in pasted text are removed', async () => {
  const { user } = await renderApp({ rig: null });

  await fillFields(user, { 'Weight in pounds': '\u202a26000\u202c' });

  expect(screen.getByLabelText('Weight in pounds')).toHaveDisplayValue('26,000');
});
