import { hashKey, skipToken, useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import type { ExplorePage, Rig } from '../../../shared/api/types';
import { sendRequest } from '../../../store/session/sendRequest';
import { buildExploreParams, type ExploreParams, type ExploreSearch } from '../utils/exploreSearch';
import { saveSearch, useSavedSearch, type ExploreResults } from './savedSearch';

const FIRST_PAGE_SIZE = 50;
const LATER_PAGE_SIZE = 1000;
const STALE_TIME_MS = 5 * 60_000;
const INCOMPLETE_POLL_INTERVAL_MS = 5000;

export interface ExploreQuery {
  /** The server's results, or saved results of the same request. Can be set together with `error`. */
  results: ExploreResults | undefined;
  error: Error | null;
  /** The search whose results are available offline for this rig. */
  offlineSearch: ExploreSearch | null;
  retry: () => void;
}

function fetchPage(params: ExploreParams, offset: number, signal: AbortSignal): Promise<ExplorePage> {
  const limit = offset === 0 ? FIRST_PAGE_SIZE : LATER_PAGE_SIZE;
  return sendRequest({ url: '/places/explore', params: { ...params, offset, limit }, signal });
}

function mergePages({ pages }: InfiniteData<ExplorePage>): ExploreResults {
  // A place that the server adds between two requests shifts the offsets, which repeats another place.
  const placesById = new Map(pages.flatMap(({ places }) => places.map((place) => [place.id, place])));
  const { totalCount } = pages[pages.length - 1];
  return { places: [...placesById.values()], totalCount, isComplete: pages.every((page) => page.isComplete) };
}

/** Loads a small first page for the list, then the remaining pages, so that pins cover the whole radius. */
export function useExploreResults(search: ExploreSearch, rig: Rig): ExploreQuery {
  const params = useMemo(() => buildExploreParams(search, rig), [search, rig]);
  const { data, error, isFetching, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: ['explore', params],
    queryFn: params ? ({ pageParam, signal }): Promise<ExplorePage> => fetchPage(params, pageParam, signal) : skipToken,
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    select: mergePages,
    staleTime: STALE_TIME_MS,
    refetchInterval: ({ state }) =>
      state.data?.pages.some((page) => !page.isComplete) ? INCOMPLETE_POLL_INTERVAL_MS : false,
  });

  useEffect(() => {
    if (hasNextPage && !isFetching && error === null) {
      void fetchNextPage();
    }
  }, [data, hasNextPage, isFetching, error, fetchNextPage]);

  useEffect(() => {
    if (params && data) {
      saveSearch({ search, params, results: data });
    }
  }, [search, params, data]);

  const saved = useSavedSearch();
  const isSaved = (otherSearch: ExploreSearch): boolean =>
    hashKey([buildExploreParams(otherSearch, rig)]) === hashKey([saved?.params]);
  return {
    results: data ?? (saved && isSaved(search) ? saved.results : undefined),
    error,
    offlineSearch: saved && isSaved(saved.search) ? saved.search : null,
    retry: () => void refetch(),
  };
}
