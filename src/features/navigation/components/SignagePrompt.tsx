import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { spacing } from '../../../shared/theme';
import { hideToast } from '../../../shared/toast';
import { MessageRow } from './MessageRow';

interface SignagePromptProps {
  onConfirm: () => void;
  onCancel: () => void;
}

/** Not a modal: it follows the Paywall directly, and iOS presents none while another is closing. */
export function SignagePrompt({ onConfirm, onCancel }: SignagePromptProps): ReactElement {
  const { t } = useTranslation();
  // The purchase's toast would cover the disclaimer.
  useEffect(() => hideToast(), []);
  return (
    <>
      <ScrollView alwaysBounceVertical={false} style={styles.message}>
        <MessageRow
          icon="sign-caution"
          isWarning
          title={t('common.signageTitle')}
          detail={t('common.signageMessage')}
        />
      </ScrollView>
      <View style={styles.buttons}>
        <Button variant="outlined" label={t('common.cancel')} onPress={onCancel} />
        <Button label={t('navigation.preview.disclaimerAccept')} onPress={onConfirm} style={styles.confirm} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The panel and the message both have padding.
  message: { margin: -spacing.md, marginBottom: -spacing.sm },
  buttons: { flexDirection: 'row', gap: 12 },
  confirm: { flex: 1 },
});
