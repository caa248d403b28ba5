import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Coordinate } from '../../../shared/api/types';
import { IconButton } from '../../../shared/components/IconButton';
import { Pill } from '../../../shared/components/Pill';
import { spacing } from '../../../shared/theme';
import type { SearchControls } from '../hooks/useExploreSearch';

interface MapActionsProps {
  controls: SearchControls;
  pannedCenter: Coordinate | null;
  mapPadding: { top: number; bottom: number };
}

export function MapActions({ controls, pannedCenter, mapPadding }: MapActionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[styles.container, mapPadding]}>
      {pannedCenter && (
        <Pill
          icon="refresh"
          color="accent"
          label={t('explore.searchThisArea')}
          onPress={() => controls.updateSearch({ area: { center: pannedCenter, source: 'map' } })}
        />
      )}
      <View style={styles.nearMe}>
        <IconButton
          icon="crosshairs-gps"
          fill="overlay"
          color={controls.search.area?.source === 'user' ? 'accent' : 'text'}
          accessibilityLabel={t('explore.location.nearMe')}
          onPress={controls.searchNearUser}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    paddingTop: spacing.sm,
    pointerEvents: 'box-none',
  },
  nearMe: { position: 'absolute', right: spacing.md, bottom: spacing.lg },
});
