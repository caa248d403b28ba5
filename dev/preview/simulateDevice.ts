import { focusManager } from '@tanstack/react-query';
import { AxiosError } from 'axios';
import { httpClient } from '../../src/shared/api/httpClient';
import { useDeviceState } from './deviceState';

/** Gives the preview's switches the side effects that they have on a phone. */
export function simulateDevice(): void {
  httpClient.interceptors.request.use((config) => {
    if (useDeviceState.getState().isAirplaneMode) {
      throw new AxiosError('Airplane mode is on', AxiosError.ERR_NETWORK);
    }
    return config;
  });
  // A driver changes a permission in the system settings, then returns to the app.
  useDeviceState.subscribe((state, previousState) => {
    if (state.isLocationDenied !== previousState.isLocationDenied) {
      focusManager.onFocus();
    }
  });
}
