import type { ComponentType, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../src/shared/components/AppText';
import { colors, spacing } from '../src/shared/theme';

const SAMPLE_SOURCES = (process.env.EXPO_PUBLIC_SAMPLE_DATA ?? '').split(',').filter(Boolean);

/** Adds a strip below the app that says which data is invented. */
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
  // The strip covers part of the app's bottom padding, because the browser's safe area frame ignores its height.
  notice: { marginTop: -spacing.sm, textAlign: 'center', backgroundColor: colors.background },
});
