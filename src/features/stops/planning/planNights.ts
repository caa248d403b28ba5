import type { DailyDrivingMaximum, Route, Stop } from '../../../shared/api/types';
import { getPlaceType, hasHookups, type PlaceType } from '../../places/utils/placeType';
import { GAP_TOLERANCE_RATIO, OVERNIGHT_TOLERANCE_RATIO } from '../utils/dayEnds';
import { buildDayScale } from '../utils/routeScale';
import { planStops, type DetourChecks, type PlanInput, type PlanInterval } from './planStops';

/** A day runs over the maximum rather than being split into one shorter than this share of it. */
const MIN_DAY_RATIO = 0.2;

/** The server's name for a campground that has none. A driver cannot look it up or book it. */
const FALLBACK_NAME = 'Unnamed campground';

// Costs are in minutes of driving.
const TYPE_COSTS: Record<PlaceType, number> = {
  rv_park: 0,
  campground: 8,
  truck_stop: 25,
  fuel: 25,
  retailer: 30,
  rest_area: 35,
};
const NO_HOOKUPS_COST = 4;
const NO_PHONE_COST = 4;
const NO_NAME_COST = 15;
/** The cost of stopping at the very start of a day. It falls to zero at the daily maximum. */
const SHORT_DAY_COST = 80;
/** Above 1, so that two slightly short days cost less than one very short day. */
const SHORT_DAY_EXPONENT = 1.25;

function getOvernightCost({ place }: Stop): number {
  return (
    TYPE_COSTS[getPlaceType(place)] +
    (hasHookups(place) ? 0 : NO_HOOKUPS_COST) +
    (place.phone ? 0 : NO_PHONE_COST) +
    (place.name === FALLBACK_NAME ? NO_NAME_COST : 0)
  );
}

/** The fewest overnight stops that keep every day, detours included, within `maximum`. */
export function planNights(
  input: PlanInput & DetourChecks,
  route: Route,
  maximum: DailyDrivingMaximum,
): PlanInterval[] {
  return planStops(input, {
    category: 'overnight',
    scale: buildDayScale(route, maximum),
    detourShare: 0.5,
    minEdgeLength: maximum.value * MIN_DAY_RATIO,
    maxEdgeLength: maximum.value,
    gapTolerance: maximum.value * GAP_TOLERANCE_RATIO,
    isCandidate: ({ fits }) => fits,
    isExistingStop: ({ kind }) => kind === 'overnight',
    existingStopTolerance: maximum.value * OVERNIGHT_TOLERANCE_RATIO,
    getStopCost: getOvernightCost,
    getEdgeCost: (dayLength) => SHORT_DAY_COST * Math.abs(1 - dayLength / maximum.value) ** SHORT_DAY_EXPONENT,
  });
}
