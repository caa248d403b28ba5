import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DailyDrivingMaximum, UnitSystem } from '../../../shared/api/types';
import { AppText } from '../../../shared/components/AppText';
import { IconButton } from '../../../shared/components/IconButton';
import { sizes } from '../../../shared/theme';
import { formatDrivingAmount, getDefaultMaximum, stepMaximum } from '../utils/dailyMaximum';
import { Segment, SegmentedControl } from './SegmentedControl';

interface DailyMaximumStepperProps {
  maximum: DailyDrivingMaximum;
  units: UnitSystem;
  onChange: (maximum: DailyDrivingMaximum) => void;
}

export function DailyMaximumStepper({ maximum, units, onChange }: DailyMaximumStepperProps): ReactElement {
  const { t } = useTranslation();
  const renderUnit = (unit: DailyDrivingMaximum['unit'], label: string): ReactElement => {
    const isSelected = unit === maximum.unit;
    return (
      <Segment
        role="radio"
        accessibilityLabel={label}
        isSelected={isSelected}
        onPress={() => onChange(isSelected ? maximum : getDefaultMaximum(unit, units))}
      >
        <AppText variant="bodyStrong" color={isSelected ? 'text' : 'textSecondary'}>
          {label}
        </AppText>
      </Segment>
    );
  };
  const renderStepButton = (direction: 1 | -1): ReactElement => {
    const nextMaximum = stepMaximum(maximum, direction, units);
    return (
      <IconButton
        icon={direction === 1 ? 'plus' : 'minus'}
        accessibilityLabel={t(direction === 1 ? 'stops.planner.maximum.increase' : 'stops.planner.maximum.decrease')}
        fill="surface"
        color="accent"
        size={sizes.button}
        isDisabled={nextMaximum === null}
        onPress={() => onChange(nextMaximum ?? maximum)}
      />
    );
  };
  return (
    <>
      <SegmentedControl role="radiogroup">
        {renderUnit('hours', t('stops.planner.maximum.hours'))}
        {renderUnit('miles', t(`stops.planner.maximum.miles.${units}`))}
      </SegmentedControl>
      <View style={styles.stepper}>
        {renderStepButton(-1)}
        <View accessible aria-live="polite" style={styles.value}>
          <AppText variant="title" align="center">
            {formatDrivingAmount(maximum, units)}
          </AppText>
          <AppText variant="label" color="textSecondary" align="center">
            {t('stops.planner.maximum.caption')}
          </AppText>
        </View>
        {renderStepButton(1)}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { flex: 1 },
});
