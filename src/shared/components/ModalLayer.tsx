import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { colors, PaletteContext } from '../theme';

interface ModalLayerProps {
  isVisible: boolean;
  onClose: () => void;
  justifyContent: 'center' | 'flex-end';
  children: ReactNode;
}

/** A dimmed layer over the screen. Pressing it, or Android's back button, closes it. */
export function ModalLayer({ isVisible, onClose, justifyContent, children }: ModalLayerProps): ReactElement {
  const animationType = useReducedMotion() ? 'none' : 'fade';
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isVisible}
      animationType={animationType}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.layer, { justifyContent }]}>
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <PaletteContext value={colors}>{children}</PaletteContext>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1, backgroundColor: colors.scrim } });
