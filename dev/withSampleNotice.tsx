import type { ComponentType, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../src/shared/components/AppText';
import { colors, radii, spacing } from '../src/shared/theme';

const SAMPLE_SOURCES = (process.env.EXPO_PUBLIC_SAMPLE_DATA ?? '').split(',').filter(Boolean);

/** Adds a line at the bottom edge that says which data is invented. */
export function withSampleNotice(App: ComponentType): ComponentType {
  return function AppWithSampleNotice(): ReactElement {
    return (
      <View style={styles.root}>
        <App />
        {SAMPLE_SOURCES.length > 0 && (
          <AppText variant="attribution" color="textMuted" allowFontScaling={false} style={styles.notice}>
            Sample {SAMPLE_SOURCES.join(' and ')}, not for driving
          </AppText>
        )}
      </View>
    );
  };
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  notice: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.background,
    borderTopLeftRadius: radii.badge,
    borderTopRightRadius: radii.badge,
    pointerEvents: 'none',
  },
});
