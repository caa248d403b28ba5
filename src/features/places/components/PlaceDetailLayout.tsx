import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { OfflineError } from '../../../shared/api/ApiError';
import type { PlaceSummary, Rig, StopCategory } from '../../../shared/api/types';
import { AppText } from '../../../shared/components/AppText';
import { Banner } from '../../../shared/components/Banner';
import { ErrorCard } from '../../../shared/components/ErrorCard';
import { OfflineStrip } from '../../../shared/components/OfflineStrip';
import { ScreenFooter } from '../../../shared/components/ScreenFooter';
import { ShimmerRows } from '../../../shared/components/Shimmer';
import { joinFacts } from '../../../shared/format/joinFacts';
import { useMapToolbarBottom } from '../../../shared/map/MapToolbar';
import { colors, spacing } from '../../../shared/theme';
import { usePlaceDetail } from '../api/usePlaceDetail';
import { appendAmenityBadges, listFuelBadges, listOvernightBadges, type PlaceBadge } from '../utils/placeBadges';
import type { PlaceFit } from '../utils/placeFit';
import { getPlaceType, isCampsite } from '../utils/placeType';
import { ContactCard } from './ContactCard';
import { ForecastCard } from './ForecastCard';
import { PhotoStrip } from './PhotoStrip';
import { BadgeList } from './PlaceBadges';
import { PlaceDetailHeader } from './PlaceDetailHeader';
import { PlaceMap, type PlaceApproach } from './PlaceMap';

/** Shares of the screen's height. A fuel stop has no forecast, which leaves more room for its access road. */
const MAP_HEIGHT_RATIOS: Record<StopCategory, number> = { overnight: 0.26, fuel: 0.4 };
const FIT_TONES = { fits: 'success', unknown: 'neutral', blocked: 'error' } as const;

interface PlaceDetailLayoutProps {
  place: PlaceSummary;
  category: StopCategory;
  rig: Rig;
  fit: PlaceFit;
  approach?: PlaceApproach;
  /** Shown before the place's own badges. */
  routeBadges?: PlaceBadge[];
  footer: ReactNode;
  /** Shown under the fit card. */
  children: ReactNode;
}

/** Renders at once from the list's summary of the place, and adds the details when they arrive. */
export function PlaceDetailLayout({
  place,
  category,
  rig,
  fit,
  approach,
  routeBadges = [],
  footer,
  children,
}: PlaceDetailLayoutProps): ReactElement {
  const { t } = useTranslation();
  const toolbarBottom = useMapToolbarBottom();
  const mapHeight = Math.round(useSafeAreaFrame().height * MAP_HEIGHT_RATIOS[category]);
  const [isMapHidden, setIsMapHidden] = useState(false);
  const { data: detail, error, isPending, refetch } = usePlaceDetail(place.id);
  const placeBadges = category === 'fuel' ? listFuelBadges(place, rig.fuelType) : listOvernightBadges(place);
  const rating = typeof detail?.rating === 'number' && t('places.detail.rating', { count: detail.rating });
  return (
    <View style={styles.screen}>
      <ScrollView
        onScroll={({ nativeEvent }) => setIsMapHidden(nativeEvent.contentOffset.y > mapHeight - toolbarBottom)}
      >
        <PlaceMap height={mapHeight} place={place} category={category} {...approach} />
        <OfflineStrip />
        <View style={styles.content}>
          <View>
            <AppText role="heading" variant="title">
              {place.name}
            </AppText>
            <AppText color="textSecondary">
              {joinFacts([t(`places.types.${getPlaceType(place)}`), detail?.town, rating])}
            </AppText>
          </View>
          <Banner tone={FIT_TONES[fit.status]} title={fit.title} message={fit.message} />
          {children}
          <BadgeList badges={appendAmenityBadges([...routeBadges, ...placeBadges], place)} />
          {category === 'overnight' && !isCampsite(place) && (
            <AppText variant="label" color="textSecondary">
              {t('places.detail.askFirstMessage')}
            </AppText>
          )}
          {detail && <PhotoStrip place={detail} />}
          {category === 'overnight' && <ForecastCard placeId={place.id} />}
          <ContactCard place={place} detail={detail} />
          {isPending && <ShimmerRows rowCount={1} />}
          {!detail &&
            error &&
            (error instanceof OfflineError ? (
              <AppText color="textSecondary" align="center">
                {t('places.detail.contactOffline')}
              </AppText>
            ) : (
              <ErrorCard title={t('places.detail.loadFailed')} error={error} onRetry={() => void refetch()} />
            ))}
          <AppText variant="attribution" color="textMuted" align="center">
            {t('places.credit')}
          </AppText>
        </View>
      </ScrollView>
      <PlaceDetailHeader title={isMapHidden ? place.name : null} />
      <ScreenFooter>{footer}</ScreenFooter>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { gap: 12, paddingHorizontal: spacing.md, paddingVertical: 12 },
});
