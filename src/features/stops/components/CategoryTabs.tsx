import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { StopCategory } from '../../../shared/api/types';
import { AppText } from '../../../shared/components/AppText';
import { Icon, type IconName } from '../../../shared/components/Icon';
import { formatNumber } from '../../../shared/format/number';
import { useIsLargeText } from '../../../shared/hooks/useFontScale';
import type { StopTab } from '../hooks/useStopTab';
import { Segment, SegmentedControl } from './SegmentedControl';

const ICONS: Record<StopCategory, IconName> = { overnight: 'weather-night', fuel: 'gas-station' };
/** Tabs and rail stay fixed above the list, so their text grows less than the rows'. */
export const MAX_HEADER_FONT_SCALE = 1.4;

interface CategoryTabsProps {
  tabs: StopTab[];
  activeCategory: StopCategory;
  onChange: (category: StopCategory) => void;
}

export function CategoryTabs({ tabs, activeCategory, onChange }: CategoryTabsProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <SegmentedControl role="tablist">
      {tabs.map(({ category, list, stops }) => {
        const label = t(`stops.tabs.${category}`);
        const isActive = category === activeCategory;
        return (
          <Segment
            key={category}
            role="tab"
            accessibilityLabel={list ? `${label}, ${t('stops.count', { count: stops.length })}` : label}
            isSelected={isActive}
            onPress={() => onChange(category)}
          >
            {!isLargeText && <Icon name={ICONS[category]} size={22} color={isActive ? category : 'textSecondary'} />}
            <AppText
              variant="name"
              color={isActive ? 'text' : 'textSecondary'}
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            >
              {label}
            </AppText>
            {list && (
              <AppText
                variant="name"
                color="textSecondary"
                maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
                style={styles.count}
              >
                {formatNumber(stops.length)}
              </AppText>
            )}
          </Segment>
        );
      })}
    </SegmentedControl>
  );
}

const styles = StyleSheet.create({ count: { fontWeight: '400' } });
