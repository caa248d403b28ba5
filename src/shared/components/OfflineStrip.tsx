import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OfflineError } from '../api/ApiError';
import { useIsOffline } from '../api/connection';
import { getTint, spacing, usePalette } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** Shows while the server is unreachable, or while `error`, from the screen's last request, is an `OfflineError`. */
export function OfflineStrip({ error }: { error?: Error | null }): ReactElement | null {
  const { t } = useTranslation();
  const palette = usePalette();
  const isOffline = useIsOffline() || error instanceof OfflineError;
  if (!isOffline) {
    return null;
  }
  return (
    <View role="alert" style={[styles.strip, { backgroundColor: getTint('warning', palette) }]}>
      <Icon name="cloud-off-outline" size={18} color="warning" />
      <AppText variant="labelStrong" color="warning" style={styles.label}>
        {t('common.offline')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
  },
  label: { flexShrink: 1 },
});
