import AsyncStorage from '@react-native-async-storage/async-storage';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { create } from 'zustand';
import { useConnectionStore } from '../../src/shared/api/connection';
import type { Billing, Entitlement, PurchaseResult } from '../../src/shared/services/billing';

const STORAGE_KEY = 'sandbox-subscription';
const TRIAL_DAYS = 7;

type Subscription = Pick<Entitlement, 'plan' | 'trialEndsAt' | 'expiresAt'>;

const NO_SUBSCRIPTION: Subscription = { plan: null, trialEndsAt: null, expiresAt: null };

export const usePurchaseOutcome = create<PurchaseResult['outcome']>(() => 'purchased');

async function readSubscription(): Promise<Subscription> {
  if (!useConnectionStore.getState().isDeviceConnected) {
    throw new Error('The sandbox app store is unreachable: isDeviceConnected=false');
  }
  const json = await AsyncStorage.getItem(STORAGE_KEY);
  return json === null ? NO_SUBSCRIPTION : (JSON.parse(json) as Subscription);
}

function writeSubscription(subscription: Subscription): Promise<void> {
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(subscription));
}

async function readEntitlement(): Promise<Entitlement> {
  const subscription = await readSubscription();
  const isActive = subscription.expiresAt !== null && Date.parse(subscription.expiresAt) > Date.now();
  return { ...subscription, userId: null, tier: isActive ? 'pro' : 'free', checkedAt: new Date().toISOString() };
}

/** As in the app stores, only a first subscription has a trial. */
async function readTrialDays(): Promise<number> {
  const { expiresAt } = await readSubscription();
  return expiresAt === null ? TRIAL_DAYS : 0;
}

export function expireSubscription(): Promise<void> {
  return writeSubscription({ ...NO_SUBSCRIPTION, expiresAt: new Date().toISOString() });
}

/** A sandbox app store. It charges nothing and keeps its subscription on the device. */
export const fakeBilling: Billing = {
  getPlans: async () => {
    const trialDays = await readTrialDays();
    return [
      { id: 'monthly', price: 5.99, currencyCode: 'USD', trialDays },
      { id: 'annual', price: 39.99, currencyCode: 'USD', trialDays },
    ];
  },
  purchase: async (plan) => {
    const trialDays = await readTrialDays();
    const outcome = usePurchaseOutcome.getState();
    if (outcome !== 'purchased') {
      return { outcome };
    }
    const firstBillingDate = addDays(Date.now(), trialDays);
    await writeSubscription({
      plan,
      trialEndsAt: trialDays > 0 ? firstBillingDate.toISOString() : null,
      expiresAt: addMonths(firstBillingDate, plan === 'annual' ? 12 : 1).toISOString(),
    });
    return { outcome, entitlement: await readEntitlement() };
  },
  restore: readEntitlement,
  entitlement: readEntitlement,
};
