import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import type { ScreenProps } from '../../../shared/navigation/types';
import { GuidanceView } from '../components/GuidanceView';
import { useGuidanceStore } from '../guidance/guidanceStore';

/** Shows the guidance session, and closes when the phone, the car or a change to the trip ends it. */
export function NavigationScreen({ navigation }: ScreenProps<'Navigation'>): ReactElement | null {
  const session = useGuidanceStore((state) => state.session);
  const hasEnded = session === null;
  useFocusEffect(
    useCallback(() => {
      if (hasEnded) {
        navigation.popToTop();
      }
    }, [hasEnded, navigation]),
  );
  return session && <GuidanceView session={session} />;
}
