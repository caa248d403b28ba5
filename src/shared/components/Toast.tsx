import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes, spacing } from '../theme';
import { hideToast, useToast } from '../toast';
import { AppText } from './AppText';
import { Button } from './Button';

const FOOTER_CLEARANCE = sizes.button + spacing.xl;

/** Shows the message of `showToast` above a screen's pinned button. */
export function Toast(): ReactElement | null {
  const toast = useToast();
  const insets = useSafeAreaInsets();

  if (toast === null) {
    return null;
  }
  const { message, action } = toast;
  return (
    <View style={[styles.toast, { bottom: insets.bottom + FOOTER_CLEARANCE }]}>
      <AppText onPress={hideToast} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Button
          variant="text"
          label={action.label}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.onAccent,
    borderColor: colors.outline,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  message: { flex: 1, minWidth: 0, padding: spacing.md },
});
