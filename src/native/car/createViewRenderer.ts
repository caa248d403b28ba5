import { HybridAutoPlay, type MapTemplate } from '@iternio/react-native-auto-play';
import type { CarOverlay, CarView } from '../../shared/services/car';
import { toAutoManeuver } from './maneuvers';
import { pushList, pushMessage, showAlert, showPreview } from './overlayTemplates';
import { toHeaderActions, toMapButtons, toRouteChoice, toStopPoint } from './templateValues';

/** Ignores callbacks. */
function hasSameContent(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** Returns a function that sends the car what differs from the previous view. Its calls must not overlap. */
export function createViewRenderer(mapTemplate: MapTemplate): (view: CarView) => Promise<void> {
  let previousView: CarView | undefined;
  // The car changes these two by itself, on its back and start buttons.
  let visibleOverlay: CarOverlay | null = null;
  let sessionLegId: string | null = null;

  function renderGuidance(guidance: CarView['guidance']): void {
    if (guidance === null) {
      if (sessionLegId !== null) {
        mapTemplate.stopNavigation();
      }
      sessionLegId = null;
      return;
    }
    const { leg, banner, alert } = guidance;
    const isNewLeg = leg.id !== sessionLegId;
    if (isNewLeg) {
      mapTemplate.startNavigation({ id: leg.id, routeChoice: toRouteChoice(leg) });
      sessionLegId = leg.id;
    }
    if (isNewLeg || !hasSameContent(leg, previousView?.guidance?.leg)) {
      mapTemplate.updateTravelEstimates([toStopPoint(leg)]);
    }
    if (isNewLeg || !hasSameContent(banner, previousView?.guidance?.banner)) {
      mapTemplate.updateManeuvers(toAutoManeuver(banner));
    }
    if (alert !== null && alert.text !== previousView?.guidance?.alert?.text) {
      showAlert(mapTemplate, alert);
    }
  }

  async function hideOverlay(): Promise<void> {
    const kind = visibleOverlay?.kind;
    visibleOverlay = null;
    if (kind === 'preview') {
      mapTemplate.hideTripSelector();
    } else if (kind !== undefined) {
      await HybridAutoPlay.popToRootTemplate(false);
    }
  }

  async function showOverlay(overlay: CarOverlay): Promise<void> {
    // `onPopped` also fires for a template that `hideOverlay` removed.
    const reportDismissal = (): void => {
      if (visibleOverlay === overlay) {
        visibleOverlay = null;
        overlay.onDismiss();
      }
    };
    if (overlay.kind === 'list') {
      await pushList(overlay, reportDismissal);
    } else if (overlay.kind === 'message') {
      await pushMessage(overlay, reportDismissal);
    } else {
      showPreview(mapTemplate, overlay, {
        onBackPressed: reportDismissal,
        onTripStarted: () => {
          visibleOverlay = null;
          sessionLegId = overlay.leg.id;
          overlay.start.onPress();
        },
      });
    }
    visibleOverlay = overlay;
  }

  return async (view) => {
    renderGuidance(view.guidance);
    if (!hasSameContent(view.actions, previousView?.actions)) {
      await mapTemplate.setHeaderActions(toHeaderActions(view.actions));
    }
    if (!hasSameContent(view.mapButtons, previousView?.mapButtons)) {
      await mapTemplate.setMapButtons(toMapButtons(view.mapButtons));
    }
    previousView = view;
    if (!hasSameContent(view.overlay, visibleOverlay)) {
      await hideOverlay();
      if (view.overlay !== null) {
        await showOverlay(view.overlay);
      }
    }
  };
}
