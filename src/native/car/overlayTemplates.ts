import { HybridAutoPlay, ListTemplate, MessageTemplate, type MapTemplate } from '@iternio/react-native-auto-play';
import { t } from '../../i18n';
import type { CarAlert, CarOverlay } from '../../shared/services/car';
import { toGlyph, toRouteChoice, toTextButtons } from './templateValues';

const ALERT_DURATION_MS = 15_000;

type OverlayOfKind<Kind> = Extract<CarOverlay, { kind: Kind }>;

export function pushList({ title, rows, emptyMessage }: OverlayOfKind<'list'>, onPopped: () => void): Promise<void> {
  const items = rows.map(({ label, detail, onPress }) => ({
    type: 'default' as const,
    title: { text: label },
    detailedText: { text: detail },
    onPress: () => onPress(),
  }));
  return new ListTemplate({
    title: { text: title },
    sections: { type: 'default', items: items.length > 0 ? items : [{ type: 'text', title: { text: emptyMessage } }] },
    headerActions: {
      android: { startHeaderAction: { type: 'back', onPress: () => void HybridAutoPlay.popTemplate() } },
    },
    onPopped,
  }).push();
}

export function pushMessage({ title, detail, actions }: OverlayOfKind<'message'>, onPopped: () => void): Promise<void> {
  const buttons = toTextButtons(actions);
  // CarPlay ignores the template's `title`.
  return new MessageTemplate({
    message: { text: `${title}\n${detail}` },
    actions: { android: buttons, ios: buttons },
    onPopped,
  }).push();
}

export function showPreview(
  mapTemplate: MapTemplate,
  { title, detail, leg, start }: OverlayOfKind<'preview'>,
  callbacks: { onTripStarted: () => void; onBackPressed: () => void },
): void {
  mapTemplate.showTripSelector({
    trips: [{ id: leg.id, routeChoices: [toRouteChoice(leg, title, detail)] }],
    textConfig: {
      startButtonTitle: start.label,
      additionalRoutesButtonTitle: t('car.routes'),
      overviewButtonTitle: t('car.overview'),
      travelEstimatesTitle: t('navigation.hud.arrival'),
    },
    onTripSelected: () => undefined,
    ...callbacks,
  });
}

let lastAlertId = 0;

export function showAlert(mapTemplate: MapTemplate, { icon, text }: CarAlert): void {
  mapTemplate.showAlert({
    id: ++lastAlertId,
    title: { text },
    image: toGlyph(icon),
    // The car dismisses the alert on any action.
    primaryAction: { title: t('car.ok'), onPress: () => undefined },
    durationMs: ALERT_DURATION_MS,
    priority: 'high',
  });
}
