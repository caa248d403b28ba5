import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PlaceSummary, Side, StopCategory } from '../../../shared/api/types';
import { Icon } from '../../../shared/components/Icon';
import { getTint, radii, sizes } from '../../../shared/theme';
import { getPlaceIcon } from '../utils/placeType';

interface PlaceTileProps {
  place: PlaceSummary;
  category: StopCategory;
  /** Draws the icon on this side of a direction-of-travel arrow. */
  side?: Side;
}

export function PlaceTile({ place, category, side }: PlaceTileProps): ReactElement {
  return (
    <View style={[styles.tile, { backgroundColor: getTint(category) }, side === 'left' && styles.reversed]}>
      {side && (
        <View style={styles.arrow}>
          <Icon name="arrow-up-thin" size={32} />
        </View>
      )}
      <Icon name={getPlaceIcon(place, category)} size={side ? 22 : 28} color={category} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.target,
    height: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  reversed: { flexDirection: 'row-reverse' },
  // The glyph is much narrower than its box.
  arrow: { marginHorizontal: -8 },
});
