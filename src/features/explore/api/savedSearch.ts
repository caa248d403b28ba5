import type { ExplorePage } from '../../../shared/api/types';
import { createPersistedStore } from '../../../store/persistedStore';
import type { ExploreParams, ExploreSearch } from '../utils/exploreSearch';

/** About 100 kB, which the app parses at every start. */
const MAX_SAVED_PLACE_COUNT = 500;

export type ExploreResults = Omit<ExplorePage, 'nextOffset'>;

interface SavedSearch {
  search: ExploreSearch;
  /** The request that `results` answer. */
  params: ExploreParams;
  results: ExploreResults;
}

const useSavedSearchStore = createPersistedStore<{ saved: SavedSearch | null }>('account/explore', { saved: null });

/** The last search that the server answered. */
export function useSavedSearch(): SavedSearch | null {
  return useSavedSearchStore((state) => state.saved);
}

export function saveSearch({ results, ...request }: SavedSearch): void {
  const places = results.places.slice(0, MAX_SAVED_PLACE_COUNT);
  useSavedSearchStore.setState({ saved: { ...request, results: { ...results, places } } });
}
