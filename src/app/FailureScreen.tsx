import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../shared/components/Button';
import { EmptyState } from '../shared/components/EmptyState';
import { colors } from '../shared/theme';

interface FailureScreenProps {
  onRetry: () => void;
  onBack?: () => void;
}

export function FailureScreen({ onRetry, onBack }: FailureScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.screen}>
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.startFailedTitle')}
        message={t('common.startFailedMessage')}
        action={{ label: t('common.tryAgain'), onPress: onRetry }}
      />
      {onBack && <Button variant="text" label={t('common.back')} onPress={onBack} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.background },
});
