import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { createShimmerPlaceholder } from 'react-native-shimmer-placeholder';
import { colors, getTint, radii, sizes, spacing } from '../theme';

const ShimmerPlaceholder = createShimmerPlaceholder(LinearGradient);
const SHIMMER_COLORS = [colors.divider, getTint('text'), colors.divider];

interface ShimmerProps {
  width: number;
  height: number;
  radius?: number;
}

export function Shimmer({ width, height, radius = radii.badge }: ShimmerProps): ReactElement {
  if (useReducedMotion()) {
    return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.divider }} />;
  }
  return (
    <ShimmerPlaceholder width={width} height={height} shimmerColors={SHIMMER_COLORS} style={{ borderRadius: radius }} />
  );
}

/** Placeholder for a list whose rows have a tile and three lines. */
export function ShimmerRows({ rowCount = 3 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          <Shimmer width={sizes.target} height={sizes.target} radius={radii.control} />
          <View style={styles.lines}>
            <Shimmer width={220} height={18} />
            <Shimmer width={170} height={14} />
            <Shimmer width={120} height={14} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  lines: { gap: 10 },
});
