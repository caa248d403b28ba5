import type { ComponentType } from 'react';
import type { Coordinate, ManeuverKind } from '../api/types';
import type { IconName } from '../components/Icon';
import type { ManeuverDistance } from '../format/travel';
import type { MapTheme } from '../theme';
import type { Unsubscribe } from './device';
import type { EdgeInsets } from './map';

export interface CarAction {
  /** Must change with what `onPress` does: a display keeps the callback of a control that looks the same. */
  label: string;
  onPress: () => void;
}

export type CarActions = [CarAction] | [CarAction, CarAction];

export interface CarMapButton extends CarAction {
  icon: IconName;
}

export interface CarEstimate {
  distance: ManeuverDistance;
  durationMin: number;
}

/** The drive to the next stop. */
export interface CarLeg {
  /** Changes with the route and with the stop. */
  id: string;
  origin: Coordinate;
  stop: Coordinate & { name: string };
  estimate: CarEstimate;
}

export interface CarManeuver {
  /** Must change with every field but `estimate`: CarPlay draws a maneuver once per id. */
  id: string;
  kind: ManeuverKind;
  text: string;
  exitLabel: string | null;
  /** From the vehicle for the next maneuver, and from that maneuver for the following one. */
  estimate: CarEstimate;
}

export type CarBanner =
  | { kind: 'maneuver'; next: CarManeuver; following: CarManeuver | null }
  | { kind: 'message'; icon: IconName; title: string; detail: string | null };

/** A hazard ahead. A display announces it once, when its text changes. */
export interface CarAlert {
  icon: IconName;
  text: string;
}

export interface CarGuidance {
  leg: CarLeg;
  banner: CarBanner;
  alert: CarAlert | null;
}

/** `onDismiss` reports the car's own back button. */
export type CarOverlay = { onDismiss: () => void } & (
  | { kind: 'list'; title: string; rows: (CarAction & { id: string; detail: string })[]; emptyMessage: string }
  | { kind: 'preview'; title: string; detail: string; leg: CarLeg; start: CarAction }
  | { kind: 'message'; title: string; detail: string; actions: CarActions }
);

/** Everything that the car display shows over the map. */
export interface CarView {
  theme: MapTheme;
  guidance: CarGuidance | null;
  overlay: CarOverlay | null;
  actions: CarActions;
  mapButtons: [CarMapButton] | [CarMapButton, CarMapButton];
}

export interface CarMapProps {
  /** The parts of the display that the car's own controls cover. */
  insets: EdgeInsets;
}

export interface CarApp {
  /** Rendered in a React root of its own, without the providers of the phone's root. */
  Map: ComponentType<CarMapProps>;
  onConnect(): void;
  onDisconnect(): void;
  onSystemThemeChange(theme: MapTheme): void;
  /** The car ended the navigation session, for example to start its own. A disconnection does not count. */
  onNavigationCancel(): void;
  /** Android Auto's test drive mode: until disconnection, the app must simulate driving its routes. */
  onTestDriveEnable(): void;
}

export interface CarDisplay {
  /** Calls `app.onConnect` for a car that is already connected, too. */
  register(app: CarApp): Unsubscribe;
  /** Does nothing while no car is connected. */
  render(view: CarView): void;
}
