import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing, type ColorToken } from '../theme';
import { AppText } from './AppText';

interface FieldFrameProps {
  label: string;
  error?: string;
  isFocused?: boolean;
  /** Focuses the input, so that the whole frame is the touch target. */
  onPress?: () => void;
  children: ReactNode;
}

function getHighlightColor(hasError: boolean, isFocused: boolean): ColorToken | undefined {
  if (hasError) {
    return 'errorText';
  }
  return isFocused ? 'accent' : undefined;
}

export function FieldError({ message }: { message: string }): ReactElement {
  return (
    <AppText role="alert" aria-live="polite" variant="label" color="errorText">
      {message}
    </AppText>
  );
}

/** The box, label and error message around a form input. */
export function FieldFrame({ label, error, isFocused = false, onPress, children }: FieldFrameProps): ReactElement {
  const highlightColor = getHighlightColor(error !== undefined, isFocused);
  return (
    <View style={styles.field}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onPress}
        style={[styles.box, { borderColor: colors[highlightColor ?? 'outline'] }]}
      >
        <AppText variant="label" color={highlightColor ?? 'textSecondary'}>
          {label}
        </AppText>
        {children}
      </Pressable>
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  box: {
    minHeight: sizes.field,
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surface,
    borderRadius: radii.control,
    borderWidth: 1.5,
  },
});
