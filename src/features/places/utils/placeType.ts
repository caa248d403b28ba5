import type { PlaceSummary, StopCategory } from '../../../shared/api/types';
import type { IconName } from '../../../shared/components/Icon';

export type PlaceType = 'rv_park' | 'campground' | 'rest_area' | 'truck_stop' | 'retailer' | 'fuel';

export const PLACE_TYPE_ICONS: Record<PlaceType, IconName> = {
  rv_park: 'rv-truck',
  campground: 'tent',
  rest_area: 'table-picnic',
  truck_stop: 'truck',
  retailer: 'storefront-outline',
  fuel: 'gas-station',
};

export function getPlaceType({ kind, isTruckStop, overnightOption }: PlaceSummary): PlaceType {
  if (kind === 'overnight_other') {
    return overnightOption ?? 'rest_area';
  }
  return isTruckStop ? 'truck_stop' : kind;
}

export function getPlaceIcon(place: PlaceSummary, category: StopCategory): IconName {
  return PLACE_TYPE_ICONS[category === 'fuel' ? 'fuel' : getPlaceType(place)];
}

/** False for places that only tolerate overnight parking: rest areas, truck stops and retailers. */
export function isCampsite({ kind }: PlaceSummary): boolean {
  return kind === 'rv_park' || kind === 'campground';
}

export function hasHookups({ hookups }: PlaceSummary): boolean {
  return hookups !== 'none' && hookups !== 'unknown';
}
