import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../shared/components/Banner';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import { ListRow } from '../../../shared/components/ListRow';
import { showToast } from '../../../shared/toast';
import { signOut } from '../../../store/session/accountActions';
import { requestSync } from '../../../store/sync/startSync';
import { useSyncStatusStore } from '../../../store/sync/syncStatus';
import { useIsConfirming } from '../hooks/useIsConfirming';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useIsConfirming();
  const unsentCount = useSyncStatusStore((status) => status.unsentCount);
  const hasUnsentChanges = unsentCount > 0;

  const openDialog = (): void => {
    setIsConfirming(true);
    void requestSync();
  };
  const confirmSignOut = (): void => {
    setIsConfirming(false);
    signOut().then(
      () => showToast({ message: t('account.signOut.done') }),
      () => showToast({ message: t('common.saveFailed') }),
    );
  };

  return (
    <>
      <ListRow icon="logout" label={t('account.signOut.action')} trailing={null} onPress={openDialog} />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive={hasUnsentChanges}
        title={t('account.signOut.title')}
        message={t(hasUnsentChanges ? 'account.signOut.unsentMessage' : 'account.signOut.message')}
        confirmLabel={t(hasUnsentChanges ? 'account.signOut.confirmUnsent' : 'account.signOut.action')}
        onConfirm={confirmSignOut}
        onCancel={() => setIsConfirming(false)}
      >
        {hasUnsentChanges && <Banner tone="warning" title={t('account.unsentWarning', { count: unsentCount })} />}
      </ConfirmDialog>
    </>
  );
}
