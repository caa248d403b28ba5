import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, spacing } from '../theme';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[cardStyles.card, style]} {...viewProps} />;
}

/** For a card that is a pressable instead of a `View`. */
export const cardStyles = StyleSheet.create({
  card: {
    padding: spacing.md,
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    borderWidth: 1,
    borderRadius: radii.card,
  },
});
