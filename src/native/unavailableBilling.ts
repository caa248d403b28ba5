import type { Billing, Entitlement } from '../shared/services/billing';

async function getFreeEntitlement(): Promise<Entitlement> {
  return {
    userId: null,
    tier: 'free',
    plan: null,
    trialEndsAt: null,
    expiresAt: null,
    checkedAt: new Date().toISOString(),
  };
}

/** The app has no billing vendor: no plan is on sale, and every user is on the free tier. */
export const unavailableBilling: Billing = {
  getPlans: async () => [],
  purchase: async () => ({ outcome: 'refused' }),
  restore: getFreeEntitlement,
  entitlement: getFreeEntitlement,
};
