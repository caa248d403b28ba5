import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ModalLayer } from './ModalLayer';
import { ScreenFooter } from './ScreenFooter';

interface ModalSheetProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

/** A sheet over the screen that is as high as its content, and scrolls beyond that. */
export function ModalSheet({ isVisible, title, onClose, footer, children }: ModalSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ModalLayer isVisible={isVisible} onClose={onClose} justifyContent="flex-end">
      <View style={styles.sheet}>
        <View style={styles.header}>
          <AppText role="heading" variant="title" style={styles.title}>
            {title}
          </AppText>
          <IconButton icon="close" fill="surface" accessibilityLabel={t('common.close')} onPress={onClose} />
        </View>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        <ScreenFooter>{footer}</ScreenFooter>
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  sheet: {
    maxHeight: '90%',
    backgroundColor: colors.background,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
