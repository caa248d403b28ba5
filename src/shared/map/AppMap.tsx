import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { AppPressable } from '../components/AppPressable';
import { AppText } from '../components/AppText';
import { useServices } from '../services';
import type { EdgeInsets, MapViewProps } from '../services/map';
import { PaletteContext, palettes, radii, spacing } from '../theme';

export const OSM_COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';
export const ROUTE_LINE_WIDTH = 5;

interface AppMapProps extends Partial<Omit<MapViewProps, 'padding'>> {
  initialBounds: MapViewProps['initialBounds'];
  padding?: Partial<EdgeInsets>;
}

const NO_ITEMS: readonly never[] = [];

/** The platform's map with the OpenStreetMap credit. It fills its parent. */
export function AppMap({
  theme = 'night',
  padding,
  lines = NO_ITEMS,
  markers = NO_ITEMS,
  isInteractive = true,
  ...mapProps
}: AppMapProps): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const palette = palettes[theme];
  const insets = { top: 0, right: 0, bottom: 0, left: 0, ...padding };
  return (
    <PaletteContext value={palette}>
      <View style={[StyleSheet.absoluteFill, { backgroundColor: palette.mapLand }]}>
        <MapView
          theme={theme}
          padding={insets}
          lines={lines}
          markers={markers}
          isInteractive={isInteractive}
          {...mapProps}
        />
        <AppPressable
          role="link"
          hitSlop={spacing.md}
          onPress={() => void Linking.openURL(OSM_COPYRIGHT_URL)}
          style={[styles.credit, { right: insets.right, bottom: insets.bottom, backgroundColor: palette.mapLand }]}
        >
          <AppText variant="attribution" color="textMuted" maxFontSizeMultiplier={1.2}>
            {t('common.osmCredit')}
          </AppText>
        </AppPressable>
      </View>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  credit: {
    position: 'absolute',
    marginRight: 12,
    marginBottom: 2,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.badge,
  },
});
