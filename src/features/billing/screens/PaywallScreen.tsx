import { useFocusEffect } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useConnectionStore } from '../../../shared/api/connection';
import { AppText } from '../../../shared/components/AppText';
import { BackButton } from '../../../shared/components/BackButton';
import { Banner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import { ErrorCard } from '../../../shared/components/ErrorCard';
import { Pill } from '../../../shared/components/Pill';
import { MapToolbar, useMapToolbarBottom } from '../../../shared/map/MapToolbar';
import type { ScreenProps } from '../../../shared/navigation/types';
import { useServices } from '../../../shared/services';
import type { PlanId } from '../../../shared/services/billing';
import { colors, spacing } from '../../../shared/theme';
import { useIsPro } from '../../../store/entitlement/entitlementStore';
import { LegalLinks } from '../components/LegalLinks';
import { PaywallHero } from '../components/PaywallHero';
import { PlanPicker } from '../components/PlanPicker';
import { ProBenefits } from '../components/ProBenefits';
import { describePlanTerms } from '../utils/planPricing';
import { loadPlans, purchasePlan, restorePurchases } from '../utils/purchases';

/** The safe area's height in points, divided by the font scale. Below it the hero would push the terms out of view. */
const MIN_HEIGHT_FOR_HERO = 750;

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>): ReactElement {
  const { t } = useTranslation();
  const { billing } = useServices();
  const insets = useSafeAreaInsets();
  const contentTop = useMapToolbarBottom() + spacing.xs;
  const { height, fontScale } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const isDeviceConnected = useConnectionStore((state) => state.isDeviceConnected);
  const isPro = useIsPro();

  const plansQuery = useQuery({ queryKey: ['billingPlans'], queryFn: () => loadPlans(billing), gcTime: 0 });
  const [selectedPlanId, setSelectedPlanId] = useState<PlanId>();
  const plan = plansQuery.data?.find(({ id }) => id === selectedPlanId) ?? plansQuery.data?.[0];
  const transaction = useMutation({
    mutationFn: (request: PlanId | 'restore') =>
      request === 'restore' ? restorePurchases(billing) : purchasePlan(billing, request),
  });
  const isRestore = transaction.variables === 'restore';
  const hasNotice = transaction.isError || !isDeviceConnected;
  const hasHero = !hasNotice && (height - insets.top - insets.bottom) / fontScale >= MIN_HEIGHT_FOR_HERO;

  useFocusEffect(
    useCallback(() => {
      if (isPro) {
        navigation.goBack();
      }
    }, [isPro, navigation]),
  );

  return (
    <View style={styles.screen}>
      <ScrollView
        ref={scrollRef}
        onContentSizeChange={() => transaction.isError && scrollRef.current?.scrollToEnd()}
        // Only the hero's map extends behind the toolbar.
        style={!hasHero && { marginTop: contentTop }}
        contentContainerStyle={[
          styles.content,
          hasHero && { paddingTop: contentTop },
          { paddingBottom: insets.bottom },
        ]}
      >
        {hasHero && <PaywallHero />}
        <ProBenefits />
        <PlanPicker plansQuery={plansQuery} selectedPlanId={plan?.id} onSelect={setSelectedPlanId} />
        {transaction.isError && (
          <ErrorCard
            title={t(isRestore ? 'billing.restoreFailed' : 'billing.purchaseFailed')}
            error={transaction.error}
          />
        )}
        {plan && !isDeviceConnected && !transaction.isError && (
          <Banner tone="warning" icon="cloud-off-outline" title={t('billing.offline')} />
        )}
        {plan && (
          <Button
            label={plan.trialDays > 0 ? t('billing.startTrial', { days: plan.trialDays }) : t('billing.subscribe')}
            isBusy={transaction.isPending}
            isDisabled={!isDeviceConnected}
            onPress={() => transaction.mutate(plan.id)}
          />
        )}
        <View>
          <AppText variant="label" color="textSecondary" align="center">
            {plan && `${describePlanTerms(plan)} `}
            {t('billing.freeTier')}
          </AppText>
          <LegalLinks />
        </View>
      </ScrollView>
      <MapToolbar style={styles.toolbar}>
        <BackButton kind="close" fill="overlay" />
        <Pill
          label={t(transaction.isPending && isRestore ? 'billing.restoring' : 'billing.restore')}
          onPress={() => !transaction.isPending && transaction.mutate('restore')}
        />
      </MapToolbar>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: 'flex-end', gap: 12, paddingHorizontal: spacing.md },
  toolbar: { justifyContent: 'space-between' },
});
