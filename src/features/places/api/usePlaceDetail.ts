import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { PlaceDetail } from '../../../shared/api/types';
import { sendRequest } from '../../../store/session/sendRequest';

const STALE_TIME_MS = 60 * 60_000;

export function usePlaceDetail(placeId: string): UseQueryResult<PlaceDetail> {
  return useQuery({
    queryKey: ['place', placeId],
    queryFn: ({ signal }) => sendRequest<PlaceDetail>({ url: `/places/${encodeURIComponent(placeId)}`, signal }),
    staleTime: STALE_TIME_MS,
  });
}
