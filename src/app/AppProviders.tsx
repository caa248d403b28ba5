import { DarkTheme, NavigationContainer, type InitialState, type Theme } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from '../shared/api/queryClient';
import { navigationRef } from '../shared/navigation/navigationRef';
import { ServicesContext, type Services } from '../shared/services';
import { colors } from '../shared/theme';

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, primary: colors.accent },
};

interface AppProvidersProps {
  services: Services;
  initialNavigationState?: InitialState;
  children: ReactNode;
}

export function AppProviders({ services, initialNavigationState, children }: AppProvidersProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <QueryClientProvider client={queryClient}>
            <NavigationContainer ref={navigationRef} theme={NAVIGATION_THEME} initialState={initialNavigationState}>
              {children}
            </NavigationContainer>
          </QueryClientProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
