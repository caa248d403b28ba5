import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface AppPressableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A `Pressable` that dims while pressed and has the button role by default. */
export function AppPressable({ style, role = 'button', ...pressableProps }: AppPressableProps): ReactElement {
  return <Pressable role={role} style={({ pressed }) => [style, pressed && styles.pressed]} {...pressableProps} />;
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
