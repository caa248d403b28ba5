import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTint, radii, sizes, spacing, usePalette, type ColorToken } from '../theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type BannerTone = 'neutral' | 'success' | 'warning' | 'error';

const TONES: Record<BannerTone, { color: ColorToken; icon: IconName }> = {
  neutral: { color: 'textSecondary', icon: 'information-outline' },
  success: { color: 'success', icon: 'check-circle' },
  warning: { color: 'warning', icon: 'alert' },
  error: { color: 'errorText', icon: 'alert-circle' },
};

interface BannerProps {
  tone: BannerTone;
  title: string;
  message?: string;
  icon?: IconName;
  onPress?: () => void;
  /** Shown under the message. */
  children?: ReactNode;
}

export function Banner({ tone, title, message, icon, onPress, children }: BannerProps): ReactElement {
  const palette = usePalette();
  const { color, icon: defaultIcon } = TONES[tone];
  const style = [styles.banner, { backgroundColor: getTint(color, palette) }];
  const content = (
    <>
      <View style={styles.row}>
        <Icon name={icon ?? defaultIcon} color={color} />
        <View style={styles.text}>
          <AppText variant="bodyStrong" color={tone === 'neutral' ? 'text' : color}>
            {title}
          </AppText>
          {message !== undefined && <AppText variant="label">{message}</AppText>}
        </View>
        {onPress && <Icon name="chevron-right" color={color} />}
      </View>
      {children}
    </>
  );
  if (onPress) {
    return (
      <AppPressable onPress={onPress} style={style}>
        {content}
      </AppPressable>
    );
  }
  return (
    <View role={tone === 'error' ? 'alert' : undefined} style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.target,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: radii.control,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
});
