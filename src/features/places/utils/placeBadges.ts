import { t } from '../../../i18n';
import type { Amenity, FuelType, PlaceSummary } from '../../../shared/api/types';
import type { IconName } from '../../../shared/components/Icon';
import type { ColorToken } from '../../../shared/theme';
import { isKnownToLackFuel } from '../../../shared/trip/fuelGaps';
import { isCampsite, PLACE_TYPE_ICONS } from './placeType';

export interface PlaceBadge {
  label: string;
  icon?: IconName;
  color?: ColorToken;
}

function listAmenityBadges(place: PlaceSummary, amenities: Amenity[]): PlaceBadge[] {
  return amenities
    .filter((amenity) => place.amenities?.includes(amenity))
    .map((amenity) => ({ label: t(`places.amenities.${amenity}`) }));
}

function listCaveatBadges({ caveat }: PlaceSummary): PlaceBadge[] {
  return caveat ? [{ label: t(`places.caveats.${caveat}`), color: 'warning' }] : [];
}

export function listFuelBadges(place: PlaceSummary, fuelType: FuelType): PlaceBadge[] {
  const badges = listCaveatBadges(place);
  if (isKnownToLackFuel(place, fuelType)) {
    badges.push({ label: t(`places.missingFuel.${fuelType}`), color: 'warning' });
  }
  badges.push(...listAmenityBadges(place, ['diesel']));
  if (place.isTruckStop) {
    badges.push({ label: t('places.types.truck_stop'), icon: PLACE_TYPE_ICONS.truck_stop });
  }
  return [...badges, ...listAmenityBadges(place, ['propane', 'dump_station'])];
}

export function listOvernightBadges(place: PlaceSummary): PlaceBadge[] {
  const badges: PlaceBadge[] = [];
  if (place.free) {
    badges.push({ label: t('places.free'), color: 'success' });
  }
  if (!isCampsite(place)) {
    badges.push({ label: t('places.askFirst'), color: 'overnight' });
  }
  return [...badges, ...listCaveatBadges(place)];
}

/** `badges`, followed by one for each amenity that they do not name yet. */
export function appendAmenityBadges(badges: PlaceBadge[], place: PlaceSummary): PlaceBadge[] {
  const amenityBadges = listAmenityBadges(place, place.amenities ?? []);
  return [...badges, ...amenityBadges.filter(({ label }) => !badges.some((badge) => badge.label === label))];
}
