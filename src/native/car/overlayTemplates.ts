import { HybridAutoPlay, ListTemplate, MessageTemplate, type MapTemplate } from '@iternio/react-native-auto-play';
import { t } from '../../i18n';
import type { CarOverlay } from '../../shared/services/car';
import { toRouteChoice, toTextButtons } from './templateValues';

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
