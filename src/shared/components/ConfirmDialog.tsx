import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { ModalLayer } from './ModalLayer';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Shown under the message. */
  children?: ReactNode;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isBusy,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ModalLayer isVisible={isVisible} onClose={onCancel} justifyContent="center">
      <Card role="alertdialog" aria-label={title} style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <AppText color="textSecondary">{message}</AppText>
          {children}
        </ScrollView>
        <Button
          variant={isDestructive ? 'destructive' : 'filled'}
          label={confirmLabel}
          isBusy={isBusy}
          onPress={onConfirm}
        />
        <Button variant="outlined" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
      </Card>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: '80%', gap: spacing.sm, margin: spacing.lg, padding: spacing.lg },
  content: { gap: spacing.sm, paddingBottom: spacing.md },
});
