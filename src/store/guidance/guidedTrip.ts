import { create } from 'zustand';

/** `tripId` is the trip under turn-by-turn guidance, from Go until End, the arrival prompts included. */
export const useGuidedTripStore = create<{ tripId: string | null }>(() => ({ tripId: null }));

export function getIsGuidanceRunning(): boolean {
  return useGuidedTripStore.getState().tripId !== null;
}
