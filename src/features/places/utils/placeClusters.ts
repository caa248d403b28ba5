import Supercluster from 'supercluster';
import type { Coordinate } from '../../../shared/api/types';
import { getBounds, getBoundsCenter, type Bounds } from '../../../shared/geometry/bounds';
import { TILE_SIZE } from '../../../shared/geometry/mercator';
import type { MapCamera, MapViewport } from '../../../shared/services/map';

/** In points. */
const CLUSTER_RADIUS = 38;
const MAX_CLUSTER_ZOOM = 17;
/** The share of the viewport added on each side, so that a short pan shows pins at once. */
const OVERSCAN_RATIO = 0.25;
/** The share of the viewport that an expanded cluster fills. */
const EXPANSION_FILL_RATIO = 0.7;
const MAX_EXPANSION_ZOOM = 16;

export interface PlaceCluster<Place> {
  center: Coordinate;
  /** One or more, in the order in which they were indexed. */
  places: Place[];
}

function getOverscanBox({ west, south, east, north }: Bounds): [number, number, number, number] {
  const lonMargin = (east - west) * OVERSCAN_RATIO;
  const latMargin = (north - south) * OVERSCAN_RATIO;
  return [west - lonMargin, south - latMargin, east + lonMargin, north + latMargin];
}

/** Indexes `places` for one zoom, and returns a function that lists the clusters in and near its bounds. */
export function buildClusterQuery<Place extends Coordinate>(
  places: readonly Place[],
  zoom: number,
): (bounds: Bounds) => PlaceCluster<Place>[] {
  const zoomLevel = Math.floor(zoom);
  const index = new Supercluster<{ placeIndex: number }, object>({
    // Supercluster rounds a zoom down, which would enlarge the radius on screen by up to twice.
    radius: CLUSTER_RADIUS / 2 ** (zoom - zoomLevel),
    extent: TILE_SIZE,
    minZoom: Math.min(zoomLevel, MAX_CLUSTER_ZOOM),
    maxZoom: Math.min(zoomLevel + 1, MAX_CLUSTER_ZOOM),
  }).load(
    places.map(({ lat, lon }, placeIndex) => ({
      type: 'Feature',
      properties: { placeIndex },
      geometry: { type: 'Point', coordinates: [lon, lat] },
    })),
  );
  return (bounds) =>
    index.getClusters(getOverscanBox(bounds), zoom).map(({ properties, geometry }) => {
      const placeIndices =
        'placeIndex' in properties
          ? [properties.placeIndex]
          : index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.placeIndex);
      const [lon, lat] = geometry.coordinates;
      placeIndices.sort((first, second) => first - second);
      return { center: { lat, lon }, places: placeIndices.map((placeIndex) => places[placeIndex]) };
    });
}

/** The camera that spreads a cluster's places over the viewport. It zooms in by at least one level. */
export function getExpansionCamera(places: Coordinate[], { bounds, zoom }: MapViewport): MapCamera {
  const clusterBounds = getBounds(places);
  const { west, south, east, north } = clusterBounds;
  const scale = Math.min((bounds.east - bounds.west) / (east - west), (bounds.north - bounds.south) / (north - south));
  const fittedZoom = Math.min(MAX_EXPANSION_ZOOM, zoom + Math.log2(scale * EXPANSION_FILL_RATIO));
  return { center: getBoundsCenter(clusterBounds), zoom: Math.max(zoom + 1, fittedZoom) };
}
