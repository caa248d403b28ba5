import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import MapView from 'react-native-maps';
import { fitCamera } from '../../shared/geometry/mercator';
import { GoogleMapView } from './GoogleMapView';

const BOUNDS = { south: 38.5, west: -109.6, north: 39.8, east: -105 };
const PADDING = { top: 100, right: 0, bottom: 300, left: 0 };
const mockNativeMap = { setCamera: jest.fn(), animateCamera: jest.fn(), getCamera: jest.fn() };

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: function MockMapView({ ref }) {
    jest.requireActual('react').useImperativeHandle(ref, () => mockNativeMap);
    return null;
  },
}));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  mockNativeMap.getCamera.mockResolvedValue({ center: { latitude: 39, longitude: -107 }, zoom: 9 });
});

afterEach(() => jest.useRealTimers());

function renderMap(props) {
  render(
    <GoogleMapView
      theme="night"
      initialBounds={BOUNDS}
      padding={PADDING}
      lines={[]}
      markers={[]}
      isInteractive
      {...props}
    />,
  );
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 400, height: 800 } } });
}

function getNativeProps() {
  return screen.UNSAFE_getByType(MapView).props;
}

async function reportMapReady() {
  act(() => getNativeProps().onMapReady());
  await act(async () => jest.runOnlyPendingTimers());
}

test('the initial bounds fit inside the padding', async () => {
  renderMap();

  await reportMapReady();

  const { zoom } = fitCamera(BOUNDS, { width: 400, height: 400 });
  expect(mockNativeMap.setCamera).toHaveBeenCalledWith(expect.objectContaining({ zoom }));
});

test('padding reaches the native map only once it is ready', async () => {
  renderMap();
  expect(getNativeProps().mapPadding).toBeUndefined();

  await reportMapReady();

  expect(getNativeProps().mapPadding).toEqual(PADDING);
});

test('a camera request made before the map is ready replaces the initial bounds', async () => {
  const ref = createRef();
  renderMap({ ref });
  ref.current.moveCamera({ center: { lat: 40, lon: -104 }, zoom: 15, headingDeg: 90 });

  await reportMapReady();

  const expectedCamera = { center: { latitude: 40, longitude: -104 }, zoom: 15, heading: 90 };
  expect(mockNativeMap.setCamera.mock.calls).toEqual([[expectedCamera]]);
});

test('a pan reports the viewport as a user gesture', async () => {
  const onViewportChange = jest.fn();
  renderMap({ onViewportChange });
  await reportMapReady();

  await act(async () => getNativeProps().onRegionChangeComplete({}, { isGesture: true }));

  expect(onViewportChange).toHaveBeenLastCalledWith(
    expect.objectContaining({ center: { lat: 39, lon: -107 }, zoom: 9, isUserGesture: true }),
  );
});
