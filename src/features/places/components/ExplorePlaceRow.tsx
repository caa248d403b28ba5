import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ExplorePlace, Rig } from '../../../shared/api/types';
import { AppText } from '../../../shared/components/AppText';
import { Icon, type IconName } from '../../../shared/components/Icon';
import { formatDistance } from '../../../shared/format/travel';
import { spacing, type ColorToken } from '../../../shared/theme';
import { FACT_SEPARATOR } from '../utils/joinFacts';
import { listOvernightBadges } from '../utils/placeBadges';
import { describePlaceFit, type PlaceFit } from '../utils/placeFit';
import { getPlaceType } from '../utils/placeType';
import { WeatherBadgeList } from './PlaceBadges';
import { PlaceRow } from './PlaceRow';
import { PlaceTile } from './PlaceTile';

const FIT_STYLES: Record<PlaceFit['status'], { icon: IconName; color: ColorToken }> = {
  fits: { icon: 'check-circle', color: 'success' },
  unknown: { icon: 'help-circle-outline', color: 'textSecondary' },
  blocked: { icon: 'cancel', color: 'errorText' },
};

interface ExplorePlaceRowProps {
  place: ExplorePlace;
  rig: Rig;
  isSelected: boolean;
  onPress: (place: ExplorePlace) => void;
}

export const ExplorePlaceRow = memo(function ExplorePlaceRow({
  place,
  rig,
  isSelected,
  onPress,
}: ExplorePlaceRowProps): ReactElement {
  const { t } = useTranslation();
  const fit = describePlaceFit(place, place, rig);
  const { icon, color } = FIT_STYLES[fit.status];
  const isNothingListed = place.hookups === 'unknown' && fit.title === t('places.fit.unknown');
  return (
    <PlaceRow
      name={place.name}
      leading={<PlaceTile place={place} category="overnight" />}
      isSelected={isSelected}
      onPress={() => onPress(place)}
    >
      <AppText>
        {t(`places.types.${getPlaceType(place)}`)}
        {FACT_SEPARATOR}
        <AppText variant="bodyStrong">{formatDistance(place.distanceMi, rig.units)}</AppText> {t('places.away')}
      </AppText>
      <AppText color="textSecondary">
        {t(isNothingListed ? 'places.fit.unknownWithHookups' : `places.hookups.${place.hookups}`)}
      </AppText>
      {!isNothingListed && (
        <View style={styles.fit}>
          <Icon name={icon} size={16} color={color} />
          <AppText color={color} style={styles.fitTitle}>
            {fit.title}
          </AppText>
        </View>
      )}
      <View style={styles.badges}>
        <WeatherBadgeList placeId={place.id} badges={listOvernightBadges(place)} />
      </View>
    </PlaceRow>
  );
});

const styles = StyleSheet.create({
  fit: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  badges: { marginTop: spacing.xs },
  fitTitle: { flexShrink: 1 },
});
