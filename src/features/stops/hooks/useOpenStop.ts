import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { Stop, StopCategory } from '../../../shared/api/types';

/** Returns a function that opens a stop's Place Detail. */
export function useOpenStop(tripId: string, category: StopCategory): (stop: Stop) => void {
  const navigation = useNavigation();
  return useCallback(
    (stop) => navigation.navigate('PlaceDetail', { source: 'route', tripId, category, stop }),
    [navigation, tripId, category],
  );
}
