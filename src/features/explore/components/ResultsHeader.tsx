import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { IconButton } from '../../../shared/components/IconButton';
import { formatNumber } from '../../../shared/format/number';
import { useIsLargeText } from '../../../shared/hooks/useFontScale';
import { spacing } from '../../../shared/theme';

interface ResultsHeaderProps {
  placeCount: number;
  isFreeOnly: boolean;
  isExpanded: boolean;
  onToggle: () => void;
}

export function ResultsHeader({ placeCount, isFreeOnly, isExpanded, onToggle }: ResultsHeaderProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const countKey = isFreeOnly ? 'explore.freeCount' : 'explore.placeCount';
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="title" style={styles.title}>
        {placeCount === 0 ? t('explore.title') : t(countKey, { count: placeCount, value: formatNumber(placeCount) })}
      </AppText>
      {placeCount > 1 && !isLargeText && <AppText color="textSecondary">{t('explore.nearestFirst')}</AppText>}
      <IconButton
        icon={isExpanded ? 'chevron-down' : 'chevron-up'}
        color="textSecondary"
        accessibilityLabel={t(isExpanded ? 'explore.showMap' : 'explore.showList')}
        onPress={onToggle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginBottom: -spacing.sm, paddingLeft: spacing.sm },
  title: { flex: 1 },
});
