import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PlaceSummary, StopCategory } from '../../../shared/api/types';
import { AppText } from '../../../shared/components/AppText';
import { MapPin } from '../../../shared/map/MapPin';
import { colors, radii, spacing } from '../../../shared/theme';
import { getPlaceIcon } from '../utils/placeType';

const BADGE_OVERHANG = 8;

interface SelectedPinProps {
  place: PlaceSummary;
  category: StopCategory;
  /** The number of other places in the cluster that this pin replaces. */
  neighborCount?: number;
}

export function SelectedPin({ place, category, neighborCount = 0 }: SelectedPinProps): ReactElement {
  return (
    <View style={styles.frame}>
      <View style={[StyleSheet.absoluteFill, styles.halo, { backgroundColor: colors[category] }]} />
      <MapPin isSelected color={category} icon={getPlaceIcon(place, category)} />
      {neighborCount > 0 && (
        <View style={styles.badge}>
          <AppText variant="labelStrong" color="onAccent" allowFontScaling={false}>
            +{neighborCount}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The native map clips a marker to its frame, so the padding holds the halo and the badge.
  frame: { paddingHorizontal: spacing.sm + BADGE_OVERHANG, paddingVertical: spacing.sm },
  halo: { marginHorizontal: BADGE_OVERHANG, borderRadius: radii.round, opacity: 0.22 },
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.text,
    borderRadius: radii.round,
  },
});
