import { useCallback, useMemo, useState } from 'react';
import type { StopCategory } from '../../../shared/api/types';
import { findNearestStop } from '../../places/utils/routeWaypoints';
import type { ListedStop } from '../utils/listedStops';
import { matchesFilters, type StopFilter } from '../utils/stopFilters';
import { useRouteStops, type PlannedTrip, type RouteStops } from './useRouteStops';

interface Selection {
  key: string | null;
  /** Selects the nearest stop when none has `key`. */
  routeMile: number;
  /** False when the list itself made the selection. */
  shouldScroll: boolean;
}

/** The state that one tab's map, rail and list share. */
export interface StopTab extends RouteStops {
  category: StopCategory;
  /** The stops that fit the rig and match the filters. */
  stops: ListedStop[];
  filters: StopFilter[];
  setFilters: (filters: StopFilter[]) => void;
  selection: Selection;
  selectedStop: ListedStop | undefined;
  /** Selects a stop and scrolls to its row, clearing the filters if they hide it. */
  revealStop: (stop: ListedStop) => void;
  /** Selects a stop whose row is already in view. */
  selectStop: (stop: ListedStop) => void;
}

export function useStopTab(plannedTrip: PlannedTrip, category: StopCategory, initialMile: number): StopTab {
  const routeStops = useRouteStops(plannedTrip, category);
  const { allStops } = routeStops;
  const [filters, setActiveFilters] = useState<StopFilter[]>([]);
  const [selection, setSelection] = useState<Selection>({ key: null, routeMile: initialMile, shouldScroll: true });

  const stops = useMemo(
    () => allStops.filter((stop) => stop.fits && matchesFilters(stop, filters)),
    [allStops, filters],
  );
  const selectedStop = useMemo(
    () => stops.find(({ key }) => key === selection.key) ?? findNearestStop(stops, selection.routeMile),
    [stops, selection],
  );

  const setFilters = useCallback((nextFilters: StopFilter[]) => {
    setActiveFilters(nextFilters);
    setSelection((previousSelection) => ({ ...previousSelection, shouldScroll: true }));
  }, []);
  const revealStop = useCallback((stop: ListedStop) => {
    setActiveFilters((previousFilters) => (matchesFilters(stop, previousFilters) ? previousFilters : []));
    setSelection({ key: stop.key, routeMile: stop.routeMile, shouldScroll: true });
  }, []);
  const selectStop = useCallback(
    ({ key, routeMile }: ListedStop) => setSelection({ key, routeMile, shouldScroll: false }),
    [],
  );

  return { ...routeStops, category, stops, filters, setFilters, selection, selectedStop, revealStop, selectStop };
}
