import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { describeError } from '../../../shared/api/ApiError';
import { BackButton } from '../../../shared/components/BackButton';
import { Banner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import { Screen } from '../../../shared/components/Screen';
import { TextField } from '../../../shared/components/TextField';
import { isOtherAccount, requestSignInCode } from '../../../store/session/accountActions';
import { useAccountEmail, useIsSessionExpired } from '../../../store/session/sessionStore';
import { useSyncStatusStore } from '../../../store/sync/syncStatus';
import { emailFormSchema, getFieldMessage } from '../utils/signInInput';
import { IconHeading } from './IconHeading';

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactElement {
  const { t } = useTranslation();
  const isSessionExpired = useIsSessionExpired();
  const accountEmail = useAccountEmail();
  const unsentCount = useSyncStatusStore((status) => status.unsentCount);
  const [unconfirmedEmail, setUnconfirmedEmail] = useState<string | null>(null);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });
  const { field, fieldState } = useController({ control, name: 'email' });
  // On a small phone the keyboard would cover the error.
  const codeRequest = useMutation({ mutationFn: requestSignInCode, onError: () => Keyboard.dismiss() });
  const serverMessage = getFieldMessage(codeRequest.error, 'email');

  const sendCode = (email: string): void => {
    setUnconfirmedEmail(null);
    codeRequest.mutate({ email }, { onSuccess: () => onCodeSent(email) });
  };
  const submitForm = handleSubmit(({ email }) => {
    if (isOtherAccount(email)) {
      setUnconfirmedEmail(email);
    } else if (!codeRequest.isPending) {
      sendCode(email);
    }
  });
  const changeEmail = (text: string): void => {
    field.onChange(text);
    if (codeRequest.isError) {
      codeRequest.reset();
    }
  };

  return (
    <Screen
      title={t('account.signIn.title')}
      leading={<BackButton kind="close" />}
      footer={
        <Button label={t('account.signIn.sendCode')} isBusy={codeRequest.isPending} onPress={() => void submitForm()} />
      }
    >
      <IconHeading
        icon={isSessionExpired ? 'account-clock-outline' : 'cellphone-link'}
        title={t(isSessionExpired ? 'account.signIn.expiredHeadline' : 'account.signIn.headline')}
        message={t(isSessionExpired ? 'account.signIn.expiredIntroduction' : 'account.signIn.introduction')}
      />
      <TextField
        autoFocus={!isSessionExpired}
        label={t('account.signIn.email')}
        placeholder={t('account.signIn.emailPlaceholder')}
        error={fieldState.error?.message ?? serverMessage}
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        enterKeyHint="send"
        inputMode="email"
        value={field.value}
        onChangeText={changeEmail}
        onSubmitEditing={() => void submitForm()}
      />
      {codeRequest.isError && serverMessage === undefined && (
        <Banner tone="error" title={t('account.signIn.sendFailed')} message={describeError(codeRequest.error)}>
          {/* A code can arrive despite a lost response, and an earlier one stays valid after a rate limit. */}
          <Button
            variant="outlined"
            label={t('account.signIn.haveCode')}
            onPress={() => onCodeSent(codeRequest.variables.email)}
          />
        </Banner>
      )}
      {unconfirmedEmail !== null && accountEmail !== null && (
        <ConfirmDialog
          isVisible
          isDestructive={unsentCount > 0}
          title={t('account.signIn.switchTitle')}
          message={t('account.signIn.switchMessage', { email: accountEmail })}
          confirmLabel={t('account.signIn.switchConfirm')}
          onConfirm={() => sendCode(unconfirmedEmail)}
          onCancel={() => setUnconfirmedEmail(null)}
        >
          {unsentCount > 0 && <Banner tone="warning" title={t('account.unsentWarning', { count: unsentCount })} />}
        </ConfirmDialog>
      )}
    </Screen>
  );
}
