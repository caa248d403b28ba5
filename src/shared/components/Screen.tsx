import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { OfflineStrip } from './OfflineStrip';
import { ScreenFooter } from './ScreenFooter';

interface ScreenProps {
  title: string;
  /** Usually a `BackButton`. Without it the title is large. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False when `children` scroll by themselves; they then get no padding. */
  isScrollable?: boolean;
  scrollViewRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** The frame of a screen without a map: header, offline strip, content and footer. */
export function Screen({
  title,
  leading,
  trailing,
  footer,
  isScrollable = true,
  scrollViewRef,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        {leading}
        <AppText role="heading" variant={leading ? 'title' : 'largeTitle'} numberOfLines={2} style={styles.fill}>
          {title}
        </AppText>
        {trailing}
      </View>
      <OfflineStrip />
      {isScrollable ? (
        <ScrollView
          ref={scrollViewRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: spacing.md + (footer ? 0 : insets.bottom) }]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer && <ScreenFooter hasDivider>{footer}</ScreenFooter>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  fill: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.md, paddingTop: spacing.xs },
});
