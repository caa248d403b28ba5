import type { GeocodeResult } from '../../shared/api/types';
import { createPersistedStore } from '../persistedStore';

const MAX_RECENT_PLACE_COUNT = 8;

const useRecentPlaceStore = createPersistedStore<{ places: GeocodeResult[] }>('account/recent-places', { places: [] });

/** Search results that the driver chose, latest first. */
export function useRecentPlaces(): GeocodeResult[] {
  return useRecentPlaceStore((state) => state.places);
}

export function addRecentPlace(place: GeocodeResult): void {
  useRecentPlaceStore.setState(({ places }) => {
    const otherPlaces = places.filter(({ lat, lon }) => lat !== place.lat || lon !== place.lon);
    return { places: [place, ...otherPlaces].slice(0, MAX_RECENT_PLACE_COUNT) };
  });
}
