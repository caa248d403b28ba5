import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '../../../shared/components/AppText';
import { paperColors, spacing, type TextVariant } from '../../../shared/theme';
import { SYMBOL_STROKE_WIDTH, SYMBOL_VIEW_BOX } from '../utils/sheetSymbols';
import type { SheetRow, SheetRowKind } from '../utils/types';

const SYMBOL_SIZE = 24;
const MAX_FONT_SCALE_FOR_DISTANCE_COLUMN = 1.2;
const HEADING_KINDS: SheetRowKind[] = ['header', 'section', 'leg'];

const TEXT_VARIANTS: Record<SheetRowKind, TextVariant> = {
  header: 'title',
  notice: 'name',
  section: 'title',
  warning: 'bodyStrong',
  leg: 'name',
  maneuver: 'name',
  stop: 'name',
  credit: 'attribution',
};

interface SheetRowViewProps {
  row: SheetRow;
  /** False for an image, whose size must not depend on the device's text size. */
  allowFontScaling?: boolean;
}

export function SheetRowView({ row, allowFontScaling = true }: SheetRowViewProps): ReactElement {
  const { t } = useTranslation();
  const { kind, text, details, symbolPath, step } = row;
  const textProps = { allowFontScaling, style: styles.text };
  const isStacked = useWindowDimensions().fontScale > MAX_FONT_SCALE_FOR_DISTANCE_COLUMN && allowFontScaling;
  const distances = step && (
    <View style={isStacked ? styles.distanceLine : styles.distanceColumn}>
      {step.distance !== undefined && (
        <AppText variant="name" {...textProps}>
          <AppText variant="label" {...textProps} style={[styles.text, styles.regular]}>
            {t('directions.distancePrefix')}
          </AppText>{' '}
          {step.distance}
        </AppText>
      )}
      <AppText variant="label" {...textProps}>
        {step.routeMile}
      </AppText>
    </View>
  );
  return (
    <View accessible role={HEADING_KINDS.includes(kind) ? 'heading' : undefined} style={[styles.row, rowStyles[kind]]}>
      {symbolPath !== undefined && (
        <View style={styles.symbol}>
          <Svg width={SYMBOL_SIZE} height={SYMBOL_SIZE} viewBox={SYMBOL_VIEW_BOX}>
            <Path
              d={symbolPath}
              fill="none"
              stroke={paperColors.text}
              strokeWidth={SYMBOL_STROKE_WIDTH}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
          {step && (
            <AppText variant="labelStrong" {...textProps}>
              {step.number}
            </AppText>
          )}
        </View>
      )}
      <View style={styles.content}>
        <AppText
          variant={TEXT_VARIANTS[kind]}
          {...textProps}
          style={[styles.text, kind === 'maneuver' && styles.regular]}
        >
          {text}
        </AppText>
        {details.map((detail, detailIndex) => (
          <AppText key={detailIndex} {...textProps}>
            {detail}
          </AppText>
        ))}
        {isStacked && distances}
      </View>
      {!isStacked && distances}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: spacing.sm,
    borderColor: paperColors.text,
  },
  symbol: { minWidth: 28, alignItems: 'center' },
  content: { flex: 1, gap: 2 },
  distanceColumn: { alignItems: 'flex-end' },
  distanceLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', justifyContent: 'space-between' },
  text: { color: paperColors.text },
  regular: { fontWeight: '400' },
});

const rowStyles = StyleSheet.create({
  header: { paddingTop: 0 },
  notice: { marginTop: spacing.sm, paddingHorizontal: 12, borderWidth: 2 },
  section: { paddingTop: spacing.lg, borderBottomWidth: 2 },
  warning: { paddingVertical: 6 },
  leg: { paddingTop: spacing.md },
  maneuver: { borderColor: paperColors.rule, borderTopWidth: 1 },
  stop: { paddingHorizontal: spacing.sm, backgroundColor: paperColors.band, borderLeftWidth: 5 },
  credit: { paddingTop: spacing.lg, paddingBottom: 0 },
});
