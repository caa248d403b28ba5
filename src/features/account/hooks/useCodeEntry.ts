import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { t } from '../../../i18n';
import { showToast } from '../../../shared/toast';
import { getRig } from '../../../store/rig/rigStore';
import { requestSignInCode, signIn } from '../../../store/session/accountActions';
import { requestSync } from '../../../store/sync/startSync';
import { CODE_DIGIT_COUNT, getFieldMessage, parseCode } from '../utils/signInInput';

interface CodeEntry {
  code: string;
  fieldMessage: string | undefined;
  /** A failure that does not concern the code itself. */
  failure: { title: string; error: Error } | null;
  isVerifying: boolean;
  isResending: boolean;
  isResent: boolean;
  changeText: (text: string) => void;
  submitCode: () => void;
  resendCode: () => void;
}

async function completeSignIn(email: string, code: string): Promise<void> {
  await signIn({ email, code });
  // A phone without a rig would otherwise return to onboarding before the account's rig arrives.
  if (getRig() === null) {
    await requestSync();
  }
  showToast({ message: t('account.signIn.done', { email }) });
}

/** The sixth digit submits. `onSignedIn` is not called if signing in has already removed the screen. */
export function useCodeEntry(email: string, onSignedIn: () => void): CodeEntry {
  const [code, setCode] = useState('');
  const [fieldMessage, setFieldMessage] = useState<string>();
  const [failure, setFailure] = useState<CodeEntry['failure']>(null);

  const resetField = (message?: string): void => {
    setCode('');
    setFieldMessage(message);
  };
  const showFailure = (title: string, error: Error): void => {
    // On a small phone the keyboard would cover the error.
    Keyboard.dismiss();
    setFailure({ title, error });
  };
  const verification = useMutation({
    mutationFn: (submittedCode: string) => completeSignIn(email, submittedCode),
    onMutate: () => setFailure(null),
    onError: (error) => {
      const message = getFieldMessage(error, 'code');
      if (message === undefined) {
        showFailure(t('account.signIn.verifyFailed'), error);
      } else {
        resetField(message);
      }
    },
  });
  const resending = useMutation({
    mutationFn: () => requestSignInCode({ email }),
    onMutate: () => setFailure(null),
    onSuccess: () => resetField(),
    onError: (error) => showFailure(t('account.signIn.sendFailed'), error),
  });

  const verifyCode = (submittedCode: string): void => {
    if (submittedCode.length === CODE_DIGIT_COUNT) {
      verification.mutate(submittedCode, { onSuccess: onSignedIn });
    } else {
      setFieldMessage(t('account.signIn.codeInvalid'));
    }
  };

  const changeText = (text: string): void => {
    if (verification.isPending) {
      return;
    }
    const nextCode = parseCode(text, code);
    setFieldMessage(nextCode === null ? t('account.signIn.codeInvalid') : undefined);
    setCode(nextCode ?? code);
    if (nextCode !== code && nextCode?.length === CODE_DIGIT_COUNT) {
      verifyCode(nextCode);
    }
  };

  return {
    code,
    fieldMessage,
    failure,
    isVerifying: verification.isPending,
    isResending: resending.isPending,
    isResent: resending.isSuccess,
    changeText,
    submitCode: () => verifyCode(code),
    resendCode: () => resending.mutate(),
  };
}
