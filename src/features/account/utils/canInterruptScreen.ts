import type { RootStackParamList } from '../../../shared/navigation/types';

const UNINTERRUPTIBLE_SCREENS: string[] = ['Navigation', 'FreeDrive', 'SignIn'] satisfies (keyof RootStackParamList)[];

/** False while the driver is driving or signing in. */
export function canInterruptScreen(screenName: string): boolean {
  return !UNINTERRUPTIBLE_SCREENS.includes(screenName);
}
