import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../../shared/components/AppPressable';
import { AppText } from '../../../shared/components/AppText';
import { colors, spacing } from '../../../shared/theme';

interface PlaceRowProps {
  name: string;
  tile: ReactElement;
  tileCaption: string;
  isSelected?: boolean;
  onPress: () => void;
  /** The lines under the name. */
  children: ReactNode;
}

/** The layout of a place in a list. Screen readers announce its text, name first. */
export function PlaceRow({ name, tile, tileCaption, isSelected, onPress, children }: PlaceRowProps): ReactElement {
  return (
    <AppPressable aria-selected={isSelected} onPress={onPress} style={[styles.row, isSelected && styles.selected]}>
      <View style={styles.content}>
        <AppText variant="name" numberOfLines={2}>
          {name}
        </AppText>
        {children}
      </View>
      <View style={styles.leading}>
        {tile}
        <AppText variant="label" color="textSecondary" align="center">
          {tileCaption}
        </AppText>
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row-reverse',
    gap: spacing.xs,
    paddingLeft: 6,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
    borderBottomColor: colors.divider,
    borderBottomWidth: 1,
  },
  selected: { backgroundColor: colors.surfaceRaised },
  leading: { width: 68, alignItems: 'center', gap: spacing.xs, paddingTop: 2 },
  content: { flex: 1 },
});
