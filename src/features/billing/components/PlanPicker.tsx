import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../shared/components/Banner';
import { ErrorCard } from '../../../shared/components/ErrorCard';
import { ShimmerRows } from '../../../shared/components/Shimmer';
import type { BillingPlan, PlanId } from '../../../shared/services/billing';
import { spacing } from '../../../shared/theme';
import { getSavingPercent } from '../utils/planPricing';
import { PlanCard } from './PlanCard';

interface PlanPickerProps {
  plansQuery: UseQueryResult<BillingPlan[]>;
  selectedPlanId: PlanId | undefined;
  onSelect: (planId: PlanId) => void;
}

export function PlanPicker({ plansQuery, selectedPlanId, onSelect }: PlanPickerProps): ReactElement {
  const { t } = useTranslation();
  const { data: plans, error, refetch } = plansQuery;

  if (plans === undefined) {
    return error ? (
      <ErrorCard title={t('billing.plansFailed')} error={error} onRetry={() => void refetch()} />
    ) : (
      <ShimmerRows rowCount={2} />
    );
  }
  if (plans.length === 0) {
    return <Banner tone="neutral" title={t('billing.plansUnavailable')} />;
  }
  return (
    <View role="radiogroup" style={styles.plans}>
      {plans.map((plan) => (
        <PlanCard
          key={plan.id}
          plan={plan}
          savingPercent={getSavingPercent(plan, plans)}
          isSelected={plan.id === selectedPlanId}
          onSelect={() => onSelect(plan.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ plans: { gap: spacing.sm } });
