import { act, screen } from '@testing-library/react-native';
import type { Trip } from '../../../shared/api/types';
import type { PositionFix } from '../../../shared/services/device';
import { createBillingStub } from '../../../store/entitlement/testing/billingStub';
import { buildPlannedTrip, buildTrip } from '../../../testing/builders';
import { renderApp, type RenderedApp } from '../../../testing/renderApp';
import { FIX_INTERVAL_MS } from '../utils/simulatedFix';
import { listLegFixes } from './driveSimulation';
import { THREE_STOP_PLAN } from './plans';

const { route, stops } = THREE_STOP_PLAN;

export const TRIP_ID = buildTrip().id;
export const PREVIEW_STACK = [{ name: 'RoutePreview' as const, params: { tripId: TRIP_ID } }];
export const FIXES_BY_LEG = stops.map((_, legIndex) => listLegFixes(route, legIndex));

export type TripOptions = Parameters<typeof renderApp>[0] & { trip?: Partial<Trip>; isPro?: boolean };

/** Opens Route Preview on the three-stop trip, by default for a Pro user who has accepted its disclaimer. */
export function renderPreview({ trip, isPro = true, ...options }: TripOptions = {}): Promise<RenderedApp> {
  const { waypoints, createdAt } = buildTrip();
  return renderApp({
    trips: [buildPlannedTrip(route, { waypoints: [waypoints[0], ...stops], disclaimerAcceptedAt: createdAt, ...trip })],
    routes: [route],
    stack: PREVIEW_STACK,
    services: { billing: createBillingStub({ isPro }) },
    ...options,
  });
}

export async function pressButton({ user }: RenderedApp, name: string | RegExp): Promise<void> {
  await user.press(await screen.findByRole('button', { name }));
}

export async function renderGuidance(options?: TripOptions): Promise<RenderedApp> {
  const app = await renderPreview(options);
  await pressButton(app, 'Go');
  await screen.findByText('Stop 1 of 3');
  return app;
}

let clockMs = 0;

/** Emits the fixes one simulated second apart. */
export async function emitFixes({ device }: RenderedApp, fixes: PositionFix[]): Promise<void> {
  await act(async () => {
    for (const fix of fixes) {
      clockMs = Math.max(clockMs, Date.now()) + FIX_INTERVAL_MS;
      device.emitPosition({ ...fix, timestampMs: clockMs });
    }
  });
}
