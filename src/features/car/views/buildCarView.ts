import { t } from '../../../i18n';
import type { UnitSystem } from '../../../shared/api/types';
import type { CarOverlay, CarView } from '../../../shared/services/car';
import type { LocationService } from '../../../shared/services/device';
import { usePreferencesStore } from '../../../store/preferences';
import { getRig } from '../../../store/rig/rigStore';
import { getVoiceAction, listStopActions } from '../../navigation/guidance/guidanceActions';
import { getSession } from '../../navigation/guidance/guidanceStore';
import type { NavigationState } from '../../navigation/machine/types';
import { showMap, showScreen, showTrips, useCarStore, type CarScreen } from '../carStore';
import { getCarTheme } from '../carTheme';
import { buildGuidanceView } from './guidanceView';
import { buildTripList, buildTripStartOverlay } from './tripOverlays';

/** Null for the screens that belong to guidance. */
function buildOverlay(screen: CarScreen, location: LocationService, units: UnitSystem): CarOverlay | null {
  switch (screen.kind) {
    case 'trips':
      return buildTripList(units);
    case 'tripStart':
      return buildTripStartOverlay(screen, location, units);
    case 'notice':
      return { ...screen, kind: 'message', actions: [{ label: t('car.ok'), onPress: showMap }], onDismiss: showMap };
    default:
      return null;
  }
}

function buildMapButtons(state: NavigationState | undefined): CarView['mapButtons'] {
  const voice = getVoiceAction(usePreferencesStore.getState().isVoiceEnabled);
  if (state?.phase !== 'navigating' || listStopActions(state).length === 0) {
    return [voice];
  }
  const label = t('navigation.stop.options');
  return [voice, { icon: 'dots-horizontal', label, onPress: () => showScreen({ kind: 'stopOptions' }) }];
}

/** Derives the car's view from the stores. */
export function buildCarView(location: LocationService): CarView {
  const { screen } = useCarStore.getState();
  const units = getRig()?.units ?? 'imperial';
  const state = getSession()?.navigation;
  const guidanceView = state && buildGuidanceView(state, screen, units);
  return {
    theme: getCarTheme(),
    guidance: guidanceView?.guidance ?? null,
    overlay: guidanceView?.overlay ?? buildOverlay(screen, location, units),
    actions: guidanceView?.actions ?? [{ label: t('car.trips'), onPress: showTrips }],
    mapButtons: buildMapButtons(state),
  };
}
