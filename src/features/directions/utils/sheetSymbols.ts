import type { ManeuverKind, WaypointKind } from '../../../shared/api/types';

// Stroked SVG paths instead of the icon font, so that the printed document needs no external asset.
export const SYMBOL_VIEW_BOX = '0 0 24 24';
export const SYMBOL_STROKE_WIDTH = 2.4;

const STRAIGHT = 'M12 21V4M6 10l6-6 6 6';
const BEAR_LEFT = 'M16 21v-7L7 5M7 12V5h7';
const BEAR_RIGHT = 'M8 21v-7l9-9M17 12V5h-7';
const ROUNDABOUT = 'M12 22v-4a4 4 0 1 0 0-8 4 4 0 1 0 0 8M12 10V2M8.5 5.5L12 2l3.5 3.5';
const PIN = 'M12 21.5C8 16.5 5.5 13 5.5 9.5a6.5 6.5 0 0 1 13 0c0 3.5-2.5 7-6.5 12zM12 9.4v.2';

export const WARNING_SYMBOL = 'M12 3L2 21h20zM12 10v4M12 17.4v.2';

export const MANEUVER_SYMBOLS: Record<ManeuverKind, string> = {
  depart: STRAIGHT,
  arrive: PIN,
  straight: STRAIGHT,
  slight_left: BEAR_LEFT,
  slight_right: BEAR_RIGHT,
  left: 'M18 21v-8a4 4 0 0 0-4-4H4M9 4L4 9l5 5',
  right: 'M6 21v-8a4 4 0 0 1 4-4h10M15 4l5 5-5 5',
  sharp_left: 'M18 21V4L5 17M5 10v7h7',
  sharp_right: 'M6 21V4l13 13M19 10v7h-7',
  u_turn_left: 'M19 21V9a5.5 5.5 0 0 0-11 0v9M3 13l5 5 5-5',
  u_turn_right: 'M5 21V9a5.5 5.5 0 0 1 11 0v9M11 13l5 5 5-5',
  ramp_left: BEAR_LEFT,
  ramp_right: BEAR_RIGHT,
  exit_left: BEAR_LEFT,
  exit_right: BEAR_RIGHT,
  keep_left: BEAR_LEFT,
  keep_right: BEAR_RIGHT,
  merge: 'M6 21l6-7 6 7M12 14V3M7 8l5-5 5 5',
  roundabout: ROUNDABOUT,
  roundabout_exit: BEAR_RIGHT,
  ferry: 'M3 13h18l-3 7H6zM7 13V8h10v5M12 8V4',
};

export const WAYPOINT_SYMBOLS: Record<WaypointKind, string> = {
  origin: 'M12 5a7 7 0 1 0 0 14 7 7 0 1 0 0-14',
  via: PIN,
  fuel: 'M4 21V3h10v18M2 21h14M4 10h10M14 14h3v2a2 2 0 0 0 4 0V8l-3-3',
  overnight: 'M10 3a9 9 0 1 0 11 11A8.5 8.5 0 0 1 10 3z',
  destination: 'M5 22V3h15l-4 5 4 5H5',
};
