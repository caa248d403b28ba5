import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../../shared/navigation/types';
import { useAccountEmail } from '../../../store/session/sessionStore';
import { CodeStep } from '../components/CodeStep';
import { EmailStep } from '../components/EmailStep';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const accountEmail = useAccountEmail();
  const [{ email, isCodeSent }, setStep] = useState({ email: accountEmail ?? '', isCodeSent: false });
  if (!isCodeSent) {
    return (
      <EmailStep initialEmail={email} onCodeSent={(recipient) => setStep({ email: recipient, isCodeSent: true })} />
    );
  }
  return (
    <CodeStep
      email={email}
      onChangeEmail={() => setStep({ email, isCodeSent: false })}
      onSignedIn={() => navigation.goBack()}
    />
  );
}
