export type FuelType = 'gas' | 'diesel';
export type UnitSystem = 'imperial' | 'metric';

export interface Coordinate {
  lat: number;
  lon: number;
}

export interface ErrorBody {
  code: string;
  message: string;
  fieldErrors: Record<string, string>;
  /** The leg that cannot be routed. */
  legIndex?: number | null;
}

export interface Rig {
  heightIn: number;
  lengthFt: number;
  widthIn: number;
  weightLb: number;
  fuelType: FuelType;
  rangeMi: number;
  units: UnitSystem;
  isTowing: boolean;
}

export interface RigProfile extends Rig {
  id: string;
  name: string;
  disclaimerAcceptedAt: string;
}

// POST /route, GET /routes/{routeId}

export interface RouteWaypoint extends Coordinate {
  /** Makes the route reach the place by its own access road. */
  placeId?: string | null;
  /** Direction of travel at this point, for a re-plan while driving. */
  headingDeg?: number | null;
}

export interface AvoidedRoad extends Coordinate {
  headingDeg: number;
  roadName?: string | null;
}

export interface RouteRequest {
  rig: Rig;
  waypoints: RouteWaypoint[];
  avoidedRoads?: AvoidedRoad[];
}

export interface RouteLeg {
  distanceMi: number;
  durationMin: number;
  startRouteMile: number;
  endRouteMile: number;
  /** Indexes into the decoded `routeGeometry`. A leg starts at the previous leg's end point. */
  startPointIndex: number;
  endPointIndex: number;
}

export type ManeuverKind =
  | 'depart'
  | 'arrive'
  | 'straight'
  | 'slight_left'
  | 'slight_right'
  | 'left'
  | 'right'
  | 'sharp_left'
  | 'sharp_right'
  | 'u_turn_left'
  | 'u_turn_right'
  | 'ramp_left'
  | 'ramp_right'
  | 'exit_left'
  | 'exit_right'
  | 'keep_left'
  | 'keep_right'
  | 'merge'
  | 'roundabout'
  | 'roundabout_exit'
  | 'ferry';

/** Each leg starts with a `depart` maneuver and ends with an `arrive` maneuver. */
export interface Maneuver extends Coordinate {
  index: number;
  legIndex: number;
  kind: ManeuverKind;
  instruction: string;
  /** This maneuver alone, with no distance, so that it suits either unit system. */
  spokenInstruction: string;
  roadName: string | null;
  exitNumber: string | null;
  /** Distance and time from this maneuver to the next. */
  distanceMi: number;
  durationMin: number;
  routeMile: number;
  pointIndex: number;
}

export type RestrictionKind =
  | 'height'
  | 'width'
  | 'length'
  | 'weight'
  | 'axle_load'
  | 'motor_vehicle_ban'
  | 'motorhome_ban'
  | 'trailer_ban'
  | 'truck_ban'
  | 'ford'
  | 'rough_road';

export interface RestrictionSummary extends Coordinate {
  kind: RestrictionKind;
  /** Inches for height and width, feet for length, pounds for weight and axle load. Null for a ban or an unmeasured low clearance. */
  value: number | null;
  roadName: string | null;
}

export interface PassedRestriction extends RestrictionSummary {
  routeMile: number;
}

export interface RouteCheck {
  restrictionCount: number;
  lowestClearance: PassedRestriction | null;
  lowestWeightRestriction: PassedRestriction | null;
  avoidedRestrictions: RestrictionSummary[];
}

export type RouteWarning = Coordinate & { routeMile: number; legIndex: number; roadName: string | null } & (
    | { kind: 'sharp_turn' }
    | { kind: 'u_turn' }
    | { kind: 'turn_around'; waypointIndex: number }
    | { kind: 'low_clearance'; heightIn: number }
    | { kind: 'unmeasured_clearance' }
    | { kind: 'unreadable_restriction'; restrictionKind: RestrictionKind; tagValue: string }
    | { kind: 'unpaved'; distanceMi: number }
    | { kind: 'rough_road' }
    | { kind: 'ford' }
    | { kind: 'ferry' }
    | { kind: 'seasonal_closure' }
    | { kind: 'truck_ban' }
    | { kind: 'ends_short'; waypointIndex: number; distanceMi: number }
  );

export interface Route {
  routeId: string;
  routeGeometry: string;
  distanceMi: number;
  durationMin: number;
  legs: RouteLeg[];
  maneuvers: Maneuver[];
  warnings: RouteWarning[];
  check: RouteCheck;
}

// GET /routes/{routeId}/avoided-restrictions: the restrictions that the rig breaks on a car's route
// between the same waypoints, together with `check.avoidedRestrictions`.
export interface AvoidedRestrictionList {
  avoidedRestrictions: RestrictionSummary[];
}

// Places

export type PlaceKind = 'campground' | 'rv_park' | 'overnight_other' | 'fuel';
export type Hookups = 'none' | 'electric' | 'water' | 'full' | 'unknown';
export type Amenity = 'diesel' | 'propane' | 'dump_station' | 'drinking_water' | 'toilets' | 'showers' | 'wifi';

