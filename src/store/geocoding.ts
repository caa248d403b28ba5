import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { AxiosRequestConfig } from 'axios';
import { z } from 'zod';
import { t } from '../i18n';
import type { Coordinate, GeocodeResult } from '../shared/api/types';
import { useDebouncedValue } from '../shared/hooks/useDebouncedValue';
import { getShortName } from '../shared/trip/tripTitle';
import { sendRequest } from './session/sendRequest';

const DEBOUNCE_MS = 200;
const MIN_QUERY_LENGTH = 2;
const COORDINATE_DECIMAL_COUNT = 3;

const resultListSchema = z.object({ results: z.array(z.custom<GeocodeResult>()) });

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

async function fetchResults(config: AxiosRequestConfig): Promise<GeocodeResult[]> {
  return resultListSchema.parse(await sendRequest(config)).results;
}

/** Searches as the driver types. */
export function useGeocodeSearch(text: string, { near, scope }: GeocodeOptions = {}): GeocodeSearch {
  const query = text.trim().replace(/\s+/g, ' ');
  const debouncedQuery = useDebouncedValue(query, DEBOUNCE_MS);
  const params = { q: debouncedQuery, lat: near?.lat, lon: near?.lon, scope };
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['geocode', params],
    queryFn: ({ signal }) => fetchResults({ url: '/geocode', params, signal }),
    enabled: debouncedQuery.length >= MIN_QUERY_LENGTH,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
  const isActive = query.length >= MIN_QUERY_LENGTH;
  return {
    isActive,
    isSearching: isActive && (isFetching || query !== debouncedQuery),
    results: isActive ? data : undefined,
    error: isActive ? error : null,
    retry: () => void refetch(),
  };
}

/** A name that stays true after the driver moves on: "Kingman area", or the coordinates if no town is found. */
export async function fetchPositionName({ lat, lon }: Coordinate): Promise<string> {
  const [town] = await fetchResults({ url: '/geocode/reverse', params: { lat, lon } }).catch(() => []);
  return town
    ? t('trips.search.townArea', { town: getShortName(town) })
    : [lat, lon].map((degrees) => degrees.toFixed(COORDINATE_DECIMAL_COUNT)).join(', ');
}
