import { useMemo, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import Supercluster from 'supercluster';
import type { PlaceSummary, StopCategory } from '../../../shared/api/types';
import type { Bounds } from '../../../shared/geometry/bounds';
import { MapPin } from '../../../shared/map/MapPin';
import type { MapHandle, MapMarker, MapViewport } from '../../../shared/services/map';
import { SelectedPin } from '../components/SelectedPin';
import { getPlaceIcon } from '../utils/placeType';

/** `radius` is in points, since `extent` equals the map's tile size. */
const CLUSTER_OPTIONS = { radius: 30, extent: 256, maxZoom: 17 };
/** The share of the viewport added on each side, so that a short pan shows pins at once. */
const OVERSCAN_RATIO = 0.25;
const PIN_Z_INDEX = 2;
const SELECTED_PIN_Z_INDEX = 4;

interface PlaceMarkerOptions<Place extends PlaceSummary> {
  /** Without duplicates. Keep the array's identity stable: a new array is indexed again. */
  places: readonly Place[];
  category: StopCategory;
  /** Null until the map reports one. */
  viewport: MapViewport | null;
  selectedPlaceId: string | null;
  /** Pressing a cluster zooms this map in. */
  mapRef: RefObject<MapHandle | null>;
  onPlacePress: (place: Place) => void;
}

type ClusterIndex<Place> = Supercluster<{ place: Place }, object>;
type Feature<Place> = Supercluster.PointFeature<{ place: Place }> | Supercluster.ClusterFeature<object>;

function buildClusterIndex<Place extends PlaceSummary>(places: readonly Place[]): ClusterIndex<Place> {
  return new Supercluster<{ place: Place }, object>(CLUSTER_OPTIONS).load(
    places.map((place) => ({
      type: 'Feature',
      properties: { place },
      geometry: { type: 'Point', coordinates: [place.lon, place.lat] },
    })),
  );
}

function listPlaces<Place>(index: ClusterIndex<Place>, { properties }: Feature<Place>): Place[] {
  return 'place' in properties
    ? [properties.place]
    : index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.place);
}

function getOverscanBox({ west, south, east, north }: Bounds): [number, number, number, number] {
  const lonMargin = (east - west) * OVERSCAN_RATIO;
  const latMargin = (north - south) * OVERSCAN_RATIO;
  return [west - lonMargin, south - latMargin, east + lonMargin, north + latMargin];
}

/** Markers for the places in view, clustered where they collide. The selected place replaces its cluster. */
export function usePlaceMarkers<Place extends PlaceSummary>({
  places,
  category,
  viewport,
  selectedPlaceId,
  mapRef,
  onPlacePress,
}: PlaceMarkerOptions<Place>): MapMarker[] {
  const { t } = useTranslation();
  const index = useMemo(() => buildClusterIndex(places), [places]);

  return useMemo(() => {
    const selectedPlace = places.find(({ id }) => id === selectedPlaceId);
    const buildPlaceMarker = (place: Place): MapMarker => ({
      id: `${category}:${place.id}`,
      coordinate: place,
      content: <MapPin color={category} icon={getPlaceIcon(place, category)} />,
      accessibilityLabel: place.name,
      zIndex: PIN_Z_INDEX,
      onPress: () => onPlacePress(place),
    });
    const buildSelectedMarker = (place: Place, neighborCount: number): MapMarker => ({
      ...buildPlaceMarker(place),
      id: `${category}:selected:${place.id}:${neighborCount}`,
      content: <SelectedPin place={place} category={category} neighborCount={neighborCount} />,
      zIndex: SELECTED_PIN_Z_INDEX,
    });

    const features = viewport ? index.getClusters(getOverscanBox(viewport.bounds), viewport.zoom) : [];
    const selectedFeature =
      selectedPlace && features.find((feature) => listPlaces(index, feature).includes(selectedPlace));
    const markers = features.map((feature): MapMarker => {
      const { properties, geometry } = feature;
      const isSelected = selectedPlace !== undefined && feature === selectedFeature;
      if ('place' in properties) {
        return isSelected ? buildSelectedMarker(selectedPlace, 0) : buildPlaceMarker(properties.place);
      }
      const { cluster_id: clusterId, point_count: count } = properties;
      const [lon, lat] = geometry.coordinates;
      const expandCluster = (): void =>
        mapRef.current?.moveCamera({ center: { lat, lon }, zoom: index.getClusterExpansionZoom(clusterId) + 0.5 });
      if (isSelected) {
        return { ...buildSelectedMarker(selectedPlace, count - 1), onPress: expandCluster };
      }
      return {
        id: `${category}:cluster:${clusterId}:${count}`,
        coordinate: { lat, lon },
        content: <MapPin color={category} icon="map-marker" count={count} />,
        accessibilityLabel: t('places.cluster', { count }),
        zIndex: PIN_Z_INDEX,
        onPress: expandCluster,
      };
    });
    return selectedPlace && !selectedFeature ? [...markers, buildSelectedMarker(selectedPlace, 0)] : markers;
  }, [index, places, category, viewport, selectedPlaceId, mapRef, onPlacePress, t]);
}
