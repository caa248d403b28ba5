import { create } from 'zustand';
import type { MapTheme } from '../../shared/theme';
import type { TripWarning } from '../../shared/trip/routeWarnings';
import type { PlanPosition } from '../navigation/utils/tripPlan';

/** What covers the car's map. */
export type CarScreen =
  | { kind: 'map' | 'trips' | 'arrival' | 'stopOptions' | 'endConfirmation' }
  | TripStartScreen
  | { kind: 'notice'; title: string; detail: string };

/** The steps from choosing a trip to guidance. */
export interface TripStartScreen {
  kind: 'tripStart';
  step: 'preview' | 'disclaimer' | 'starting';
  tripId: string;
  position: PlanPosition;
  warnings: TripWarning[];
}

interface CarState {
  screen: CarScreen;
  systemTheme: MapTheme;
}

export const useCarStore = create<CarState>(() => ({ screen: { kind: 'map' }, systemTheme: 'night' }));

export function showScreen(screen: CarScreen): void {
  useCarStore.setState({ screen });
}

export function showMap(): void {
  showScreen({ kind: 'map' });
}

export function showTrips(): void {
  showScreen({ kind: 'trips' });
}
