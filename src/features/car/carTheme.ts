import type { Unsubscribe } from '../../shared/services/device';
import type { MapTheme } from '../../shared/theme';
import { usePreferencesStore } from '../../store/preferences';
import { usePositionStore } from '../navigation/guidance/positionStore';
import { selectMapTheme } from '../navigation/utils/mapTheme';
import { useCarStore } from './carStore';

export function getCarTheme(): MapTheme {
  return selectMapTheme({
    source: usePreferencesStore.getState().mapThemeSource,
    systemTheme: useCarStore.getState().systemTheme,
    position: usePositionStore.getState().fix,
    nowMs: Date.now(),
  });
}

/** Each fix counts as a change, since timers stop on a locked iPhone. */
export function subscribeToThemeInputs(listener: () => void): Unsubscribe {
  const unsubscribeFunctions = [
    usePreferencesStore.subscribe(listener),
    useCarStore.subscribe(listener),
    usePositionStore.subscribe(({ fix }, previousState) => fix !== previousState.fix && listener()),
  ];
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
