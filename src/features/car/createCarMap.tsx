import { useSyncExternalStore, type ComponentType, type ReactElement } from 'react';
import { ServicesContext, type Services } from '../../shared/services';
import type { CarMapProps } from '../../shared/services/car';
import { GuidanceMap } from '../navigation/components/GuidanceMap';
import { PreviewMap } from '../navigation/components/PreviewMap';
import { VehicleMap } from '../navigation/components/VehicleMap';
import { useGuidanceStore } from '../navigation/guidance/guidanceStore';
import { usePositionStore } from '../navigation/guidance/positionStore';
import { useCarStore } from './carStore';
import { getCarTheme, subscribeToThemeInputs } from './carTheme';

function CarMapContent({ insets }: CarMapProps): ReactElement {
  const theme = useSyncExternalStore(subscribeToThemeInputs, getCarTheme);
  const screen = useCarStore((state) => state.screen);
  const session = useGuidanceStore((state) => state.session);
  const fix = usePositionStore((state) => state.fix);
  if (session !== null) {
    return <GuidanceMap session={session} theme={theme} insets={insets} isFollowing />;
  }
  if (screen.kind === 'tripStart') {
    return <PreviewMap position={screen.position} theme={theme} insets={insets} />;
  }
  return <VehicleMap position={fix} theme={theme} insets={insets} isFollowing />;
}

export function createCarMap(services: Services): ComponentType<CarMapProps> {
  return function CarMap({ insets }): ReactElement {
    return (
      <ServicesContext value={services}>
        <CarMapContent insets={insets} />
      </ServicesContext>
    );
  };
}
