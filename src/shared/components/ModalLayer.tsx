import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { colors, PaletteContext } from '../theme';

interface ScrimProps {
  onClose: () => void;
  justifyContent: 'center' | 'flex-end';
  children: ReactNode;
}

interface LayerProps extends ScrimProps {
  isVisible: boolean;
}

function Scrim({ onClose, justifyContent, children }: ScrimProps): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { justifyContent }]}>
      <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <PaletteContext value={colors}>{children}</PaletteContext>
    </KeyboardAvoidingView>
  );
}

/** A dimmed layer over the focused screen. Pressing it, or Android's back button, closes it. */
export function ModalLayer({ isVisible, ...scrimProps }: LayerProps): ReactElement {
  const animationType = useReducedMotion() ? 'none' : 'fade';
  // An expired session or the car display can open another screen at any time.
  const isFocused = useIsFocused();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isVisible && isFocused}
      animationType={animationType}
      onRequestClose={scrimProps.onClose}
    >
      <Scrim {...scrimProps} />
    </Modal>
  );
}

/** A dimmed layer over its parent view. Unlike a `Modal`, it can appear while iOS presents or dismisses another. */
export function InlineLayer({ isVisible, ...scrimProps }: LayerProps): ReactElement | null {
  return isVisible ? (
    <View aria-modal style={StyleSheet.absoluteFill}>
      <Scrim {...scrimProps} />
    </View>
  ) : null;
}

const styles = StyleSheet.create({ scrim: { flex: 1, backgroundColor: colors.scrim } });
