import { screen, waitFor } from '@testing-library/react-native';
import type { ExplorePage, ExplorePlace } from '../../../shared/api/types';
import { METERS_PER_MILE } from '../../../shared/format/units';
import { measureDistanceM, moveCoordinate } from '../../../shared/geometry/distance';
import { buildPlace, FLAGSTAFF, KINGMAN } from '../../../testing/builders';
import type { Handler } from '../../../testing/fakeApi';
import { renderApp } from '../../../testing/renderApp';

export const EXPLORE_ENDPOINT = 'GET /places/explore';
export const EXPLORE_STACK = [{ name: 'Explore' as const }];

export function buildCamp(
  name: string,
  milesEastOfKingman: number,
  overrides: Partial<ExplorePlace> = {},
): ExplorePlace {
  const coordinate = moveCoordinate(KINGMAN, 90, milesEastOfKingman * METERS_PER_MILE);
  return { ...buildPlace({ id: name, name, ...coordinate }), distanceMi: 0, ...overrides };
}

const CAMPS = [
  buildCamp('Paid Camp', 2, { free: false, hookups: 'full' }),
  buildCamp('Untagged Camp', -22),
  buildCamp('Free Camp', 40, { free: true }),
  buildCamp('Distant Free Camp', 70, { free: true }),
  buildCamp('Flagstaff Camp', 135),
];

export function createExploreHandler(camps = CAMPS, pageSize = 50): Handler {
  return ({ params }): ExplorePage => {
    const matches = camps
      .map((camp) => ({ ...camp, distanceMi: measureDistanceM(params, camp) / METERS_PER_MILE }))
      .filter((camp) => camp.distanceMi <= params.radiusMi)
      .filter((camp) => (!params.free || camp.free) && (!params.hookups || camp.hookups === 'full'));
    const endOffset = params.offset + pageSize;
    const nextOffset = endOffset < matches.length ? endOffset : null;
    return {
      places: matches.slice(params.offset, endOffset),
      nextOffset,
      totalCount: matches.length,
      isComplete: true,
    };
  };
}

/** Opens Explore on a phone in Kingman. */
export function renderExplore({ handlers, ...options }: Parameters<typeof renderApp>[0] = {}) {
  const flagstaff = { ...FLAGSTAFF, name: 'Flagstaff, AZ', description: null, kind: 'town', placeId: null };
  return renderApp({
    stack: EXPLORE_STACK,
    handlers: {
      [EXPLORE_ENDPOINT]: createExploreHandler(),
      'GET /geocode': ({ params }) => ({ results: flagstaff.name.startsWith(params.q) ? [flagstaff] : [] }),
      ...handlers,
    },
    ...options,
  });
}

export function expectListedCamps(expectedNames: string[]) {
  return waitFor(() =>
    expect(screen.queryAllByText(/ Camp$/).map((text) => text.props.children)).toEqual(expectedNames),
  );
}
