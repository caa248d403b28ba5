import { skipToken, useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { queryClient } from '../../shared/api/queryClient';
import type { Detour, DetourList, Stop } from '../../shared/api/types';
import { sendRequest } from '../session/sendRequest';
import { restoreQueryData } from './restoreQueryData';
import { splitIntoChunks } from './splitIntoChunks';
import { invalidateStopLists } from './stopLists';
import { readDetour, writeDetour } from './stopListStorage';

const MAX_BATCH_SIZE = 25;
/** Rows that mount within this time of each other share a request, and a fast scroll sends none. */
const BATCH_DEBOUNCE_MS = 100;
/** Two passes of one place are at least 4 mi apart. */
const PASS_TOLERANCE_MI = 1;

interface QueuedRequest {
  routeId: string;
  stop: Stop;
  signal: AbortSignal;
  resolve: (detour: Detour | null) => void;
}

let queuedRequests: QueuedRequest[] = [];
let flushTimer: ReturnType<typeof setTimeout> | undefined;

function buildQueryKey(routeId: string | null, { place, routeMile }: Stop): QueryKey {
  return ['detour', routeId, place.id, routeMile];
}

/** Caches and saves each detour under its stop. The server omits one that it failed to plan. */
async function downloadDetours(routeId: string, stops: Stop[], includeGeometry?: true): Promise<Detour[]> {
  const placeIds = stops.map(({ place }) => place.id).join();
  const routeMiles = stops.map(({ routeMile }) => routeMile).join();
  const { detours } = await sendRequest<DetourList>({
    url: '/places/detours',
    params: { routeId, placeIds, routeMiles, includeGeometry },
  });
  for (const stop of stops) {
    const detour = detours.find(
      ({ placeId, routeMile }) => placeId === stop.place.id && Math.abs(routeMile - stop.routeMile) < PASS_TOLERANCE_MI,
    );
    if (detour !== undefined) {
      queryClient.setQueryData(buildQueryKey(routeId, stop), detour);
      void writeDetour(routeId, stop, detour);
    }
  }
  // The server has also blocked these stops in the route's lists.
  if (detours.some(({ block }) => block)) {
    invalidateStopLists(routeId);
  }
  return detours;
}

/** One result per stop, from the cache, from storage or in batches from the server. Null where the request failed. */
export async function loadDetours(routeId: string, stops: Stop[]): Promise<(Detour | null)[]> {
  await Promise.all(
    stops.map((stop) => restoreQueryData(buildQueryKey(routeId, stop), () => readDetour(routeId, stop))),
  );
  const readCache = (stop: Stop): Detour | null =>
    queryClient.getQueryData<Detour>(buildQueryKey(routeId, stop)) ?? null;
  const uncachedStops = stops.filter((stop) => readCache(stop) === null);
  await Promise.allSettled(
    splitIntoChunks(uncachedStops, MAX_BATCH_SIZE).map((batch) => downloadDetours(routeId, batch)),
  );
  return stops.map(readCache);
}

function flushQueue(): void {
  const requests = queuedRequests.filter(({ signal }) => !signal.aborted);
  queuedRequests = [];
  new Set(requests.map(({ routeId }) => routeId)).forEach(async (routeId) => {
    const routeRequests = requests.filter((request) => request.routeId === routeId);
    const detours = await loadDetours(
      routeId,
      routeRequests.map(({ stop }) => stop),
    );
    routeRequests.forEach(({ resolve }, index) => resolve(detours[index]));
  });
}

async function enqueueRequest(routeId: string, stop: Stop, signal: AbortSignal): Promise<Detour> {
  const detour = await new Promise<Detour | null>((resolve) => {
    queuedRequests.push({ routeId, stop, signal, resolve });
    clearTimeout(flushTimer);
    flushTimer = setTimeout(flushQueue, BATCH_DEBOUNCE_MS);
  });
  if (detour === null) {
    throw new Error(`No detour received: placeId=${stop.place.id}, routeMile=${stop.routeMile}`);
  }
  return detour;
}

/** The detour of a mounted row. A null `routeId` sends no request. */
export function useDetour(routeId: string | null, stop: Stop): UseQueryResult<Detour> {
  return useQuery({
    queryKey: buildQueryKey(routeId, stop),
    queryFn: routeId === null ? skipToken : ({ signal }) => enqueueRequest(routeId, stop, signal),
    staleTime: Infinity,
  });
}

/** The detour's encoded polyline, which rows do not request. A null `routeId` sends no request. */
export function useDetourGeometry(routeId: string | null, stop: Stop): string | null | undefined {
  const { data: detours } = useQuery({
    queryKey: [...buildQueryKey(routeId, stop), 'geometry'],
    queryFn: routeId === null ? skipToken : () => downloadDetours(routeId, [stop], true),
    staleTime: Infinity,
  });
  return detours?.at(0)?.geometry;
}
