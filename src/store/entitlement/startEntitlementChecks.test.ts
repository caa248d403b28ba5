import { focusManager } from '@tanstack/react-query';
import { act, cleanup, renderHook } from '@testing-library/react-native';
import { useConnectionStore } from '../../shared/api/connection';
import type { Billing, Entitlement } from '../../shared/services/billing';
import { resetMemory, resetState } from '../../testing/resetState';
import { hydratePersistedStores } from '../persistedStore';
import { getIsPro, saveEntitlement, useIsPro } from './entitlementStore';
import { startEntitlementChecks } from './startEntitlementChecks';
import { buildFreeEntitlement, buildProEntitlement, createBillingStub } from './testing/billingStub';

const HOUR_MS = 3_600_000;

let stopChecks: () => void;

const advanceHours = (hours: number) => act(async () => jest.advanceTimersByTime(hours * HOUR_MS));

async function startChecks(billing: Billing) {
  stopChecks = startEntitlementChecks(billing);
  await advanceHours(0);
}

async function startAsProThenDisconnect() {
  const billing = createBillingStub({ isPro: true });
  await startChecks(billing);
  billing.entitlement.mockRejectedValue(new Error('Unreachable'));
  useConnectionStore.setState({ isDeviceConnected: false });
  return billing;
}

beforeEach(() => jest.useFakeTimers());

afterEach(async () => {
  cleanup();
  stopChecks();
  jest.useRealTimers();
  await resetState();
});

test('a mounted screen loses Pro after 72 hours offline', async () => {
  await startAsProThenDisconnect();
  const { result } = renderHook(useIsPro);

  await advanceHours(71);
  expect(result.current).toBe(true);

  await advanceHours(2);
  expect(result.current).toBe(false);
});

test('Pro survives a restart without a connection', async () => {
  await startAsProThenDisconnect();

  await resetMemory();
  await hydratePersistedStores();

  expect(getIsPro()).toBe(true);
});

test('setting the clock back and restarting does not restore lapsed access', async () => {
  await startAsProThenDisconnect();
  await advanceHours(73);

  jest.setSystemTime(Date.now() - 72 * HOUR_MS);
  await resetMemory();
  await hydratePersistedStores();

  expect(getIsPro()).toBe(false);
});

test('reconnecting restores lapsed access', async () => {
  const billing = await startAsProThenDisconnect();
  await advanceHours(73);
  billing.entitlement.mockResolvedValue(buildProEntitlement());

  await act(async () => useConnectionStore.setState({ isDeviceConnected: true }));

  expect(getIsPro()).toBe(true);
});

test('returning to the foreground detects an ended subscription', async () => {
  const billing = createBillingStub({ isPro: true });
  await startChecks(billing);
  billing.entitlement.mockResolvedValue(buildFreeEntitlement());

  await act(async () => focusManager.onFocus());

  expect(getIsPro()).toBe(false);
});

test('a renewal is detected within a minute of the saved expiry', async () => {
  const billing = createBillingStub({ isPro: true });
  const expiresAt = new Date(Date.now() + 1000).toISOString();
  billing.entitlement.mockResolvedValueOnce(buildProEntitlement({ expiresAt }));
  await startChecks(billing);

  await act(async () => jest.advanceTimersByTime(60_000));

  expect(getIsPro()).toBe(true);
});

test('a slow check does not overwrite a later purchase', async () => {
  const billing = createBillingStub();
  let resolveCheck: (entitlement: Entitlement) => void;
  billing.entitlement.mockReturnValue(new Promise((resolve) => (resolveCheck = resolve)));
  await startChecks(billing);

  saveEntitlement(buildProEntitlement());
  await act(async () => resolveCheck(buildFreeEntitlement()));

  expect(getIsPro()).toBe(true);
});
