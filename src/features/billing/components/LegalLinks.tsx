import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { httpClient } from '../../../shared/api/httpClient';
import { AppPressable } from '../../../shared/components/AppPressable';
import { AppText } from '../../../shared/components/AppText';
import { sizes, spacing } from '../../../shared/theme';

const LEGAL_PAGES = ['terms', 'privacy'] as const;

export function LegalLinks(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      {LEGAL_PAGES.map((page) => {
        const title = t(`billing.${page}`);
        return (
          <AppPressable
            key={page}
            role="link"
            onPress={() => navigation.navigate('WebPage', { url: httpClient.getUri({ url: `/${page}` }), title })}
            style={styles.link}
          >
            <AppText variant="labelStrong" color="accent" align="center">
              {title}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.lg },
  link: { minHeight: sizes.target, flexShrink: 1, justifyContent: 'center' },
});
