import { createNavigationContainerRef } from '@react-navigation/native';
import type { RootStackParamList } from './types';

/** For navigation from outside a screen. Not ready while only the car display is showing. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();
