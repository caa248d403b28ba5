import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ExplorePlace, Rig } from '../../../shared/api/types';
import { AppText } from '../../../shared/components/AppText';
import { FACT_SEPARATOR } from '../../../shared/format/joinFacts';
import { formatDistance } from '../../../shared/format/travel';
import { spacing, type ColorToken, type TextVariant } from '../../../shared/theme';
import { listOvernightBadges } from '../utils/placeBadges';
import { describePlaceFit, type PlaceFit } from '../utils/placeFit';
import { getPlaceType } from '../utils/placeType';
import { WeatherBadgeList } from './PlaceBadges';
import { PlaceRow } from './PlaceRow';
import { PlaceTile } from './PlaceTile';

const FIT_TEXT_PROPS: Record<PlaceFit['status'], { variant: TextVariant; color: ColorToken }> = {
  fits: { variant: 'bodyStrong', color: 'success' },
  unknown: { variant: 'body', color: 'textSecondary' },
  blocked: { variant: 'bodyStrong', color: 'errorText' },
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
  return (
    <PlaceRow
      name={place.name}
      tile={<PlaceTile place={place} category="overnight" />}
      tileCaption={formatDistance(place.distanceMi, rig.units)}
      isSelected={isSelected}
      onPress={() => onPress(place)}
    >
      <AppText>
        {t(`places.types.${getPlaceType(place)}`)}
        {FACT_SEPARATOR}
        <AppText {...FIT_TEXT_PROPS[fit.status]}>{fit.title}</AppText>
      </AppText>
      {place.hookups !== 'unknown' && <AppText color="textSecondary">{t(`places.hookups.${place.hookups}`)}</AppText>}
      <View style={styles.badges}>
        <WeatherBadgeList placeId={place.id} badges={listOvernightBadges(place)} />
      </View>
    </PlaceRow>
  );
});

const styles = StyleSheet.create({ badges: { marginVertical: spacing.xs } });
