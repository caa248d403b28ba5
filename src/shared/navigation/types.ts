import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ExplorePlace, Stop, StopCategory } from '../api/types';

export type WaypointTarget =
  | { action: 'setOrigin' }
  | { action: 'setDestination' }
  | { action: 'addStop' }
  | { action: 'replace'; waypointId: string };

export type RootStackParamList = {
  Onboarding: undefined;
  Trips: undefined;
  RigProfile: undefined;
  TripEditor: { tripId: string };
  PlaceSearch: { tripId: string; target: WaypointTarget };
  Stops: { tripId: string; category?: StopCategory; routeMile?: number };
  PlaceDetail:
    | { source: 'route'; tripId: string; category: StopCategory; stop: Stop }
    | { source: 'explore'; place: ExplorePlace };
  WebPage: { url: string; title: string };
  Explore: undefined;
  Directions: { tripId: string };
  RoutePreview: { tripId: string };
  Navigation: { tripId: string };
  FreeDrive: undefined;
  Paywall: undefined;
  Settings: undefined;
  SignIn: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<RootStackParamList, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging types useNavigation
    interface RootParamList extends RootStackParamList {}
  }
}
