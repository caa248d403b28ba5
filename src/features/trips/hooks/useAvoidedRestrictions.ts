import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { AvoidedRestrictionList } from '../../../shared/api/types';
import { sendRequest } from '../../../store/session/sendRequest';

/** Separate from planning, since the server needs a second route, for a car, to answer. */
export function useAvoidedRestrictions(routeId: string): UseQueryResult<AvoidedRestrictionList> {
  return useQuery({
    queryKey: ['avoidedRestrictions', routeId],
    queryFn: ({ signal }) =>
      sendRequest<AvoidedRestrictionList>({ url: `/routes/${routeId}/avoided-restrictions`, signal }),
    staleTime: Infinity,
  });
}
