import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, sizes, spacing, usePalette, type ColorToken } from '../theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type ButtonVariant = 'filled' | 'outlined' | 'accent' | 'destructive' | 'text';

interface ButtonColors {
  content: ColorToken;
  fill?: ColorToken;
  border?: ColorToken;
}

const VARIANT_COLORS: Record<ButtonVariant, ButtonColors> = {
  filled: { content: 'onAccent', fill: 'accent' },
  outlined: { content: 'text', border: 'outline' },
  accent: { content: 'accent', border: 'accent' },
  destructive: { content: 'errorText', border: 'errorText' },
  text: { content: 'accent' },
};

function getButtonColors(variant: ButtonVariant, isDisabled: boolean): ButtonColors {
  const enabledColors = VARIANT_COLORS[variant];
  if (!isDisabled) {
    return enabledColors;
  }
  return { content: 'textMuted', fill: enabledColors.fill && 'divider', border: enabledColors.border && 'divider' };
}

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** A screen has at most one `filled` button. */
  variant?: ButtonVariant;
  icon?: IconName;
  iconColor?: ColorToken;
  isDisabled?: boolean;
  isBusy?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  iconColor,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const { content, fill, border } = getButtonColors(variant, isDisabled);
  return (
    <AppPressable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        fill && [styles.filled, { backgroundColor: palette[fill] }],
        border && [styles.outlined, { borderColor: palette[border] }],
        style,
      ]}
    >
      <View style={[styles.content, isBusy && styles.hidden]}>
        {icon && <Icon name={icon} size={22} color={isDisabled ? content : (iconColor ?? content)} />}
        <AppText variant={fill ? 'name' : 'bodyStrong'} color={content} align="center" style={styles.label}>
          {label}
        </AppText>
      </View>
      {isBusy && <ActivityIndicator color={palette[content]} style={StyleSheet.absoluteFill} />}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.target,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  filled: { minHeight: sizes.button },
  outlined: { borderWidth: 1.5 },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
