import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOffline } from '../../../shared/api/connection';
import type { Rig, StopCategory } from '../../../shared/api/types';
import { AppPressable } from '../../../shared/components/AppPressable';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { Icon } from '../../../shared/components/Icon';
import { sizes, spacing } from '../../../shared/theme';
import { useDetour } from '../../../store/stops/detours';
import { addStops, useIsEditPending } from '../../places/api/stopEdits';
import type { ListedStop } from '../utils/listedStops';
import { StopRowLayout } from './StopRowLayout';

interface StopRowProps {
  tripId: string;
  routeId: string;
  stop: ListedStop;
  category: StopCategory;
  rig: Rig;
  isSelected: boolean;
  onOpen: (stop: ListedStop) => void;
  onRemove: (stop: ListedStop) => void;
}

/** An endpoint of the trip is marked too, but cannot be removed here. */
function AddedButton({ stop, onRemove }: Pick<StopRowProps, 'stop' | 'onRemove'>): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const kind = stop.waypoint?.kind;
  const endpointLabel = kind === 'origin' || kind === 'destination' ? t(`stops.row.${kind}`) : undefined;
  return (
    <AppPressable
      aria-label={endpointLabel ?? t('stops.row.addedLabel', { name: stop.place.name })}
      disabled={isOffline || endpointLabel !== undefined}
      onPress={() => onRemove(stop)}
      style={styles.added}
    >
      <Icon name="check" size={18} color="success" />
      <AppText variant="bodyStrong" color="success">
        {endpointLabel ?? t('stops.row.added')}
      </AppText>
    </AppPressable>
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
  const action =
    stop.waypoint && !isPending ? (
      <AddedButton stop={stop} onRemove={onRemove} />
    ) : (
      <Button
        variant="accent"
        label={t('stops.row.add')}
        accessibilityLabel={t('stops.row.addLabel', { name: stop.place.name })}
        isBusy={isPending}
        isDisabled={isOffline || Boolean(detour?.block)}
        onPress={() => void addStops(tripId, [{ stop, category, exitNumber: detour?.exitNumber }])}
      />
    );
  return (
    <StopRowLayout {...layoutProps} detour={isError ? null : detour} action={action} onPress={() => onOpen(stop)} />
  );
});

const styles = StyleSheet.create({
  added: { minHeight: sizes.target, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
