export const MAX_NAME_LENGTH = 200;
export const MAX_WAYPOINT_COUNT = 50;
export const MAX_TRIP_COUNT = 500;
