import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../../shared/api/connection';
import type { Rig } from '../../../shared/api/types';
import { useDetour } from '../../../store/stops/detours';
import { addStops, useIsEditPending, type StopSource } from '../../places/api/stopEdits';
import { PlaceTile } from '../../places/components/PlaceTile';
import type { ListedStop } from '../utils/listedStops';
import { RowAction } from './RowAction';
import { StopRowLayout } from './StopRowLayout';

interface StopRowProps extends StopSource {
  stop: ListedStop;
  rig: Rig;
  isSelected: boolean;
  onOpen: (stop: ListedStop) => void;
  onRemove: (stop: ListedStop) => void;
}

/** An endpoint of the trip is marked too, but cannot be removed here. */
function AddedAction({ stop, onRemove }: Pick<StopRowProps, 'stop' | 'onRemove'>): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const kind = stop.waypoint?.kind;
  const endpointLabel = kind === 'origin' || kind === 'destination' ? t(`stops.row.${kind}`) : undefined;
  return (
    <RowAction
      isDone
      label={endpointLabel ?? t('stops.row.added')}
      accessibilityLabel={endpointLabel ?? t('stops.row.addedLabel', { name: stop.place.name })}
      isDisabled={isOffline || endpointLabel !== undefined}
      onPress={() => onRemove(stop)}
    />
  );
}

export const StopRow = memo(function StopRow({
  tripId,
  routeId,
  onOpen,
  onRemove,
  ...layoutProps
}: StopRowProps): ReactElement {
  const { t } = useTranslation();
  const { stop, category } = layoutProps;
  const isOffline = useIsOffline();
  const isPending = useIsEditPending(stop.place.id);
  const { data: detour, isError } = useDetour(stop.waypoint ? null : routeId, stop);
  return (
    <StopRowLayout
      {...layoutProps}
      detour={isError ? null : detour}
      tile={<PlaceTile place={stop.place} category={category} side={category === 'fuel' ? stop.side : undefined} />}
      onPress={() => onOpen(stop)}
    >
      {stop.waypoint && !isPending ? (
        <AddedAction stop={stop} onRemove={onRemove} />
      ) : (
        <RowAction
          label={t('stops.row.add')}
          accessibilityLabel={t('stops.row.addLabel', { name: stop.place.name })}
          isBusy={isPending}
          isDisabled={isOffline || Boolean(detour?.block)}
          onPress={() => void addStops({ tripId, routeId, category }, [stop])}
        />
      )}
    </StopRowLayout>
  );
});
