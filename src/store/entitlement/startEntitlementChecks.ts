import { focusManager } from '@tanstack/react-query';
import { useConnectionStore } from '../../shared/api/connection';
import type { Billing } from '../../shared/services/billing';
import type { Unsubscribe } from '../../shared/services/device';
import { getEntitlement, getIsPro, recordClock, saveEntitlement } from './entitlementStore';

const CLOCK_INTERVAL_MS = 60 * 1000;
const CHECK_INTERVAL_MS = 15 * 60 * 1000;

async function checkEntitlement(billing: Billing): Promise<void> {
  recordClock();
  const entitlementAtStart = getEntitlement();
  // While the app store is unreachable, the saved entitlement applies.
  const entitlement = await billing.entitlement().catch(() => null);
  // A purchase that completed during the request is more recent than this response.
  if (entitlement !== null && getEntitlement() === entitlementAtStart) {
    saveEntitlement(entitlement);
  }
}

/** Checks the entitlement at start, on foreground, on reconnection, on expiry and at an interval. */
export function startEntitlementChecks(billing: Billing): Unsubscribe {
  const runCheck = (): void => void checkEntitlement(billing);
  const checkIfLapsed = (): void => {
    recordClock();
    // The saved expiry of a subscription that has renewed is in the past until the next check.
    if (getEntitlement()?.tier === 'pro' && !getIsPro()) {
      runCheck();
    }
  };
  const timers = [setInterval(checkIfLapsed, CLOCK_INTERVAL_MS), setInterval(runCheck, CHECK_INTERVAL_MS)];
  const unsubscribeFocus = focusManager.subscribe((isFocused) => (isFocused ? runCheck() : recordClock()));
  const unsubscribeConnection = useConnectionStore.subscribe((state, previousState) => {
    if (state.isDeviceConnected && !previousState.isDeviceConnected) {
      runCheck();
    }
  });
  runCheck();
  return () => {
    timers.forEach((timer) => clearInterval(timer));
    unsubscribeFocus();
    unsubscribeConnection();
  };
}
