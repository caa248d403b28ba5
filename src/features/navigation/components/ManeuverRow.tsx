import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ManeuverKind } from '../../../shared/api/types';
import { AppText } from '../../../shared/components/AppText';
import { ManeuverIcon } from '../../../shared/components/ManeuverIcon';
import { formatShortNumber } from '../../../shared/format/number';
import type { ManeuverDistance } from '../../../shared/format/travel';
import { radii, spacing, usePalette } from '../../../shared/theme';

/** This text is already large, and the map must stay visible under it. */
const MAX_FONT_SCALE = 1.25;

interface ManeuverRowProps {
  kind: ManeuverKind;
  distance: ManeuverDistance;
  title: string;
  exitLabel: string | null;
}

export function ManeuverRow({ kind, distance, title, exitLabel }: ManeuverRowProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const value = formatShortNumber(distance.value);
  const unit = t(`navigation.distanceUnits.${distance.unit}`);
  const label = [`${value} ${unit}`, t(`navigation.maneuvers.${kind}`), exitLabel, title].filter(Boolean).join(', ');
  return (
    <View accessible role="heading" aria-label={label} style={styles.row}>
      <ManeuverIcon kind={kind} size={64} color="accent" />
      <View style={styles.text}>
        <View style={styles.firstLine}>
          <View style={styles.distance}>
            <AppText variant="display" maxFontSizeMultiplier={1}>
              {value}
            </AppText>
            <AppText variant="title" maxFontSizeMultiplier={1}>
              {unit}
            </AppText>
          </View>
          {exitLabel !== null && (
            <AppText
              variant="name"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={[styles.exit, { borderColor: palette.text }]}
            >
              {exitLabel}
            </AppText>
          )}
        </View>
        <AppText variant="title" numberOfLines={2} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {title}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md, paddingTop: 12 },
  text: { flex: 1 },
  firstLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  distance: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  exit: { paddingHorizontal: spacing.sm, paddingVertical: 3, borderRadius: radii.badge, borderWidth: 2 },
});
