import { act, cleanupAsync, render, userEvent } from '@testing-library/react-native';
import { AppProviders } from '../app/AppProviders';
import { RootNavigator } from '../app/RootNavigator';
import { startApp } from '../app/startApp';
import type { RigProfile, Route, Trip } from '../shared/api/types';
import type { RootStackParamList } from '../shared/navigation/types';
import type { Services } from '../shared/services';
import { saveRig } from '../store/rig/rigStore';
import { saveRoute } from '../store/routes/routeStore';
import { saveTrip } from '../store/trips/tripStore';
import { buildRig } from './builders';
import { installFakeApi, type FakeApi, type Handlers } from './fakeApi';
import { createFakeServices, type FakeDevice, type FakeDeviceOptions } from './fakeServices';
import { resetMemory, resetState } from './resetState';

type StackEntry = {
  [Name in keyof RootStackParamList]: { name: Name; params?: RootStackParamList[Name] };
}[keyof RootStackParamList];

interface LaunchOptions extends FakeDeviceOptions {
  /** Screens on top of Trips. */
  stack?: StackEntry[];
  handlers?: Handlers;
  services?: Partial<Services>;
}

interface RenderAppOptions extends LaunchOptions {
  /** Null starts at onboarding. */
  rig?: RigProfile | null;
  trips?: Trip[];
  routes?: Route[];
}

export interface RenderedApp {
  user: ReturnType<typeof userEvent.setup>;
  api: FakeApi;
  device: FakeDevice;
  services: Services;
}

let stopApp: (() => void) | undefined;

async function quitApp(): Promise<void> {
  await cleanupAsync();
  stopApp?.();
  stopApp = undefined;
}

afterEach(async () => {
  await quitApp();
  await resetState();
});

async function launchApp({
  stack,
  handlers,
  services: serviceOverrides,
  ...deviceOptions
}: LaunchOptions): Promise<RenderedApp> {
  const api = installFakeApi(handlers);
  api.setReachable(deviceOptions.isConnected ?? true);
  const { services: fakeServices, device } = createFakeServices(deviceOptions);
  const services = { ...fakeServices, ...serviceOverrides };
  stopApp = await startApp(services);
  render(
    <AppProviders services={services} initialNavigationState={stack && { routes: [{ name: 'Trips' }, ...stack] }}>
      <RootNavigator />
    </AppProviders>,
  );
  await act(async () => {});
  return { user: userEvent.setup(), api, device, services };
}

/** Saves the given data, then launches the whole app on fake services and a fake API. */
export async function renderApp({
  rig = buildRig(),
  trips = [],
  routes = [],
  ...launchOptions
}: RenderAppOptions = {}): Promise<RenderedApp> {
  if (rig !== null) {
    saveRig(rig);
  }
  trips.forEach((trip) => saveTrip(trip));
  await Promise.all(routes.map((route) => saveRoute(route)));
  return launchApp(launchOptions);
}

/** Quits the app and launches it again on what it stored. */
export async function restartApp(options: LaunchOptions = {}): Promise<RenderedApp> {
  await quitApp();
  await resetMemory();
  return launchApp(options);
}
