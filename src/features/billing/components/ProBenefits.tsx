import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { spacing } from '../../../shared/theme';

const BENEFITS = [
  { key: 'voice', icon: 'volume-high' },
  { key: 'dashboard', icon: 'monitor-dashboard' },
  { key: 'noAds', icon: 'eye-off-outline' },
] as const;

export function ProBenefits(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <View style={styles.productName}>
        <Icon name="crown" color="pro" />
        <AppText variant="name" color="pro">
          {t('billing.productName')}
        </AppText>
      </View>
      <AppText role="heading" variant="largeTitle" align="center" style={styles.headline}>
        {t('billing.headline')}
      </AppText>
      {BENEFITS.map(({ key, icon }) => (
        <View key={key} style={styles.benefit}>
          <Icon name={icon} color="accent" />
          <AppText style={styles.benefitText}>{t(`billing.benefits.${key}`)}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  productName: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  headline: { maxWidth: 264, alignSelf: 'center', marginBottom: spacing.xs },
  benefit: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 2,
  },
  benefitText: { flex: 1 },
});
