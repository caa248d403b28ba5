import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

/** Whether a confirmation is open. It is cancelled when another screen opens, as Sign in does after a 401. */
export function useIsConfirming(): [boolean, (isConfirming: boolean) => void] {
  const [isConfirming, setIsConfirming] = useState(false);
  useFocusEffect(useCallback(() => (): void => setIsConfirming(false), []));
  return [isConfirming, setIsConfirming];
}
