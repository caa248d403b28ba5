import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useIsOffline } from '../../../shared/api/connection';
import { Icon } from '../../../shared/components/Icon';
import { ListRow } from '../../../shared/components/ListRow';
import { colors } from '../../../shared/theme';
import { getTripTitle } from '../../../shared/trip/tripTitle';
import { useRig } from '../../../store/rig/rigStore';
import { requestSync } from '../../../store/sync/startSync';
import { useSyncStatusStore } from '../../../store/sync/syncStatus';
import type { Refusal } from '../../../store/sync/types';
import { useTrip } from '../../../store/trips/tripStore';

function RetryRow({ label, description }: { label: string; description: string }): ReactElement {
  const { t } = useTranslation();
  const retry = useMutation({ mutationFn: requestSync });
  return (
    <ListRow
      aria-label={`${label}. ${description} ${t('common.tryAgain')}`}
      icon="cloud-alert"
      iconColor="warning"
      label={label}
      description={description}
      trailing={retry.isPending ? <ActivityIndicator color={colors.accent} /> : <Icon name="refresh" color="accent" />}
      onPress={() => retry.mutate()}
    />
  );
}

function RefusalRow({ id, message }: Refusal): ReactElement {
  const { t } = useTranslation();
  const trip = useTrip(id);
  const rig = useRig();
  const title = trip ? getTripTitle(trip) : (rig?.name ?? '');
  return <RetryRow label={t('account.sync.refused', { title })} description={message} />;
}

export function SyncStatusRows(): ReactElement | ReactElement[] {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { unsentCount, refusals, errorMessage } = useSyncStatusStore();
  const unsentLabel = t('account.sync.unsent', { count: unsentCount });
  if (isOffline) {
    return (
      <ListRow
        icon="cloud-off-outline"
        iconColor={unsentCount > 0 ? 'warning' : 'textSecondary'}
        label={unsentCount > 0 ? unsentLabel : t('account.sync.offline')}
        description={t('account.sync.offlineDescription')}
      />
    );
  }
  if (errorMessage !== null) {
    return <RetryRow label={t('account.sync.failed')} description={errorMessage} />;
  }
  if (refusals.length > 0) {
    return refusals.map((refusal) => <RefusalRow key={refusal.id} {...refusal} />);
  }
  if (unsentCount > 0) {
    return <ListRow icon="cloud-upload-outline" label={unsentLabel} />;
  }
  return <ListRow icon="cloud-check-outline" iconColor="success" label={t('account.sync.synced')} />;
}
