import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { AboutScreen } from '../features/account/screens/AboutScreen';
import { SettingsScreen } from '../features/account/screens/SettingsScreen';
import { SignInScreen } from '../features/account/screens/SignInScreen';
import { PaywallScreen } from '../features/billing/screens/PaywallScreen';
import { DirectionsScreen } from '../features/directions/screens/DirectionsScreen';
import { ExploreScreen } from '../features/explore/screens/ExploreScreen';
import { FreeDriveScreen } from '../features/navigation/screens/FreeDriveScreen';
import { NavigationScreen } from '../features/navigation/screens/NavigationScreen';
import { RoutePreviewScreen } from '../features/navigation/screens/RoutePreviewScreen';
import { PlaceDetailScreen } from '../features/places/screens/PlaceDetailScreen';
import { WebPageScreen } from '../features/places/screens/WebPageScreen';
import { OnboardingScreen } from '../features/rig/screens/OnboardingScreen';
import { RigProfileScreen } from '../features/rig/screens/RigProfileScreen';
import { StopsScreen } from '../features/stops/screens/StopsScreen';
import { PlaceSearchScreen } from '../features/trips/screens/PlaceSearchScreen';
import { TripEditorScreen } from '../features/trips/screens/TripEditorScreen';
import { TripsScreen } from '../features/trips/screens/TripsScreen';
import type { RootStackParamList } from '../shared/navigation/types';
import { useRigStore } from '../store/rig/rigStore';
import { ScreenLayout } from './ScreenLayout';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const hasRig = useRigStore((state) => state.rig !== null);
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenLayout>{children}</ScreenLayout>}
    >
      {hasRig ? (
        <>
          <Stack.Screen name="Trips" component={TripsScreen} />
          <Stack.Screen name="TripEditor" component={TripEditorScreen} />
          <Stack.Screen name="Stops" component={StopsScreen} />
          <Stack.Screen name="PlaceDetail" component={PlaceDetailScreen} />
          <Stack.Screen name="Explore" component={ExploreScreen} />
          <Stack.Screen name="Directions" component={DirectionsScreen} />
          <Stack.Screen name="RoutePreview" component={RoutePreviewScreen} />
          <Stack.Screen name="FreeDrive" component={FreeDriveScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen name="Navigation" component={NavigationScreen} options={{ gestureEnabled: false }} />
          <Stack.Group screenOptions={{ presentation: 'fullScreenModal' }}>
            <Stack.Screen name="RigProfile" component={RigProfileScreen} />
            <Stack.Screen name="PlaceSearch" component={PlaceSearchScreen} />
            <Stack.Screen name="Paywall" component={PaywallScreen} />
          </Stack.Group>
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
      <Stack.Group navigationKey={hasRig ? 'main' : 'onboarding'} screenOptions={{ presentation: 'fullScreenModal' }}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="WebPage" component={WebPageScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
