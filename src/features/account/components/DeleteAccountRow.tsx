import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../shared/components/Banner';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import { ErrorCard } from '../../../shared/components/ErrorCard';
import { ListRow } from '../../../shared/components/ListRow';
import { showToast } from '../../../shared/toast';
import { useEntitlement } from '../../../store/entitlement/entitlementStore';
import { deleteAccount } from '../../../store/session/accountActions';
import { useAccountEmail } from '../../../store/session/sessionStore';
import { useIsConfirming } from '../hooks/useIsConfirming';
import { openSubscriptions } from '../utils/openSubscriptions';

/** A guest's rig and trips are on the server too, so a guest can also delete them. */
export function DeleteAccountRow(): ReactElement {
  const { t } = useTranslation();
  const owner = useAccountEmail() === null ? 'guest' : 'account';
  const hasSubscription = Boolean(useEntitlement()?.plan);
  const [isConfirming, setIsConfirming] = useIsConfirming();
  const deletion = useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => showToast({ message: t('account.deletion.done') }),
  });

  const openDialog = (): void => {
    deletion.reset();
    setIsConfirming(true);
  };

  return (
    <>
      <ListRow
        icon="trash-can-outline"
        iconColor="errorText"
        label={t(`account.deletion.${owner}.action`)}
        labelColor="errorText"
        trailing={null}
        onPress={openDialog}
      />
      <ConfirmDialog
        isDestructive
        isVisible={isConfirming}
        isBusy={deletion.isPending}
        title={t(`account.deletion.${owner}.title`)}
        message={t(`account.deletion.${owner}.message`)}
        confirmLabel={t('account.deletion.confirm')}
        onConfirm={() => deletion.mutate()}
        // A request that was sent cannot be cancelled, so the dialog stays until its response.
        onCancel={() => setIsConfirming(deletion.isPending)}
      >
        {deletion.isError && <ErrorCard title={t('account.deletion.failed')} error={deletion.error} />}
        {hasSubscription && (
          <Banner
            tone="warning"
            title={t('account.deletion.billingTitle')}
            message={t('account.deletion.billingMessage')}
            onPress={openSubscriptions}
          />
        )}
      </ConfirmDialog>
    </>
  );
}
