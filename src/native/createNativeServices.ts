import type { Services } from '../shared/services';
import { autoPlayCarDisplay } from './car/autoPlayCarDisplay';
import { compass } from './compass';
import { connectivity } from './connectivity';
import { documents } from './documents';
import { location } from './location';
import { GoogleMapView } from './map/GoogleMapView';
import { NativeWebPage } from './NativeWebPage';
import { screenLock } from './screenLock';
import { secureStorage } from './secureStorage';
import { speech } from './speech';
import { unavailableBilling } from './unavailableBilling';

/** The app has no ad network, so its ad slots take no space. */
function EmptyAdSlot(): null {
  return null;
}

export function createNativeServices(apiUrl: string | undefined): Services {
  if (!apiUrl) {
    throw new Error('EXPO_PUBLIC_API_URL was not set when the app was bundled');
  }
  return {
    apiUrl,
    MapView: GoogleMapView,
    WebPage: NativeWebPage,
    AdSlot: EmptyAdSlot,
    billing: unavailableBilling,
    carDisplay: autoPlayCarDisplay,
    compass,
    connectivity,
    documents,
    location,
    screenLock,
    secureStorage,
    speech,
  };
}
