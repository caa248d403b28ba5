import { Platform } from 'react-native';
import { t } from '../../../i18n';
import type { BillingPlan, PlanId } from '../../../shared/services/billing';

const MONTHS_PER_PERIOD: Record<PlanId, number> = { monthly: 1, annual: 12 };

export function formatPrice(price: number, currencyCode: string): string {
  return new Intl.NumberFormat(undefined, { style: 'currency', currency: currencyCode }).format(price);
}

export function formatPricePerPeriod({ id, price, currencyCode }: BillingPlan): string {
  return t(`billing.plans.${id}.pricePerPeriod`, { price: formatPrice(price, currencyCode) });
}

export function getMonthlyPrice(plan: BillingPlan): number {
  return plan.price / MONTHS_PER_PERIOD[plan.id];
}

/** The saving against the most expensive plan, rounded down so that it is never overstated. */
export function getSavingPercent(plan: BillingPlan, plans: BillingPlan[]): number {
  const maxMonthlyPrice = Math.max(...plans.map(getMonthlyPrice));
  return Math.floor((1 - getMonthlyPrice(plan) / maxMonthlyPrice) * 100);
}

export function sortByLongestPeriod(plans: BillingPlan[]): BillingPlan[] {
  return [...plans].sort((first, second) => MONTHS_PER_PERIOD[second.id] - MONTHS_PER_PERIOD[first.id]);
}

/** The trial, price, period, renewal and cancellation terms that both app stores require. */
export function describePlanTerms(plan: BillingPlan): string {
  const values = {
    pricePerPeriod: formatPricePerPeriod(plan),
    renewal: t(Platform.OS === 'android' ? 'billing.renewal.android' : 'billing.renewal.ios'),
  };
  return plan.trialDays > 0
    ? t('billing.termsWithTrial', { ...values, days: plan.trialDays })
    : t('billing.termsWithoutTrial', values);
}
