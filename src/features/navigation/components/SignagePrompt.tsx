import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { MessageRow } from './MessageRow';

interface SignagePromptProps {
  onConfirm: () => void;
  onCancel: () => void;
}

/** Not a modal: it follows the Paywall directly, and iOS presents none while another is closing. */
export function SignagePrompt({ onConfirm, onCancel }: SignagePromptProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ScrollView alwaysBounceVertical={false}>
        <MessageRow
          icon="sign-caution"
          isWarning
          title={t('common.signageTitle')}
          detail={t('common.signageMessage')}
        />
      </ScrollView>
      <Button label={t('navigation.preview.disclaimerAccept')} onPress={onConfirm} />
      <Button variant="outlined" label={t('common.cancel')} onPress={onCancel} />
    </>
  );
}
