import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppPressable } from '../../../shared/components/AppPressable';
import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { useFontScale } from '../../../shared/hooks/useFontScale';
import { colors, radii, spacing, typography } from '../../../shared/theme';

/** The width of the longest label at normal text size. */
const LABEL_WIDTH = 48;
const ICON_SIZE = 18;
const PADDING_HEIGHT = 14;

/** The action's visible size. Its touch target extends beyond it on every side. */
export function useRowActionSize(): { minWidth: number; minHeight: number } {
  const fontScale = useFontScale();
  return {
    minWidth: LABEL_WIDTH * fontScale + ICON_SIZE,
    minHeight: typography.bodyStrong.lineHeight * fontScale + PADDING_HEIGHT,
  };
}

interface RowActionProps {
  label: string;
  accessibilityLabel?: string;
  /** Replaces the outline with a green check mark. */
  isDone?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  onPress: () => void;
}

/** The button in the bottom right corner of a stop's row. */
export function RowAction({
  label,
  accessibilityLabel = label,
  isDone = false,
  isDisabled = false,
  isBusy = false,
  onPress,
}: RowActionProps): ReactElement {
  const size = useRowActionSize();
  const color = isDisabled ? 'textMuted' : 'accent';
  const outline = {
    paddingHorizontal: spacing.xs,
    borderWidth: 1.5,
    borderColor: isDisabled ? colors.divider : colors.accent,
  };
  return (
    <AppPressable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.frame, size, !isDone && outline]}>
        {isDone && <Icon name="check" size={ICON_SIZE} color="success" />}
        {isBusy ? (
          <ActivityIndicator color={colors.accent} />
        ) : (
          <AppText variant="bodyStrong" color={isDone ? 'success' : color}>
            {label}
          </AppText>
        )}
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', right: 0, bottom: 1, padding: spacing.sm, paddingRight: spacing.md },
  frame: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 2, borderRadius: radii.control },
});
