import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, usePalette } from '../theme';
import { AppText } from './AppText';

export interface StatCell {
  value: string;
  label: string;
}

/** A row of large figures. Cells wrap at large text sizes, so that no number is truncated. */
export function StatCells({ cells }: { cells: StatCell[] }): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.clip}>
      <View style={styles.row}>
        {cells.map(({ value, label }) => (
          <View
            key={label}
            accessible
            aria-label={`${label}: ${value}`}
            style={[styles.cell, { borderLeftColor: palette.divider }]}
          >
            <AppText variant="title" align="center">
              {value}
            </AppText>
            <AppText variant="label" color="textSecondary" align="center">
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  // The negative margin clips the left border of the first cell on each line.
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm, marginLeft: -1 },
  cell: { flexGrow: 1, paddingHorizontal: spacing.xs, borderLeftWidth: 1 },
});
