import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, MAX_FONT_SCALE } from '../theme';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed input without a box; its container shows the focus. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps): ReactElement {
  return (
    <TextInput
      keyboardAppearance="dark"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textMuted}
      selectionColor={colors.accent}
      style={[styles.input, inputProps.value === '' && styles.placeholder, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0, color: colors.text, fontSize: 18, fontWeight: '600' },
  placeholder: { fontWeight: '400' },
});
