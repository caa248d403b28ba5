import { useSafeAreaInsets, type ColorScheme, type RootComponentInitialProps } from '@iternio/react-native-auto-play';
import { useEffect, type ComponentType, type ReactElement } from 'react';
import type { CarApp } from '../../shared/services/car';

export function reportColorScheme(app: CarApp, colorScheme: ColorScheme): void {
  app.onSystemThemeChange(colorScheme === 'dark' ? 'night' : 'day');
}

/** The root component of the car's surface. Only its props carry the car's initial color scheme. */
export function createMapRoot(app: CarApp): ComponentType<RootComponentInitialProps> {
  return function MapRoot({ colorScheme }): ReactElement {
    useEffect(() => reportColorScheme(app, colorScheme), [colorScheme]);
    return <app.Map insets={useSafeAreaInsets()} />;
  };
}
