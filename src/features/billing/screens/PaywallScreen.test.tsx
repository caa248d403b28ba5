import { act, screen } from '@testing-library/react-native';
import { getIsPro } from '../../../store/entitlement/entitlementStore';
import { buildProEntitlement, createBillingStub } from '../../../store/entitlement/testing/billingStub';
import { renderApp } from '../../../testing/renderApp';

const renderPaywall = (billing = createBillingStub()) =>
  renderApp({ stack: [{ name: 'Paywall' }], services: { billing } });
const findTrialButton = () => screen.findByRole('button', { name: 'Start 7-day free trial' });
const queryHeadline = () => screen.queryByText('Keep your eyes on the road');

test('the annual plan is selected, with its saving, trial and renewal terms', async () => {
  await renderPaywall();

  expect(await screen.findByRole('radio', { name: 'Annual, $39.99 a year' })).toBeChecked();
  expect(screen.getByText('Save 44%')).toBeOnTheScreen();
  expect(
    screen.getByText(/^Free for 7 days, then \$39\.99 a year\. Renews automatically until you cancel.*stays free/),
  ).toBeOnTheScreen();
});

test('a purchase of the selected plan grants Pro and closes the paywall', async () => {
  const { user, services } = await renderPaywall();

  await user.press(await screen.findByRole('radio', { name: 'Monthly, $5.99 a month' }));
  await user.press(await findTrialButton());

  expect(await screen.findByText('Welcome to Pullthru Pro')).toBeOnTheScreen();
  expect(services.billing.purchase).toHaveBeenCalledWith('monthly');
  expect(getIsPro()).toBe(true);
  expect(queryHeadline()).toBeNull();
});

test('no trial is promised to a user who is not eligible', async () => {
  const billing = createBillingStub();
  billing.getPlans.mockResolvedValue([{ id: 'monthly', price: 5.99, currencyCode: 'USD', trialDays: 0 }]);
  await renderPaywall(billing);

  expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeEnabled();
  expect(screen.queryByText(/trial|Free for/)).toBeNull();
});

test('a refused purchase shows the cause and leaves the user free', async () => {
  const billing = createBillingStub();
  billing.purchase.mockResolvedValue({ outcome: 'refused' });
  const { user } = await renderPaywall(billing);

  await user.press(await findTrialButton());

  expect(await screen.findByText(/The app store declined it/)).toBeOnTheScreen();
  expect(getIsPro()).toBe(false);
});

test('a cancelled purchase shows no error and leaves the user free', async () => {
  const billing = createBillingStub();
  billing.purchase.mockResolvedValue({ outcome: 'cancelled' });
  const { user } = await renderPaywall(billing);

  await user.press(await findTrialButton());

  expect(await screen.findByRole('button', { name: /free trial/, busy: false })).toBeEnabled();
  expect(screen.queryByText('The purchase didn’t go through')).toBeNull();
  expect(getIsPro()).toBe(false);
});

test('Restore grants an existing subscription', async () => {
  const billing = createBillingStub();
  billing.restore.mockResolvedValue(buildProEntitlement());
  const { user } = await renderPaywall(billing);

  await user.press(screen.getByRole('button', { name: 'Restore' }));

  expect(await screen.findByText('Pullthru Pro is restored')).toBeOnTheScreen();
  expect(queryHeadline()).toBeNull();
});

test('Restore reports that there is nothing to restore', async () => {
  const { user } = await renderPaywall();

  await user.press(screen.getByRole('button', { name: 'Restore' }));

  expect(await screen.findByText(/no active Pullthru Pro subscription/)).toBeOnTheScreen();
});

test('without plans the paywall says that they are unavailable', async () => {
  const billing = createBillingStub();
  billing.getPlans.mockResolvedValue([]);
  await renderPaywall(billing);

  expect(await screen.findByText('Plans aren’t available right now')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /trial|Subscribe/ })).toBeNull();
});

test('plans load on retry after the app store was unreachable', async () => {
  const billing = createBillingStub();
  billing.getPlans.mockRejectedValueOnce(new Error('Unreachable'));
  const { user } = await renderPaywall(billing);

  await user.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await findTrialButton()).toBeEnabled();
});

test('losing the connection disables the purchase and gives the reason', async () => {
  const { device } = await renderPaywall();
  await findTrialButton();

  act(() => device.emitConnection(false));

  expect(await findTrialButton()).toBeDisabled();
  expect(screen.getByText('You’re offline. Connect to subscribe.')).toBeOnTheScreen();
});

test.each([
  ['Terms of Use', '/terms'],
  ['Privacy Policy', '/privacy'],
])('%s opens %s on the server', async (name, path) => {
  const { user, services } = await renderPaywall();

  await user.press(screen.getByRole('link', { name }));

  expect(await screen.findByText(`Page at ${services.apiUrl}${path}`)).toBeOnTheScreen();
});
