import { useEffect, useEffectEvent, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PlaceSummary, Route } from '../../../shared/api/types';
import { IconButton } from '../../../shared/components/IconButton';
import { containsCoordinate, type Bounds } from '../../../shared/geometry/bounds';
import { getRouteLine } from '../../../shared/geometry/routeLine';
import { useDebouncedValue } from '../../../shared/hooks/useDebouncedValue';
import { AppMap } from '../../../shared/map/AppMap';
import { MapPin } from '../../../shared/map/MapPin';
import { buildRouteLines } from '../../../shared/map/routeLines';
import { buildWaypointMarker } from '../../../shared/map/WaypointPin';
import type { EdgeInsets, MapHandle, MapMarker, MapViewport } from '../../../shared/services/map';
import { spacing } from '../../../shared/theme';
import { isEndpoint } from '../../../shared/trip/waypoints';
import { usePlaceMarkers } from '../../places/hooks/usePlaceMarkers';
import type { StopTab } from '../hooks/useStopTab';

/** The map follows the selection once a scroll has rested on it for this long. */
const PAN_DEBOUNCE_MS = 150;
const ADDED_PIN_SIZE = 20;
const ADDED_PIN_Z_INDEX = 3;

function containsBounds(outer: Bounds, { south, west, north, east }: Bounds): boolean {
  return containsCoordinate(outer, { lat: south, lon: west }) && containsCoordinate(outer, { lat: north, lon: east });
}

function buildWaypointMarkers({ waypoints, stops, revealStop }: StopTab): MapMarker[] {
  const addedStops = stops.filter((stop) => stop.waypoint);
  return waypoints.map((waypoint) => {
    const marker = buildWaypointMarker(waypoint);
    const stop = addedStops.find((addedStop) => addedStop.waypoint === waypoint);
    if (stop === undefined || isEndpoint(waypoint)) {
      return marker;
    }
    const content = (
      <View collapsable={false} style={styles.addedPin}>
        <MapPin color="success" icon="check-bold" size={ADDED_PIN_SIZE} />
      </View>
    );
    return { ...marker, id: `${marker.id}:added`, content, zIndex: ADDED_PIN_Z_INDEX, onPress: () => revealStop(stop) };
  });
}

interface StopsMapProps {
  route: Route;
  tab: StopTab;
  padding: Partial<EdgeInsets>;
  onPinPress: () => void;
}

export function StopsMap({ route, tab, padding, onPinPress }: StopsMapProps): ReactElement {
  const { t } = useTranslation();
  const { category, stops, gaps, selectedStop, revealStop } = tab;
  const mapRef = useRef<MapHandle>(null);
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const lines = useMemo(() => buildRouteLines(route, gaps), [route, gaps]);
  const places = useMemo(() => [...new Map(stops.map(({ place }) => [place.id, place])).values()], [stops]);

  // Pressing the pin of a place that the route passes twice alternates between its passes.
  const selectNextPass = (place: PlaceSummary): void => {
    const passes = stops.filter((stop) => stop.place.id === place.id);
    revealStop(passes[(passes.findIndex((pass) => pass === selectedStop) + 1) % passes.length]);
  };
  const selectedPlaceId = selectedStop?.place.id ?? null;
  const placeMarkers = usePlaceMarkers({
    places,
    category,
    viewport,
    selectedPlaceId,
    mapRef,
    onPlacePress: (place) => {
      selectNextPass(place);
      onPinPress();
    },
    onClusterPress: selectNextPass,
  });

  const panToHiddenPin = useEffectEvent(() => {
    if (selectedStop && viewport && !containsCoordinate(viewport.bounds, selectedStop.place)) {
      mapRef.current?.moveCamera({ center: selectedStop.place });
    }
  });
  const restingPlaceId = useDebouncedValue(selectedPlaceId, PAN_DEBOUNCE_MS);
  useEffect(() => panToHiddenPin(), [restingPlaceId]);

  const routeBounds = getRouteLine(route).bounds;
  return (
    <>
      <AppMap
        ref={mapRef}
        initialBounds={routeBounds}
        padding={padding}
        lines={lines}
        markers={[...buildWaypointMarkers(tab), ...placeMarkers]}
        onViewportChange={setViewport}
      />
      {viewport && !containsBounds(viewport.bounds, routeBounds) && (
        <View style={[styles.showRoute, { top: padding.top }]}>
          <IconButton
            icon="arrow-expand-all"
            fill="overlay"
            accessibilityLabel={t('stops.showRoute')}
            onPress={() => mapRef.current?.fitBounds(routeBounds)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Moves the check mark above the stop's own pin or cluster.
  addedPin: { paddingBottom: 2 * ADDED_PIN_SIZE },
  showRoute: { position: 'absolute', right: spacing.md, marginTop: spacing.sm },
});
