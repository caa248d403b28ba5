import type { Rig, Route, Trip } from '../../../shared/api/types';
import type { FuelGap } from '../../../shared/trip/fuelGaps';

export type SheetRowKind = 'header' | 'notice' | 'section' | 'warning' | 'leg' | 'maneuver' | 'stop' | 'credit';

export interface SheetStep {
  number: number;
  /** The distance to the next step. An arrival has none. */
  distance?: string;
  routeMile: string;
}

/** A block that is never split across pages. */
export interface SheetRow {
  kind: SheetRowKind;
  text: string;
  details: string[];
  symbolPath?: string;
  step?: SheetStep;
}

/** The view model of the screen, the printed document and the images. All values are plain text. */
export interface DirectionsSheet {
  title: string;
  rows: SheetRow[];
}

export interface SheetInput {
  trip: Trip;
  route: Route;
  rig: Rig;
  /** Null when fuel along the route has not been checked. */
  fuelGaps: FuelGap[] | null;
}
