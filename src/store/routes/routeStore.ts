import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queryClient } from '../../shared/api/queryClient';
import type { Route } from '../../shared/api/types';
import { sendRequest } from '../session/sendRequest';
import { readRecord, writeRecord } from '../storage';

const KEY_PREFIX = 'account/route/';

async function readOrDownloadRoute(routeId: string): Promise<Route> {
  const savedRoute = await readRecord<Route>(`${KEY_PREFIX}${routeId}`);
  if (savedRoute !== null) {
    return savedRoute;
  }
  const route = await sendRequest<Route>({ url: `/routes/${routeId}` });
  await writeRecord(`${KEY_PREFIX}${routeId}`, route);
  return route;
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
