import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { ModalLayer } from './ModalLayer';

export interface DialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  /** Buttons that stay visible while the content scrolls. */
  actions: ReactNode;
  onClose: () => void;
  /** Shown under the message. */
  children?: ReactNode;
}

export function Dialog({ isVisible, title, message, actions, onClose, children }: DialogProps): ReactElement {
  return (
    <ModalLayer isVisible={isVisible} onClose={onClose} justifyContent="center">
      <Card role="alertdialog" aria-label={title} style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <AppText color="textSecondary">{message}</AppText>
          {children}
        </ScrollView>
        {actions}
      </Card>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: '80%', gap: spacing.sm, margin: spacing.lg, padding: spacing.lg },
  content: { gap: spacing.sm, paddingBottom: spacing.md },
});
