import type { CarApp, CarDisplay, CarView } from '../shared/services/car';

export interface FakeCarDisplay extends CarDisplay {
  /** The registered app, on which a test raises the car's events. */
  getApp(): CarApp;
  /** The view that rendered last. */
  getView(): CarView;
}

export function createFakeCarDisplay(): FakeCarDisplay {
  const register = jest.fn((_app: CarApp) => () => {});
  const render = jest.fn<void, [CarView]>();
  return { register, render, getApp: () => register.mock.lastCall![0], getView: () => render.mock.lastCall![0] };
}
