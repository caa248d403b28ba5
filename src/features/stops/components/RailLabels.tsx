import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { UnitSystem } from '../../../shared/api/types';
import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { formatDistance } from '../../../shared/format/travel';
import { useFontScale } from '../../../shared/hooks/useFontScale';
import type { DayEnd } from '../utils/dayEnds';
import { getRailOffset, type RailLayout } from '../utils/railLayout';
import { MAX_HEADER_FONT_SCALE } from './CategoryTabs';

const MOON_SIZE = 14;
/** An upper bound for the label font at normal size. */
const CHARACTER_WIDTH = 8;

function RailLabel({ children }: { children: string }): ReactElement {
  return (
    <AppText variant="label" color="textSecondary" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
      {children}
    </AppText>
  );
}

interface RailLabelsProps extends RailLayout {
  dayEnds: readonly DayEnd[];
  units: UnitSystem;
}

/** The distance at both ends, and each day end's moon and name where they have room. */
export function RailLabels({ dayEnds, units, ...layout }: RailLabelsProps): ReactElement {
  const { t } = useTranslation();
  const characterWidth = CHARACTER_WIDTH * Math.min(useFontScale(), MAX_HEADER_FONT_SCALE);
  const startLabel = formatDistance(0, units, 0);
  const endLabel = formatDistance(layout.distanceMi, units);
  const endLabelOffset = layout.width - endLabel.length * characterWidth;
  const moonOffsets = dayEnds.map(({ routeMile }) => getRailOffset(layout, routeMile) - MOON_SIZE / 2);
  return (
    <View style={styles.labels}>
      <RailLabel>{startLabel}</RailLabel>
      {dayEnds.map(({ dayNumber }, index) => {
        const left = moonOffsets[index];
        const label = t('stops.rail.day', { dayNumber });
        const freeWidth = Math.min(moonOffsets[index + 1] ?? Infinity, endLabelOffset) - left - MOON_SIZE;
        return left < startLabel.length * characterWidth || freeWidth < 0 ? null : (
          <View key={dayNumber} style={[styles.day, { left }]}>
            <Icon name="moon-waning-crescent" size={MOON_SIZE} color="textSecondary" />
            {freeWidth > label.length * characterWidth && <RailLabel>{label}</RailLabel>}
          </View>
        );
      })}
      <RailLabel>{endLabel}</RailLabel>
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
  day: { position: 'absolute', top: 0, bottom: 0, flexDirection: 'row', alignItems: 'center' },
});
