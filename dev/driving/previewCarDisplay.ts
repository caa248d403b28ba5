import { create } from 'zustand';
import type { CarApp, CarDisplay, CarView } from '../../src/shared/services/car';

/** `view` is null while the stand-in display is disconnected. */
export const usePreviewCar = create<{ app: CarApp | null; view: CarView | null }>(() => ({ app: null, view: null }));

export const previewCarDisplay: CarDisplay = {
  register: (app) => {
    usePreviewCar.setState({ app });
    return () => usePreviewCar.setState({ app: null, view: null });
  },
  render: (view) => usePreviewCar.setState({ view }),
};

export function connectCar(): void {
  const { app } = usePreviewCar.getState();
  app?.onConnect();
  app?.onSystemThemeChange(matchMedia('(prefers-color-scheme: dark)').matches ? 'night' : 'day');
}

export function disconnectCar(): void {
  usePreviewCar.getState().app?.onDisconnect();
  usePreviewCar.setState({ view: null });
}
