import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type PressableProps, type ViewStyle } from 'react-native';
import { AppPressable } from '../../../shared/components/AppPressable';
import { AppText } from '../../../shared/components/AppText';
import { colors, spacing, type ColorToken } from '../../../shared/theme';

export const TIMELINE_MARKER_SIZE = 32;

interface TimelineRowProps extends Omit<PressableProps, 'style' | 'children'> {
  marker: ReactNode;
  title: string;
  titleColor?: ColorToken;
  detail?: string;
  hasLineAbove?: boolean;
  hasLineBelow?: boolean;
  textBoxStyle?: ViewStyle;
  /** Controls at the end of the row, outside its pressable area. */
  children?: ReactNode;
}

/** A row whose marker sits on the line that connects a trip's waypoints. */
export function TimelineRow({
  marker,
  title,
  titleColor,
  detail,
  hasLineAbove,
  hasLineBelow,
  textBoxStyle,
  children,
  ...pressableProps
}: TimelineRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppPressable aria-label={detail ? `${title}, ${detail}` : title} style={styles.pressable} {...pressableProps}>
        <View style={styles.markerColumn}>
          <View style={[styles.line, hasLineAbove && styles.visibleLine]} />
          {marker}
          <View style={[styles.line, hasLineBelow && styles.visibleLine]} />
        </View>
        <View style={[styles.text, textBoxStyle]}>
          <AppText variant="bodyStrong" color={titleColor} numberOfLines={2}>
            {title}
          </AppText>
          {detail !== undefined && (
            <AppText variant="label" color="textSecondary">
              {detail}
            </AppText>
          )}
        </View>
      </AppPressable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    backgroundColor: colors.background,
  },
  pressable: { flex: 1, minHeight: 52, flexDirection: 'row', gap: 12 },
  markerColumn: { width: TIMELINE_MARKER_SIZE, alignItems: 'center' },
  line: { flex: 1, width: 2 },
  visibleLine: { backgroundColor: colors.outline },
  text: { flex: 1, justifyContent: 'center', paddingVertical: spacing.xs },
});
