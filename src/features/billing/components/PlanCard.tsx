import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../../shared/components/AppPressable';
import { AppText } from '../../../shared/components/AppText';
import { cardStyles } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import type { BillingPlan } from '../../../shared/services/billing';
import { colors, spacing } from '../../../shared/theme';
import { formatPrice, formatPricePerPeriod, getMonthlyPrice } from '../utils/planPricing';

interface PlanCardProps {
  plan: BillingPlan;
  savingPercent: number;
  isSelected: boolean;
  onSelect: () => void;
}

export function PlanCard({ plan, savingPercent, isSelected, onSelect }: PlanCardProps): ReactElement {
  const { t } = useTranslation();
  const name = t(`billing.plans.${plan.id}.name`);
  const monthlyPrice = formatPrice(getMonthlyPrice(plan), plan.currencyCode);
  return (
    <AppPressable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${name}, ${formatPricePerPeriod(plan)}`}
      onPress={onSelect}
      style={[cardStyles.card, styles.card, isSelected && styles.selected]}
    >
      <Icon name={isSelected ? 'check-circle' : 'circle-outline'} color={isSelected ? 'accent' : 'outline'} />
      <View style={styles.text}>
        <View style={styles.firstLine}>
          <AppText variant="name">{name}</AppText>
          {savingPercent > 0 && (
            <AppText variant="labelStrong" color="pro">
              {t('billing.saving', { percent: savingPercent })}
            </AppText>
          )}
          <AppText variant="name" style={styles.price}>
            {formatPrice(plan.price, plan.currencyCode)}
          </AppText>
        </View>
        <AppText variant="label" color="textSecondary">
          {t(`billing.plans.${plan.id}.description`, { monthlyPrice })}
        </AppText>
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: 10,
    borderColor: colors.outline,
    borderWidth: 1.5,
  },
  selected: { backgroundColor: colors.surfaceRaised, borderColor: colors.accent },
  text: { flex: 1 },
  firstLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  price: { marginLeft: 'auto' },
});
