import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GeocodeResult, PlaceKind, Waypoint } from '../../../shared/api/types';
import type { IconName } from '../../../shared/components/Icon';
import { joinFacts } from '../../../shared/format/joinFacts';
import { formatDistance } from '../../../shared/format/travel';
import { METERS_PER_MILE } from '../../../shared/format/units';
import { measureDistanceM } from '../../../shared/geometry/distance';
import type { ColorToken } from '../../../shared/theme';
import { getShortName } from '../../../shared/trip/tripTitle';
import type { WaypointLocation } from '../../../shared/trip/waypoints';
import { useUnits } from '../../../store/rig/rigStore';
import { addRecentPlace } from '../../../store/trips/recentPlaces';
import { PLACE_TYPE_ICONS } from '../../places/utils/placeType';
import { SearchRow } from './SearchRow';

const RESULT_KINDS: Record<GeocodeResult['kind'], { icon: IconName; color: ColorToken; placeKind?: PlaceKind }> = {
  town: { icon: 'city-variant-outline', color: 'textSecondary' },
  region: { icon: 'map-outline', color: 'textSecondary' },
  address: { icon: 'home-outline', color: 'textSecondary' },
  landmark: { icon: 'map-marker-outline', color: 'textSecondary' },
  campground: { icon: PLACE_TYPE_ICONS.campground, color: 'overnight', placeKind: 'campground' },
  rv_park: { icon: PLACE_TYPE_ICONS.rv_park, color: 'overnight', placeKind: 'rv_park' },
  overnight_other: { icon: 'weather-night', color: 'overnight', placeKind: 'overnight_other' },
  fuel: { icon: PLACE_TYPE_ICONS.fuel, color: 'fuel', placeKind: 'fuel' },
};

interface SearchResultRowProps {
  result: GeocodeResult;
  query: string;
  /** A campground or station shows its distance from this waypoint, since many share a name and list no town. */
  near: Waypoint | undefined;
  onSelect: (location: WaypointLocation) => void;
}

export function SearchResultRow({ result, query, near, onSelect }: SearchResultRowProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const { icon, color, placeKind } = RESULT_KINDS[result.kind];
  const distanceText =
    placeKind &&
    near &&
    t('trips.search.distanceFrom', {
      distance: formatDistance(measureDistanceM(near, result) / METERS_PER_MILE, units),
      name: getShortName(near),
    });
  return (
    <SearchRow
      icon={icon}
      color={color}
      name={result.name}
      description={joinFacts([result.description, distanceText])}
      query={query}
      onPress={() => {
        addRecentPlace(result);
        onSelect({ ...result, placeKind });
      }}
    />
  );
}
