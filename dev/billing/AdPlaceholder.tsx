import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../src/shared/components/AppText';
import { colors, radii } from '../../src/shared/theme';

const STANDARD_BANNER_HEIGHT = 50;

export function AdPlaceholder(): ReactElement {
  return (
    <View style={styles.banner}>
      <AppText variant="label" color="textMuted">
        Advertisement
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    height: STANDARD_BANNER_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: colors.divider,
    borderRadius: radii.control,
    borderWidth: 1,
  },
});
