import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { InlineLayer, ModalLayer } from './ModalLayer';

export interface DialogProps {
  isVisible: boolean;
  /** For a dialog that opens without a press. Its parent must fill the screen. */
  isInline?: boolean;
  title: string;
  message: string;
  /** Buttons that stay visible while the content scrolls. */
  actions: ReactNode;
  onClose: () => void;
  /** Shown under the message. */
  children?: ReactNode;
}

export function Dialog({ isVisible, isInline, title, message, actions, onClose, children }: DialogProps): ReactElement {
  const Layer = isInline ? InlineLayer : ModalLayer;
  return (
    <Layer isVisible={isVisible} onClose={onClose} justifyContent="center">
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
    </Layer>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: '80%', gap: spacing.sm, margin: spacing.lg, padding: spacing.lg },
  content: { gap: spacing.sm, paddingBottom: spacing.md },
});
