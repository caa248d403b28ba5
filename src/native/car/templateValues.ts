import type {
  AutoGlyphByName,
  DistanceUnits,
  MapButtons,
  MapHeaderActions,
  MapTemplate,
  TextButton,
  TravelEstimates,
  TripConfig,
  TripPoint,
} from '@iternio/react-native-auto-play';
import { secondsInMinute } from 'date-fns/constants';
import type { IconName } from '../../shared/components/Icon';
import type { ManeuverDistance } from '../../shared/format/travel';
import type { CarActions, CarEstimate, CarLeg, CarView } from '../../shared/services/car';

const DISTANCE_UNITS: Record<ManeuverDistance['unit'], DistanceUnits> = {
  ft: 'feet',
  mi: 'miles',
  m: 'meters',
  km: 'kilometers',
};

type OneOrTwo<Item> = [Item] | [Item, Item];

function mapTuple<Item, Result>(items: OneOrTwo<Item>, convertItem: (item: Item) => Result): OneOrTwo<Result> {
  return items.map(convertItem) as OneOrTwo<Result>;
}

export function toGlyph(name: IconName, color?: string): AutoGlyphByName {
  return { type: 'glyph', name, color };
}

export function toTextButtons(actions: CarActions): OneOrTwo<TextButton> {
  return mapTuple(actions, ({ label, onPress }) => ({ type: 'text', title: label, onPress: () => onPress() }));
}

export function toHeaderActions(actions: CarActions): MapHeaderActions<MapTemplate> {
  const buttons = toTextButtons(actions);
  return { android: buttons, ios: { trailingNavigationBarButtons: buttons } };
}

export function toMapButtons(buttons: CarView['mapButtons']): MapButtons<MapTemplate> {
  return mapTuple(buttons, ({ icon, onPress }) => ({
    type: 'custom' as const,
    image: toGlyph(icon),
    onPress: () => onPress(),
  }));
}

export function toTravelEstimates({ distance, durationMin }: CarEstimate): TravelEstimates {
  return {
    distanceRemaining: { value: distance.value, unit: DISTANCE_UNITS[distance.unit] },
    timeRemaining: {
      seconds: Math.round(durationMin * secondsInMinute),
      // Not cached, since a drive crosses time zones.
      timezone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
  };
}

export function toStopPoint({ stop, estimate }: CarLeg): TripPoint {
  return { latitude: stop.lat, longitude: stop.lon, name: stop.name, travelEstimates: toTravelEstimates(estimate) };
}

/** The library takes the first step as the origin, and shows the estimates of the last. */
export function toRouteChoice(leg: CarLeg, title = leg.stop.name, detail = ''): TripConfig['routeChoice'] {
  const stopPoint = toStopPoint(leg);
  return {
    id: leg.id,
    summaryVariants: [title],
    // The only text that CarPlay shows for a single route choice.
    additionalInformationVariants: [detail],
    selectionSummaryVariants: [title],
    steps: [{ ...stopPoint, latitude: leg.origin.lat, longitude: leg.origin.lon }, stopPoint],
  };
}
