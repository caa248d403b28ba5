import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '../api/connection';
import { getTint, spacing, usePalette } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** Renders nothing while the server is reachable. */
export function OfflineStrip(): ReactElement | null {
  const { t } = useTranslation();
  const palette = usePalette();
  if (!useIsOffline()) {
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
