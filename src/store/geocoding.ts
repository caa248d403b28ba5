import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { Coordinate, GeocodeResult, GeocodeResultList } from '../shared/api/types';
import { useDebouncedValue } from '../shared/hooks/useDebouncedValue';
import { sendRequest } from './session/sendRequest';

const DEBOUNCE_MS = 200;
const MIN_QUERY_LENGTH = 2;

interface GeocodeOptions {
  near?: Coordinate;
  scope?: 'regions';
}

export interface GeocodeSearch {
  /** False while the text is too short to search for. */
  isActive: boolean;
  /** True while `results` belong to an earlier text. */
  isSearching: boolean;
  results: GeocodeResult[] | undefined;
  error: Error | null;
  retry: () => void;
}

/** Searches as the driver types. */
export function useGeocodeSearch(text: string, { near, scope }: GeocodeOptions = {}): GeocodeSearch {
  const query = text.trim().replace(/\s+/g, ' ');
  const debouncedQuery = useDebouncedValue(query, DEBOUNCE_MS);
  const params = { q: debouncedQuery, lat: near?.lat, lon: near?.lon, scope };
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['geocode', params],
    queryFn: ({ signal }) => sendRequest<GeocodeResultList>({ url: '/geocode', params, signal }),
    enabled: debouncedQuery.length >= MIN_QUERY_LENGTH,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
  const isActive = query.length >= MIN_QUERY_LENGTH;
  return {
    isActive,
    isSearching: isActive && (isFetching || query !== debouncedQuery),
    results: isActive ? data?.results : undefined,
    error: isActive ? error : null,
    retry: () => void refetch(),
  };
}
