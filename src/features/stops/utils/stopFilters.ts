import type { Stop } from '../../../shared/api/types';
import { isKnownToLackFuel } from '../../../shared/trip/fuelGaps';
import { getPlaceType, hasHookups } from '../../places/utils/placeType';

export const TYPE_FILTERS = ['rv_park', 'campground', 'rest_area', 'truck_stop', 'retailer'] as const;

const FEATURE_PREDICATES = {
  free: ({ place }) => place.free === true,
  hookups: ({ place }) => hasHookups(place),
  // Few stations list their fuels, so only those known to lack diesel are hidden.
  diesel: ({ place }) => !isKnownToLackFuel(place, 'diesel'),
  propane: ({ place }) => place.amenities?.includes('propane') ?? false,
  dump_station: ({ place }) => place.amenities?.includes('dump_station') ?? false,
  right_side: ({ side }) => side === 'right',
} satisfies Record<string, (stop: Stop) => boolean>;

type FeatureFilter = keyof typeof FEATURE_PREDICATES;
export type StopFilter = (typeof TYPE_FILTERS)[number] | FeatureFilter;

function isFeatureFilter(filter: StopFilter): filter is FeatureFilter {
  return filter in FEATURE_PREDICATES;
}

/** A stop matches when it has every selected feature and, if any type is selected, one of those types. */
export function matchesFilters(stop: Stop, filters: readonly StopFilter[]): boolean {
  const types: string[] = filters.filter((filter) => !isFeatureFilter(filter));
  return (
    (types.length === 0 || types.includes(getPlaceType(stop.place))) &&
    filters.filter(isFeatureFilter).every((filter) => FEATURE_PREDICATES[filter](stop))
  );
}
