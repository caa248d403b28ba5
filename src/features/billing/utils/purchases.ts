import { t } from '../../../i18n';
import { UserFacingError } from '../../../shared/api/ApiError';
import type { Billing, BillingPlan, PlanId } from '../../../shared/services/billing';
import { showToast } from '../../../shared/toast';
import { getIsPro, saveEntitlement } from '../../../store/entitlement/entitlementStore';
import { sortByLongestPeriod } from './planPricing';

function throwUnreachableError(cause: unknown): never {
  throw new UserFacingError(t('billing.offlineError'), { cause });
}

export async function loadPlans(billing: Billing): Promise<BillingPlan[]> {
  return sortByLongestPeriod(await billing.getPlans().catch(throwUnreachableError));
}

/** Resolves when the user is Pro or has cancelled. Otherwise rejects with a `UserFacingError`. */
export async function purchasePlan(billing: Billing, planId: PlanId): Promise<void> {
  const result = await billing.purchase(planId).catch(throwUnreachableError);
  if (result.outcome === 'cancelled') {
    return;
  }
  if (result.outcome === 'refused') {
    throw new UserFacingError(t('billing.purchaseRefused'));
  }
  saveEntitlement(result.entitlement);
  if (!getIsPro()) {
    throw new UserFacingError(t('billing.purchaseInactive'));
  }
  showToast({ message: t('billing.purchased') });
}

/** Resolves when the user is Pro. Otherwise rejects with a `UserFacingError`. */
export async function restorePurchases(billing: Billing): Promise<void> {
  saveEntitlement(await billing.restore().catch(throwUnreachableError));
  if (!getIsPro()) {
    throw new UserFacingError(t('billing.restoreEmpty'));
  }
  showToast({ message: t('billing.restored') });
}
