import { createPersistedStore } from './persistedStore';

export interface Preferences {
  isVoiceEnabled: boolean;
  /** What selects the day or night map while driving. */
  mapThemeSource: 'timeOfDay' | 'system';
}

export const usePreferencesStore = createPersistedStore<Preferences>('device/preferences', {
  isVoiceEnabled: true,
  mapThemeSource: 'timeOfDay',
});

export function updatePreferences(changes: Partial<Preferences>): void {
  usePreferencesStore.setState(changes);
}
