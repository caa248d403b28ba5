import { buildTrip, buildWaypoint } from '../../testing/builders';
import { MAX_NAME_LENGTH, MAX_WAYPOINT_COUNT } from '../api/limits';
import { canMoveWaypoint, createWaypoint, insertWaypoint, moveWaypoint, replaceWaypoint } from './waypoints';

const [origin, destination] = buildTrip().waypoints;
const camp = buildWaypoint({ id: 'camp', kind: 'overnight', placeKind: 'rv_park' });
const reachedCamp = { ...camp, arrivedAt: '2027-01-05T00:00:00Z' };

test('a stop that is moved to the end becomes the destination', () => {
  expect(moveWaypoint([origin, camp, destination], 1, 2)).toMatchObject([
    { id: origin.id, kind: 'origin', order: 0 },
    { id: destination.id, kind: 'via', order: 1 },
    { id: camp.id, kind: 'destination', order: 2 },
  ]);
});

test('a campground that is moved back from the end is an overnight stop again', () => {
  const moved = moveWaypoint([origin, camp, destination], 1, 2);

  expect(moveWaypoint(moved, 2, 1)[1]).toMatchObject(camp);
});

describe('an edit that can reverse the direction of travel clears the side and exit of a stop', () => {
  const waypoints = [origin, { ...camp, side: 'right' as const, exitNumber: '195' }, destination];

  test('moving a waypoint', () => {
    expect(moveWaypoint(waypoints, 0, 2)[0]).toMatchObject({ id: camp.id, side: null, exitNumber: null });
  });

  test('replacing a waypoint', () => {
    expect(replaceWaypoint(waypoints, origin.id, destination)[1]).toMatchObject({ side: null, exitNumber: null });
  });
});

test('no waypoint can move before a reached one', () => {
  expect(canMoveWaypoint([origin, reachedCamp, destination], 2, 1)).toBe(false);
});

test('an insertion among reached waypoints goes after them', () => {
  const waypoints = insertWaypoint([origin, reachedCamp, destination], buildWaypoint({ id: 'new' }), 1);

  expect(waypoints.map(({ id }) => id)).toEqual([origin.id, camp.id, 'new', destination.id]);
});

test('an insertion above the waypoint limit is refused', () => {
  const waypoints = [origin, ...Array(MAX_WAYPOINT_COUNT - 2).fill(camp), destination];

  expect(() => insertWaypoint(waypoints, camp, 1)).toThrow('A trip can have up to 50 stops');
});

test('a long name is truncated between characters', () => {
  const { name } = createWaypoint({ ...camp, name: '🚐'.repeat(MAX_NAME_LENGTH + 1) });

  expect(name).toBe('🚐'.repeat(MAX_NAME_LENGTH));
});
