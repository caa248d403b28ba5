import { create } from 'zustand';
import type { Rig, Stop, StopCategory } from '../../../shared/api/types';
import type { Unsubscribe } from '../../../shared/services/device';
import { reduceNavigation } from '../machine/reduceNavigation';
import type { NavigationEffect, NavigationEvent, NavigationState, Replan } from '../machine/types';

/** The places along one route that the rig can use, in route order. */
export type RoadsideStops = { routeId: string } & Record<StopCategory, Stop[]>;

export interface GuidanceSession {
  tripId: string;
  /** The rig that the current route was checked for. */
  plannedRig: Rig | null;
  navigation: NavigationState;
  roadsideStops: RoadsideStops | null;
}

/** The one drive that the phone and the car both show. `session` is null while guidance is off. */
export const useGuidanceStore = create<{ session: GuidanceSession | null }>(() => ({ session: null }));

export function getSession(): GuidanceSession | null {
  return useGuidanceStore.getState().session;
}

export function getReplan(session: GuidanceSession | null): Replan | null {
  return session?.navigation.phase === 'navigating' ? session.navigation.replan : null;
}

type EffectListener = (effect: NavigationEffect) => void;

const effectListeners = new Set<EffectListener>();

export function subscribeToEffects(listener: EffectListener): Unsubscribe {
  effectListeners.add(listener);
  return () => void effectListeners.delete(listener);
}

/** A listener can dispatch too. Its effects must run last, since the last utterance is the one that is heard. */
const pendingEffects: NavigationEffect[] = [];

function flushEffects(): void {
  const effect = pendingEffects.shift();
  if (effect !== undefined) {
    effectListeners.forEach((listener) => listener(effect));
    flushEffects();
  }
}

/** Runs the state machine, stores its state together with `changes`, then reports its effects. */
export function dispatchEvent(event: NavigationEvent, changes: Partial<GuidanceSession> = {}): void {
  const session = getSession();
  if (session === null) {
    return;
  }
  const { state, effects } = reduceNavigation(session.navigation, event);
  pendingEffects.push(...effects);
  useGuidanceStore.setState({ session: { ...session, ...changes, navigation: state } });
  flushEffects();
}
