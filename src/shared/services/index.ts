import { createContext, useContext } from 'react';
import type { AdSlot, Billing } from './billing';
import type { CarDisplay } from './car';
import type {
  CompassService,
  ConnectivityService,
  DocumentService,
  LocationService,
  ScreenLockService,
  SecureStorageService,
  SpeechService,
  WebPageComponent,
} from './device';
import type { MapViewComponent } from './map';

/** What the app needs from its platform and vendors. An entry point supplies it. */
export interface Services {
  apiUrl: string;
  MapView: MapViewComponent;
  WebPage: WebPageComponent;
  AdSlot: AdSlot;
  billing: Billing;
  carDisplay: CarDisplay;
  compass: CompassService;
  connectivity: ConnectivityService;
  documents: DocumentService;
  location: LocationService;
  screenLock: ScreenLockService;
  secureStorage: SecureStorageService;
  speech: SpeechService;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (services === null) {
    throw new Error('useServices requires a ServicesContext provider');
  }
  return services;
}
