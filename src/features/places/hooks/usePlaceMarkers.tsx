import { useMemo, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PlaceSummary, StopCategory } from '../../../shared/api/types';
import { MapPin } from '../../../shared/map/MapPin';
import type { MapHandle, MapMarker, MapViewport } from '../../../shared/services/map';
import { spacing } from '../../../shared/theme';
import { SelectedPin } from '../components/SelectedPin';
import { buildClusterQuery, getExpansionCamera, type PlaceCluster } from '../utils/placeClusters';
import { getPlaceIcon } from '../utils/placeType';

/** Places are indexed again once the zoom has changed by this much. */
const ZOOM_STEP = 0.25;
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
  /** Called with the first place of a pressed cluster, unless the cluster contains the selected place. */
  onClusterPress?: (place: Place) => void;
}

function renderPin(places: PlaceSummary[], category: StopCategory): ReactElement {
  return (
    <View collapsable={false} style={styles.touchTarget}>
      <MapPin color={category} icon={getPlaceIcon(places[0], category)} count={places.length} />
    </View>
  );
}

/** Markers for the places in view, clustered where they collide. The selected place replaces its cluster. */
export function usePlaceMarkers<Place extends PlaceSummary>({
  places,
  category,
  viewport,
  selectedPlaceId,
  mapRef,
  onPlacePress,
  onClusterPress,
}: PlaceMarkerOptions<Place>): MapMarker[] {
  const { t } = useTranslation();
  const zoom = Math.floor((viewport?.zoom ?? 0) / ZOOM_STEP) * ZOOM_STEP;
  const listClusters = useMemo(() => buildClusterQuery(places, zoom), [places, zoom]);
  const visibleClusters = useMemo(() => (viewport ? listClusters(viewport.bounds) : []), [listClusters, viewport]);
  const selectedPlace = places.find(({ id }) => id === selectedPlaceId);

  const buildMarker = ({ center, places: members }: PlaceCluster<Place>): MapMarker => {
    const [firstPlace] = members;
    const count = members.length;
    const isSelected = selectedPlace !== undefined && members.includes(selectedPlace);
    const onPress = (): void => {
      if (count === 1 || viewport === null) {
        onPlacePress(firstPlace);
        return;
      }
      mapRef.current?.moveCamera(getExpansionCamera(members, viewport));
      if (!isSelected) {
        onClusterPress?.(firstPlace);
      }
    };
    return isSelected
      ? {
          id: `${category}:selected:${selectedPlace.id}:${count}`,
          coordinate: selectedPlace,
          content: <SelectedPin place={selectedPlace} category={category} neighborCount={count - 1} />,
          accessibilityLabel: selectedPlace.name,
          zIndex: SELECTED_PIN_Z_INDEX,
          onPress,
        }
      : {
          id: `${category}:${firstPlace.id}:${count}`,
          coordinate: center,
          content: renderPin(members, category),
          accessibilityLabel: count === 1 ? firstPlace.name : t('places.cluster', { count }),
          zIndex: PIN_Z_INDEX,
          onPress,
        };
  };

  const isSelectionOutside =
    selectedPlace && !visibleClusters.some((cluster) => cluster.places.includes(selectedPlace));
  const clusters = isSelectionOutside
    ? [...visibleClusters, { center: selectedPlace, places: [selectedPlace] }]
    : visibleClusters;
  return clusters.map(buildMarker);
}

const styles = StyleSheet.create({ touchTarget: { padding: spacing.sm } });
