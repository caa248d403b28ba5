import CompassHeading from 'react-native-compass-heading';
import type { CompassService } from '../shared/services/device';
import { createSharedWatch } from './sharedWatch';

const MIN_HEADING_CHANGE_DEG = 3;

const headingWatch = createSharedWatch<number>((emit) => {
  // In landscape, iOS can report a negative heading.
  CompassHeading.start(MIN_HEADING_CHANGE_DEG, ({ heading }: { heading: number }) => emit((heading + 360) % 360)).catch(
    (error: unknown) => console.warn('Compass start failed', error),
  );
  return () => void CompassHeading.stop();
});

export const compass: CompassService = { watchHeading: headingWatch.subscribe };
