import type { ComponentType } from 'react';

export type PlanId = 'monthly' | 'annual';

export interface BillingPlan {
  id: PlanId;
  /** The amount billed per period, in major units of `currencyCode`. */
  price: number;
  currencyCode: string;
  /** Zero when the user is not eligible for a trial. */
  trialDays: number;
}

export interface Entitlement {
  userId: string | null;
  tier: 'free' | 'pro';
  plan: PlanId | null;
  trialEndsAt: string | null;
  expiresAt: string | null;
  checkedAt: string;
}

export type PurchaseResult =
  { outcome: 'purchased'; entitlement: Entitlement } | { outcome: 'cancelled' } | { outcome: 'refused' };

/** Each method rejects when the store is unreachable. */
export interface Billing {
  /** Empty when no plan is on sale. */
  getPlans(): Promise<BillingPlan[]>;
  purchase(plan: PlanId): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  entitlement(): Promise<Entitlement>;
}

export interface AdSlotProps {
  placement: 'trips' | 'explore';
}

export type AdSlot = ComponentType<AdSlotProps>;
