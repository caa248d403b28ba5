import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Dialog, type DialogProps } from './Dialog';

interface ConfirmDialogProps extends Omit<DialogProps, 'actions' | 'onClose'> {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isBusy,
  onConfirm,
  onCancel,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const actions = (
    <>
      <Button
        variant={isDestructive ? 'destructive' : 'filled'}
        label={confirmLabel}
        isBusy={isBusy}
        onPress={onConfirm}
      />
      <Button variant="outlined" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
    </>
  );
  return <Dialog {...dialogProps} actions={actions} onClose={onCancel} />;
}
