import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Detour, Rig, StopCategory } from '../../../shared/api/types';
import { AppPressable } from '../../../shared/components/AppPressable';
import { Icon } from '../../../shared/components/Icon';
import { formatLength } from '../../../shared/format/dimensions';
import { spacing } from '../../../shared/theme';
import type { PlaceBadge } from '../../places/utils/placeBadges';
import { mayBeTooTight } from '../planning/planFuel';
import type { ListedStop } from '../utils/listedStops';
import { RowAction } from './RowAction';
import { StopRowLayout } from './StopRowLayout';

const CHECKBOX_SIZE = 40;

interface SuggestionRowProps {
  stop: ListedStop;
  category: StopCategory;
  rig: Rig;
  detour: Detour | null;
  isChecked: boolean;
  hasAlternative: boolean;
  onPress: () => void;
  onToggle: () => void;
  onSkip: () => void;
}

export function SuggestionRow({
  isChecked,
  hasAlternative,
  onToggle,
  onSkip,
  ...layoutProps
}: SuggestionRowProps): ReactElement {
  const { t } = useTranslation();
  const { stop, category, rig } = layoutProps;
  const { name } = stop.place;
  const extraBadges: PlaceBadge[] =
    category === 'fuel' && mayBeTooTight(stop.place, rig)
      ? [
          {
            label: t('stops.planner.tightStation', { length: formatLength(rig.lengthFt, rig.units) }),
            color: 'warning',
          },
        ]
      : [];
  return (
    <StopRowLayout {...layoutProps} extraBadges={extraBadges} tile={<View style={styles.checkboxSpacer} />}>
      <AppPressable
        role="checkbox"
        aria-label={name}
        aria-checked={isChecked}
        onPress={onToggle}
        style={styles.checkbox}
      >
        <Icon
          name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={CHECKBOX_SIZE}
          color={isChecked ? 'accent' : 'textSecondary'}
        />
      </AppPressable>
      <RowAction
        label={t(hasAlternative ? 'stops.planner.skip' : 'stops.planner.noAlternative')}
        accessibilityLabel={hasAlternative ? t('stops.planner.skipLabel', { name }) : undefined}
        isDisabled={!hasAlternative}
        onPress={onSkip}
      />
    </StopRowLayout>
  );
}

const styles = StyleSheet.create({
  checkboxSpacer: { height: CHECKBOX_SIZE },
  // Covers the row's leading column.
  checkbox: { position: 'absolute', top: 0, bottom: 0, left: 0, paddingHorizontal: 20, paddingTop: spacing.sm },
});
