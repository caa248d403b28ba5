import { create } from 'zustand';
import { persist } from 'zustand/middleware';

interface DeviceState {
  isAirplaneMode: boolean;
  isLocationDenied: boolean;
}

/** The simulated phone's switches. They survive a reload, which stands for an app restart. */
export const useDeviceState = create<DeviceState>()(
  persist((): DeviceState => ({ isAirplaneMode: false, isLocationDenied: false }), { name: 'preview-device' }),
);
