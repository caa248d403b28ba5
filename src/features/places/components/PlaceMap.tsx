import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { PlaceSummary, Route, Stop, StopCategory } from '../../../shared/api/types';
import { METERS_PER_MILE } from '../../../shared/format/units';
import { getBoundsAround } from '../../../shared/geometry/bounds';
import { decodePolyline, getRouteLine, sliceRouteLine } from '../../../shared/geometry/routeLine';
import { AppMap, ROUTE_LINE_WIDTH } from '../../../shared/map/AppMap';
import type { MapLine } from '../../../shared/services/map';
import { colors } from '../../../shared/theme';
import { SelectedPin } from './SelectedPin';

const MARGIN_MI = 0.2;
const ROUTE_EXTENT_MI = 40;

export interface PlaceApproach {
  stop: Stop;
  route?: Route;
  detourGeometry?: string | null;
}

interface PlaceMapProps extends Partial<PlaceApproach> {
  place: PlaceSummary;
  category: StopCategory;
  height: number;
}

export function PlaceMap({ place, category, height, stop, route, detourGeometry }: PlaceMapProps): ReactElement {
  const insets = useSafeAreaInsets();
  const lines = useMemo(() => {
    const mapLines: MapLine[] = [];
    if (detourGeometry) {
      mapLines.push({
        id: 'detour',
        coordinates: decodePolyline(detourGeometry),
        color: colors.text,
        width: 3,
        isDashed: true,
      });
    }
    if (route && stop) {
      const coordinates = sliceRouteLine(
        getRouteLine(route),
        stop.routeMile - ROUTE_EXTENT_MI,
        stop.routeMile + ROUTE_EXTENT_MI,
      );
      mapLines.push({ id: 'route', coordinates, color: colors.accent, width: ROUTE_LINE_WIDTH });
    }
    return mapLines;
  }, [stop, route, detourGeometry]);
  const pin = <SelectedPin place={place} category={category} />;
  return (
    <View style={{ height }}>
      <AppMap
        isInteractive={false}
        initialBounds={getBoundsAround(place, ((stop?.offRouteMi ?? 1) + MARGIN_MI) * METERS_PER_MILE)}
        padding={{ top: insets.top }}
        lines={lines}
        markers={[{ id: place.id, coordinate: place, content: pin, accessibilityLabel: place.name }]}
      />
    </View>
  );
}
