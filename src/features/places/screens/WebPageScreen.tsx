import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../../shared/components/AppText';
import { BackButton } from '../../../shared/components/BackButton';
import { EmptyState } from '../../../shared/components/EmptyState';
import type { ScreenProps } from '../../../shared/navigation/types';
import { useServices } from '../../../shared/services';
import { colors, spacing } from '../../../shared/theme';
import { parseWebHost } from '../utils/contactLinks';

export function WebPageScreen({ route }: ScreenProps<'WebPage'>): ReactElement {
  const { url, title } = route.params;
  const { t } = useTranslation();
  const { WebPage } = useServices();
  const insets = useSafeAreaInsets();
  const host = parseWebHost(url);
  const [status, setStatus] = useState<'unsupported' | 'loading' | 'loaded' | 'failed'>(
    host ? 'loading' : 'unsupported',
  );
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <View style={styles.header}>
        <BackButton kind="close" />
        <View style={styles.titles}>
          <AppText role="heading" variant="name" numberOfLines={1}>
            {title}
          </AppText>
          {host !== null && (
            <AppText variant="label" color="textSecondary" numberOfLines={1}>
              {host}
            </AppText>
          )}
        </View>
        {status === 'loading' && <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />}
      </View>
      {status === 'unsupported' && (
        <EmptyState
          icon="link-off"
          title={t('places.webPage.unsupportedTitle')}
          message={t('places.webPage.unsupportedMessage')}
        />
      )}
      {status === 'failed' && (
        <EmptyState
          icon="web-off"
          title={t('places.webPage.failedTitle')}
          message={t('places.webPage.failedMessage')}
          action={{ label: t('common.tryAgain'), onPress: () => setStatus('loading') }}
        />
      )}
      {(status === 'loading' || status === 'loaded') && (
        <WebPage
          url={url}
          // A failed load calls onError and then onLoadEnd.
          onLoadEnd={() => setStatus((previousStatus) => (previousStatus === 'loading' ? 'loaded' : previousStatus))}
          onError={() => setStatus('failed')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1 },
});
