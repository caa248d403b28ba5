import { skipToken, useQuery, type Query, type UseQueryResult } from '@tanstack/react-query';
import { queryClient } from '../../shared/api/queryClient';
import type { StopCategory, StopList } from '../../shared/api/types';
import { sendRequest } from '../session/sendRequest';
import { restoreQueryData } from './restoreQueryData';
import { readStopList, writeStopList } from './stopListStorage';

export const STOP_CATEGORIES: readonly StopCategory[] = ['overnight', 'fuel'];

const COMPLETE_LIST_STALE_TIME_MS = 5 * 60_000;
const PENDING_POLL_INTERVAL_MS = 3000;
const OUTAGE_POLL_INTERVAL_MS = 20_000;

/** Whether the server is still adding stops, as opposed to being complete or unable to continue. */
export function isStopListPending({ isComplete, incompleteReason }: StopList): boolean {
  return !isComplete && incompleteReason !== 'places_unavailable' && incompleteReason !== 'access_check_unavailable';
}

function getStaleTimeMs({ state }: Query<StopList>): number {
  return state.data?.isComplete ? COMPLETE_LIST_STALE_TIME_MS : 0;
}

function getPollIntervalMs({ state: { data, error } }: Query<StopList>): number | false {
  if (data === undefined || data.isComplete) {
    return false;
  }
  return error === null && isStopListPending(data) ? PENDING_POLL_INTERVAL_MS : OUTAGE_POLL_INTERVAL_MS;
}

async function downloadStopList(routeId: string, category: StopCategory): Promise<StopList> {
  await restoreQueryData(['stops', routeId, category], () => readStopList(routeId, category));
  const list = await sendRequest<StopList>({ url: '/places/along', params: { routeId, category } });
  void writeStopList(routeId, category, list);
  return list;
}

/** `data` is the saved list until the server responds, and stays set beside `error` when it does not. */
export function useStopList(routeId: string | null | undefined, category: StopCategory): UseQueryResult<StopList> {
  return useQuery<StopList>({
    queryKey: ['stops', routeId, category],
    queryFn: routeId ? () => downloadStopList(routeId, category) : skipToken,
    staleTime: getStaleTimeMs,
    refetchInterval: getPollIntervalMs,
  });
}

/** Resolves with the server's list or, when the request fails, the saved one. Rejects when there is neither. */
export async function loadStopList(routeId: string, category: StopCategory): Promise<StopList> {
  const queryKey = ['stops', routeId, category];
  try {
    return await queryClient.fetchQuery<StopList>({
      queryKey,
      queryFn: () => downloadStopList(routeId, category),
      staleTime: getStaleTimeMs,
    });
  } catch (error) {
    const savedList = queryClient.getQueryData<StopList>(queryKey);
    if (savedList === undefined) {
      throw error;
    }
    return savedList;
  }
}

/** Refetches the lists in use for `routeId`, or for every route when it is omitted. */
export function invalidateStopLists(routeId?: string): void {
  const queryKey = routeId === undefined ? ['stops'] : ['stops', routeId];
  // Events can arrive faster than a long list downloads, so a request in flight is left to finish.
  void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
}
