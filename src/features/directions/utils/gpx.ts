import { create } from 'xmlbuilder';
import type { Coordinate, Route, Trip } from '../../../shared/api/types';
import { joinFacts } from '../../../shared/format/joinFacts';
import { getRouteLine } from '../../../shared/geometry/routeLine';
import { OSM_COPYRIGHT_URL } from '../../../shared/map/AppMap';
import { getTripTitle } from '../../../shared/trip/tripTitle';
import { listStopDetails } from './stopDetails';

const COORDINATE_DECIMAL_COUNT = 6;
/** XML 1.0 has no escape for control characters, unpaired surrogates, U+FFFE or U+FFFF. */
const INVALID_CHARACTER = /^[\u0000-\u001F\uD800-\uDFFF\uFFFE\uFFFF]$/;

function replaceInvalidCharacters(text: string): string {
  return Array.from(text, (codePoint) => (INVALID_CHARACTER.test(codePoint) ? ' ' : codePoint)).join('');
}

function buildPositionAttributes({ lat, lon }: Coordinate): Record<string, string> {
  return { '@lat': lat.toFixed(COORDINATE_DECIMAL_COUNT), '@lon': lon.toFixed(COORDINATE_DECIMAL_COUNT) };
}

/** GPX 1.1 with waypoints and a track. It has no `rte`, which a GPS would recalculate without the rig's dimensions. */
export function renderGpx(trip: Trip, route: Route): string {
  const name = replaceInvalidCharacters(getTripTitle(trip));
  const gpx = {
    '@xmlns': 'http://www.topografix.com/GPX/1/1',
    '@version': '1.1',
    '@creator': 'Pullthru',
    metadata: { name, copyright: { '@author': 'OpenStreetMap contributors', license: OSM_COPYRIGHT_URL } },
    wpt: trip.waypoints.map((waypoint, waypointIndex) => ({
      ...buildPositionAttributes(waypoint),
      name: replaceInvalidCharacters(waypoint.name),
      desc: replaceInvalidCharacters(joinFacts(listStopDetails(trip.waypoints, waypointIndex, route))),
      type: waypoint.kind,
    })),
    trk: { name, trkseg: { trkpt: getRouteLine(route).points.map(buildPositionAttributes) } },
  };
  return create({ gpx }, { encoding: 'UTF-8' }).end({ pretty: true });
}
