import type { Services } from '../../src/shared/services';
import { AdPlaceholder } from '../billing/AdPlaceholder';
import { fakeBilling } from '../billing/fakeBilling';
import { previewCarDisplay } from '../driving/previewCarDisplay';
import { simulatedCompass, simulatedLocation } from '../driving/simulatedLocation';
import { useDeviceState } from './deviceState';
import { previewDocuments } from './documents';
import { PreviewWebPage } from './PreviewWebPage';
import { previewSpeech } from './speech';

const SECURE_KEY_PREFIX = 'preview-keychain:';

export function createPreviewServices(apiUrl: string, MapView: Services['MapView']): Services {
  return {
    apiUrl,
    MapView,
    WebPage: PreviewWebPage,
    AdSlot: AdPlaceholder,
    billing: fakeBilling,
    carDisplay: previewCarDisplay,
    compass: simulatedCompass,
    connectivity: {
      watchConnection: (listener) => {
        listener(!useDeviceState.getState().isAirplaneMode);
        return useDeviceState.subscribe((state) => listener(!state.isAirplaneMode));
      },
    },
    documents: previewDocuments,
    location: simulatedLocation,
    screenLock: { preventLock: () => () => undefined },
    secureStorage: {
      getItem: async (key) => localStorage.getItem(SECURE_KEY_PREFIX + key),
      setItem: async (key, value) => localStorage.setItem(SECURE_KEY_PREFIX + key, value),
      removeItem: async (key) => localStorage.removeItem(SECURE_KEY_PREFIX + key),
    },
    speech: previewSpeech,
  };
}
