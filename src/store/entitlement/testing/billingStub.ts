import { addDays } from 'date-fns/addDays';
import type { Billing, Entitlement } from '../../../shared/services/billing';

export function buildFreeEntitlement(overrides: Partial<Entitlement> = {}): Entitlement {
  const checkedAt = new Date().toISOString();
  return { userId: null, tier: 'free', plan: null, trialEndsAt: null, expiresAt: null, checkedAt, ...overrides };
}

export function buildProEntitlement(overrides: Partial<Entitlement> = {}): Entitlement {
  const expiresAt = addDays(Date.now(), 30).toISOString();
  return buildFreeEntitlement({ tier: 'pro', plan: 'monthly', expiresAt, ...overrides });
}

/** An app store with both plans on sale, in which every purchase succeeds. */
export function createBillingStub({ isPro = false } = {}): jest.Mocked<Billing> {
  let isSubscribed = isPro;
  const getEntitlement = async () => (isSubscribed ? buildProEntitlement() : buildFreeEntitlement());
  return {
    getPlans: jest.fn(async () => [
      { id: 'monthly', price: 5.99, currencyCode: 'USD', trialDays: 7 },
      { id: 'annual', price: 39.99, currencyCode: 'USD', trialDays: 7 },
    ]),
    purchase: jest.fn(async (plan) => {
      isSubscribed = true;
      return { outcome: 'purchased', entitlement: buildProEntitlement({ plan }) };
    }),
    restore: jest.fn(getEntitlement),
    entitlement: jest.fn(getEntitlement),
  };
}
