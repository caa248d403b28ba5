import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Pill } from '../../../shared/components/Pill';
import { formatDistance } from '../../../shared/format/travel';
import { useIsLargeText } from '../../../shared/hooks/useFontScale';
import { useMapToolbarBottom } from '../../../shared/map/MapToolbar';
import { sizes, spacing } from '../../../shared/theme';
import { useUnits } from '../../../store/rig/rigStore';
import type { SearchControls } from '../hooks/useExploreSearch';

interface FilterChipsProps {
  controls: SearchControls;
  onDistancePress: () => void;
}

/** The distance from the top of the screen to the bottom of the chips. */
export function useFilterChipsBottom(): number {
  return useMapToolbarBottom() + spacing.sm + sizes.target;
}

export function FilterChips({ controls: { search, updateSearch }, onDistancePress }: FilterChipsProps): ReactElement {
  const { t } = useTranslation();
  const top = useFilterChipsBottom() - sizes.target;
  const distance = formatDistance(search.radiusMi, useUnits());
  // With large text, the icons would push the distance off a narrow screen.
  const hasIcons = !useIsLargeText();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={[styles.row, { top }]}
      contentContainerStyle={styles.chips}
    >
      <Pill
        role="checkbox"
        icon={hasIcons ? 'currency-usd-off' : undefined}
        label={t('explore.free')}
        isActive={search.isFreeOnly}
        onPress={() => updateSearch({ isFreeOnly: !search.isFreeOnly })}
      />
      <Pill
        role="checkbox"
        icon={hasIcons ? 'power-plug-outline' : undefined}
        label={t('explore.hookups')}
        isActive={search.isHookupsOnly}
        onPress={() => updateSearch({ isHookupsOnly: !search.isHookupsOnly })}
      />
      <Pill
        isActive={hasIcons}
        trailingIcon="chevron-down"
        label={distance}
        accessibilityLabel={t('explore.distance.chipLabel', { distance })}
        onPress={onDistancePress}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', left: 0, right: 0 },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.md },
});
