import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queryClient } from '../../shared/api/queryClient';
import type { Route } from '../../shared/api/types';
import { sendRequest } from '../session/sendRequest';
import { listKeys, readRecord, removeRecords, writeRecord } from '../storage';

const KEY_PREFIX = 'account/route/';

export async function downloadRoute(routeId: string): Promise<Route> {
  const route = await sendRequest<Route>({ url: `/routes/${routeId}` });
  await writeRecord(`${KEY_PREFIX}${routeId}`, route);
  return route;
}

async function readOrDownloadRoute(routeId: string): Promise<Route> {
  return (await readRecord<Route>(`${KEY_PREFIX}${routeId}`)) ?? downloadRoute(routeId);
}

export async function listStoredRouteIds(): Promise<string[]> {
  return (await listKeys(KEY_PREFIX)).map((key) => key.slice(KEY_PREFIX.length));
}

export function removeStoredRoutes(routeIds: string[]): Promise<void> {
  return removeRecords(routeIds.map((routeId) => `${KEY_PREFIX}${routeId}` as const));
}

export async function saveRoute(route: Route): Promise<void> {
  queryClient.setQueryData(['route', route.routeId], route);
  await writeRecord(`${KEY_PREFIX}${route.routeId}`, route);
}

/** Reads a route from memory or storage, or downloads one that another phone planned. */
export function loadRoute(routeId: string): Promise<Route> {
  return queryClient.fetchQuery({
    queryKey: ['route', routeId],
    queryFn: () => readOrDownloadRoute(routeId),
    staleTime: Infinity,
  });
}

export function useStoredRoute(routeId: string | null | undefined): UseQueryResult<Route> {
  return useQuery({
    queryKey: ['route', routeId],
    queryFn: routeId ? () => readOrDownloadRoute(routeId) : skipToken,
    staleTime: Infinity,
  });
}
