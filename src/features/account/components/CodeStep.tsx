import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { BackButton } from '../../../shared/components/BackButton';
import { Button } from '../../../shared/components/Button';
import { ErrorCard } from '../../../shared/components/ErrorCard';
import { Screen } from '../../../shared/components/Screen';
import { spacing } from '../../../shared/theme';
import { useCodeEntry } from '../hooks/useCodeEntry';
import { CodeInput } from './CodeInput';
import { IconHeading } from './IconHeading';

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
  onSignedIn: () => void;
}

export function CodeStep({ email, onChangeEmail, onSignedIn }: CodeStepProps): ReactElement {
  const { t } = useTranslation();
  const entry = useCodeEntry(email, onSignedIn);
  return (
    <Screen
      title={t('account.signIn.title')}
      leading={<BackButton kind="close" />}
      footer={<Button label={t('account.signIn.title')} isBusy={entry.isVerifying} onPress={entry.submitCode} />}
    >
      <IconHeading
        icon="email-outline"
        title={t('account.signIn.codeHeadline')}
        message={t('account.signIn.codeIntroduction')}
      />
      <View style={styles.form}>
        <View style={styles.row}>
          <AppText variant="labelStrong" style={styles.rowText}>
            {email}
          </AppText>
          <Button
            variant="text"
            label={t('account.signIn.change')}
            accessibilityLabel={t('account.signIn.changeEmail')}
            isDisabled={entry.isVerifying}
            onPress={onChangeEmail}
            style={styles.rowButton}
          />
        </View>
        <CodeInput code={entry.code} error={entry.fieldMessage} onChangeText={entry.changeText} />
        <View style={styles.row}>
          <AppText
            aria-live="polite"
            variant="label"
            color={entry.isResent ? 'success' : 'textSecondary'}
            style={styles.rowText}
          >
            {t(entry.isResent ? 'account.signIn.resent' : 'account.signIn.codeValidity')}
          </AppText>
          <Button
            variant="text"
            label={t('account.signIn.resend')}
            isBusy={entry.isResending}
            isDisabled={entry.isVerifying}
            onPress={entry.resendCode}
            style={styles.rowButton}
          />
        </View>
      </View>
      {entry.failure && <ErrorCard {...entry.failure} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  rowText: { flex: 1, minWidth: 0 },
  rowButton: { paddingRight: 0 },
});