/** A place as lists show it. An unknown optional value is omitted. */
export interface PlaceSummary extends Coordinate {
  id: string;
  kind: PlaceKind;
  name: string;
  free: boolean | null;
  hookups: Hookups;
  isTruckStop: boolean;
  /** Set when `kind` is `overnight_other`. */
  overnightOption?: 'rest_area' | 'retailer' | null;
  /** Why a driver may be turned away. Planners pick such a stop last; a fleet-card station closes no fuel gap. */
  caveat?: 'membership' | 'fleet_card' | 'rv_access_unconfirmed' | null;
  amenities?: Amenity[];
  /** Fuels that the station is known not to sell. */
  unavailableFuelTypes?: FuelType[];
  maxLengthFt?: number | null;
  maxHeightIn?: number | null;
  maxWeightLb?: number | null;
  phone?: string | null;
}

/** Why a rig does not fit a stop. `restriction` is null only for `no_access`. */
export interface StopBlock {
  cause: 'place_restriction' | 'access_restriction' | 'no_access';
  restriction: RestrictionSummary | null;
}

// GET /places/{placeId}?heightIn=&lengthFt=&widthIn=&weightLb= (dimensions optional)
export interface PlaceDetail extends PlaceSummary {
  source: 'osm' | 'places';
  /** "Winslow, AZ", where known. */
  town: string | null;
  rating: number | null;
  website: string | null;
  /** In plain words, one line per rule: "Mon–Fri: 7:30 AM to 6 PM". */
  hours: string[] | null;
  maxStay: string | null;
  photoRefs: string[];
  fetchedAt: string;
  /** The place's own restriction that the given dimensions break. */
  block?: StopBlock | null;
}

export type StopCategory = 'overnight' | 'fuel';
export type Side = 'left' | 'right';

export interface Stop {
  place: PlaceSummary;
  routeMile: number;
  offRouteMi: number;
  side: Side;
  fits: boolean;
  blockReason: string | null;
  block?: StopBlock | null;
}

// GET /places/along?routeId=&category=
export interface StopList {
  stops: Stop[];
  isComplete: boolean;
  /** Set while `isComplete` is false. */
  incompleteReason?: 'loading_places' | 'places_unavailable' | 'checking_access' | 'access_check_unavailable' | null;
}

// GET /places/detours?routeId=&placeIds=a,b[&routeMiles=12.5,80.1][&includeGeometry=true]
// `routeMiles` selects the pass of each place; the default is its first pass. A place whose detour
// the router failed to compute is omitted.
export interface Detour {
  placeId: string;
  routeMile: number;
  /** Null when `block` is set. */
  detourMi: number | null;
  detourMin: number | null;
  exitNumber: string | null;
  block?: StopBlock | null;
  geometry?: string | null;
}

export interface DetourList {
  detours: Detour[];
}

// GET /places/explore?lat=&lon=&radiusMi=&free=&hookups=&offset=&heightIn=&lengthFt=&widthIn=&weightLb=
export interface ExplorePlace extends PlaceSummary {
  distanceMi: number;
  block?: StopBlock | null;
}

export interface ExplorePage {
  places: ExplorePlace[];
  nextOffset: number | null;
  totalCount: number;
  isComplete: boolean;
}

// GET /geocode?q=&lat=&lon=[&scope=regions]
export interface GeocodeResult extends Coordinate {
  /** "Denver, CO", "12 Main Street" or "Pine RV". */
  name: string;
  /** Town and state, for a second line. */
  description: string | null;
  kind: 'town' | 'region' | 'address' | 'landmark' | PlaceKind;
  placeId: string | null;
}

export interface GeocodeResultList {
  results: GeocodeResult[];
}

// GET /weather/{placeId}
export interface ForecastDay {
  /** Local date, YYYY-MM-DD. */
  date: string;
  condition: string;
  highF: number | null;
  lowF: number | null;
  windMph: number | null;
}

export interface WeatherSnapshot {
  placeId: string;
  fetchedAt: string;
  tempF: number | null;
  condition: string;
  windMph: number | null;
  alerts: string[];
  /** False when the alert request failed, so that an empty `alerts` is not "no alerts". */
  areAlertsKnown: boolean;
  forecast: ForecastDay[];
}

// GET /events
export type ServerEvent =
  | { kind: 'stops_changed'; routeId: string }
  | { kind: 'account_changed' }
  /** Events may have been lost: the client refetches everything. */
  | { kind: 'resync' };

// Trips

export type TripStatus = 'draft' | 'planned' | 'active' | 'completed';
export type WaypointKind = 'origin' | 'destination' | 'via' | 'overnight' | 'fuel';

export interface Waypoint extends Coordinate {
  id: string;
  order: number;
  kind: WaypointKind;
  placeId: string | null;
  name: string;
  arrivedAt: string | null;
  /** Copied from the stop when it is added, for the offline directions sheet. */
  placeKind?: PlaceKind | null;
  side?: Side | null;
  exitNumber?: string | null;
  phone?: string | null;
}

export interface DailyDrivingMaximum {
  unit: 'hours' | 'miles';
  value: number;
}

export interface Trip {
  id: string;
  /** Empty until the driver types one. */
  title: string;
  rigId: string;
  status: TripStatus;
  createdAt: string;
  updatedAt: string;
  waypoints: Waypoint[];
  /** `routeId` to `routeOutline` are null while the trip is a draft. */
  routeId: string | null;
  distanceMi: number | null;
  durationMin: number | null;
  /** The rig that the route was checked for. */
  plannedRig: Rig | null;
  /** A polyline of at most 48 points, so that the trip list loads no route. */
  routeOutline: string | null;
  avoidedRoads: AvoidedRoad[];
  dailyDrivingMaximum: DailyDrivingMaximum | null;
  /** When the signage disclaimer was accepted on this trip's first Go. */
  disclaimerAcceptedAt: string | null;
}
