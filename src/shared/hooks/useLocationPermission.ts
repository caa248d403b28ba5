import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { queryClient } from '../api/queryClient';
import { useServices } from '../services';
import type { LocationPermission } from '../services/device';

const QUERY_KEY = ['locationPermission'];

interface LocationPermissionState {
  /** Undefined until first read. Read again whenever the app returns to the foreground. */
  permission: LocationPermission | undefined;
  requestPermission: () => Promise<LocationPermission>;
}

export function useLocationPermission(): LocationPermissionState {
  const { location } = useServices();
  const { data: permission } = useQuery({ queryKey: QUERY_KEY, queryFn: () => location.getPermission() });
  const requestPermission = useCallback(async () => {
    const result = await location.requestPermission();
    queryClient.setQueryData(QUERY_KEY, result);
    return result;
  }, [location]);
  return { permission, requestPermission };
}
