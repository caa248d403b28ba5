import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { colors, PaletteContext, radii, spacing, usePalette, type ColorToken } from '../theme';

const PIN_SIZE = 28;
const SELECTED_PIN_SIZE = 40;

interface MapPinProps {
  color: ColorToken;
  icon: IconName;
  /** The number of places in a cluster. Above 1 it replaces the icon. */
  count?: number;
  isSelected?: boolean;
  size?: number;
}

/** A round pin. It keeps its night colors by day; only the selection ring follows the palette. */
export function MapPin({
  color,
  icon,
  count = 1,
  isSelected = false,
  size = isSelected ? SELECTED_PIN_SIZE : PIN_SIZE,
}: MapPinProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.pin,
        { minWidth: size, height: size, backgroundColor: colors[color] },
        isSelected && { borderColor: palette.text, borderWidth: 3 },
      ]}
    >
      <PaletteContext value={colors}>
        {count > 1 ? (
          <AppText variant="labelStrong" color="onAccent" allowFontScaling={false} style={styles.count}>
            {count}
          </AppText>
        ) : (
          <Icon name={icon} size={Math.round(size * 0.6)} color="onAccent" />
        )}
      </PaletteContext>
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: colors.onAccent,
    borderRadius: radii.round,
    borderWidth: 1.5,
  },
  count: { paddingHorizontal: spacing.xs },
});
