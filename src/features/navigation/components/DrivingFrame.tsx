import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../../shared/services';
import { PaletteContext, palettes, spacing, type MapTheme } from '../../../shared/theme';

interface DrivingFrameProps {
  theme: MapTheme;
  shouldStayAwake: boolean;
  map: ReactNode;
  /** A column over the map, below the status bar. */
  children: ReactNode;
}

/** The frame of a driving screen, in day or night colors. */
export function DrivingFrame({ theme, shouldStayAwake, map, children }: DrivingFrameProps): ReactElement {
  const { screenLock } = useServices();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  useEffect(() => (shouldStayAwake ? screenLock.preventLock() : undefined), [screenLock, shouldStayAwake]);
  return (
    <PaletteContext value={palettes[theme]}>
      {isFocused && theme === 'day' && <StatusBar style="dark" />}
      {map}
      <View style={[styles.column, { paddingTop: insets.top + spacing.sm }]}>{children}</View>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({ column: { flex: 1, pointerEvents: 'box-none' } });
