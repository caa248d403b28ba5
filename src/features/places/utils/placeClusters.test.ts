import { containsCoordinate } from '../../../shared/geometry/bounds';
import { getCameraBounds } from '../../../shared/geometry/mercator';
import { buildClusterQuery, getExpansionCamera } from './placeClusters';

const CENTER = { lat: 0, lon: 0 };
const MAP_SIZE = { width: 400, height: 200 };

function buildViewport(zoom: number) {
  const camera = { center: CENTER, zoom };
  return { ...camera, bounds: getCameraBounds(camera, MAP_SIZE), isUserGesture: false };
}

test.each([
  [30, 7, 1],
  [30, 7.75, 1],
  [45, 7, 2],
  [45, 7.75, 2],
  [1, 19, 2],
])('two places that are %d points apart at zoom %d make %d markers', (distance, zoom, expectedCount) => {
  const { bounds } = buildViewport(zoom);
  const lon = ((bounds.east - bounds.west) * distance) / MAP_SIZE.width;

  expect(buildClusterQuery([CENTER, { lat: 0, lon }], zoom)(bounds)).toHaveLength(expectedCount);
});

test('an expanded cluster is split, with all its places in view', () => {
  const places = [CENTER, { lat: 0.05, lon: 0.02 }, { lat: 0.1, lon: 0.1 }];

  const { center, zoom = 0 } = getExpansionCamera(places, buildViewport(7));

  const bounds = getCameraBounds({ center, zoom }, MAP_SIZE);
  expect(places.filter((place) => containsCoordinate(bounds, place))).toEqual(places);
  expect(buildClusterQuery(places, zoom)(bounds)).toHaveLength(3);
});

test('a cluster of identical coordinates zooms in on each press', () => {
  const zooms = [7, 16, 17].map((zoom) => getExpansionCamera([CENTER, CENTER], buildViewport(zoom)).zoom);

  expect(zooms).toEqual([16, 17, 18]);
});
