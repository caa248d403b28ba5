import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../../shared/components/AppText';
import { BackButton } from '../../../shared/components/BackButton';
import { MapToolbar, useMapToolbarBottom } from '../../../shared/map/MapToolbar';
import { colors, spacing } from '../../../shared/theme';

/** A back button that floats on the map. With a `title` it is an opaque bar, under which the content scrolls. */
export function PlaceDetailHeader({ title }: { title: string | null }): ReactElement {
  const statusBarStyle = { height: useSafeAreaInsets().top, backgroundColor: colors.scrim };
  const barStyle = { height: useMapToolbarBottom() + spacing.sm, backgroundColor: colors.surface };
  return (
    <>
      <View style={[styles.background, title === null ? statusBarStyle : barStyle]} />
      <MapToolbar>
        <BackButton fill="overlay" />
        {title !== null && (
          <AppText aria-hidden variant="name" numberOfLines={1} style={styles.title}>
            {title}
          </AppText>
        )}
      </MapToolbar>
    </>
  );
}

const styles = StyleSheet.create({
  background: { position: 'absolute', top: 0, left: 0, right: 0 },
  title: { flex: 1 },
});
