import { useEffect, useEffectEvent, useImperativeHandle, type ReactElement } from 'react';
import { Pressable, Text, View } from 'react-native';
import { unavailableBilling } from '../native/unavailableBilling';
import { getBoundsCenter } from '../shared/geometry/bounds';
import type { Services } from '../shared/services';
import type { LocationPermission, PositionFix, Unsubscribe } from '../shared/services/device';
import type { MapHandle, MapViewProps } from '../shared/services/map';
import { KINGMAN } from './builders';
import { createFakeCarDisplay } from './fakeCarDisplay';

interface Emitter<Value> {
  subscribe: (listener: (value: Value) => void) => Unsubscribe;
  emit: (value: Value) => void;
}

function createEmitter<Value>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (value) => [...listeners].forEach((listener) => listener(value)),
  };
}

/** What a test does to the phone, and what it observes. */
export interface FakeDevice {
  emitPosition: (fix: PositionFix) => void;
  emitHeading: (headingDeg: number) => void;
  emitConnection: (isConnected: boolean) => void;
  mapHandle: jest.Mocked<MapHandle>;
  /** The props of the map that rendered last. */
  getMapProps: () => MapViewProps;
  spokenTexts: string[];
}

export interface FakeDeviceOptions {
  isConnected?: boolean;
  locationPermission?: LocationPermission;
}

/** Outlives one `Services` object, as a keychain outlives an app restart. */
export const secureStorageItems = new Map<string, string>();

export function createFakeServices({ isConnected = true, locationPermission = 'granted' }: FakeDeviceOptions = {}): {
  services: Services;
  device: FakeDevice;
} {
  const positions = createEmitter<PositionFix>();
  const headings = createEmitter<number>();
  const connection = createEmitter<boolean>();
  const mapHandle = { fitBounds: jest.fn(), moveCamera: jest.fn() };
  const recordMapProps = jest.fn<void, [MapViewProps]>();
  const spokenTexts: string[] = [];

  function FakeMapView(props: MapViewProps): ReactElement {
    const { ref, initialBounds: bounds, markers, onViewportChange } = props;
    useImperativeHandle(ref, () => mapHandle);
    useEffect(() => recordMapProps(props));
    const reportViewport = useEffectEvent(() =>
      onViewportChange?.({ bounds, center: getBoundsCenter(bounds), zoom: 7, isUserGesture: false }),
    );
    useEffect(() => reportViewport(), []);
    return (
      <View>
        {markers.map((marker) => (
          <Pressable
            key={marker.id}
            role="img"
            aria-label={`Map pin: ${marker.accessibilityLabel}`}
            onPress={marker.onPress}
          />
        ))}
      </View>
    );
  }

  const services: Services = {
    apiUrl: 'http://127.0.0.1',
    MapView: FakeMapView,
    WebPage: ({ url }) => <Text>Page at {url}</Text>,
    AdSlot: () => <Text>Advertisement</Text>,
    billing: unavailableBilling,
    carDisplay: createFakeCarDisplay(),
    compass: { watchHeading: headings.subscribe },
    connectivity: {
      watchConnection: (listener) => {
        listener(isConnected);
        return connection.subscribe(listener);
      },
    },
    documents: {
      sharePdf: jest.fn(async () => {}),
      printHtml: jest.fn(async () => {}),
      shareImages: jest.fn(async () => {}),
      shareGpx: jest.fn(async () => {}),
    },
    location: {
      getPermission: async () => locationPermission,
      requestPermission: async () => (locationPermission === 'denied' ? 'denied' : 'granted'),
      getCurrentPosition: async () => ({
        ...KINGMAN,
        accuracyM: 5,
        courseDeg: null,
        speedMps: 0,
        timestampMs: Date.now(),
      }),
      watchPosition: positions.subscribe,
      startBackgroundUpdates: jest.fn(async () => {}),
      stopBackgroundUpdates: jest.fn(async () => {}),
      openSettings: jest.fn(async () => {}),
    },
    screenLock: { preventLock: jest.fn(() => jest.fn()) },
    secureStorage: {
      getItem: async (key) => secureStorageItems.get(key) ?? null,
      setItem: async (key, value) => void secureStorageItems.set(key, value),
      removeItem: async (key) => void secureStorageItems.delete(key),
    },
    speech: { speak: (text) => void spokenTexts.push(text), stop: jest.fn() },
  };

  const device: FakeDevice = {
    emitPosition: positions.emit,
    emitHeading: headings.emit,
    emitConnection: connection.emit,
    mapHandle,
    getMapProps: () => recordMapProps.mock.lastCall![0],
    spokenTexts,
  };
  return { services, device };
}
