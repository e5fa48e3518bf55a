import { useState, type ReactElement } from 'react';
import type { RootScreenProps } from '../navigation/routes';
import { EmailForm } from '../sharing/components/EmailForm';
import { SignInCodeForm } from '../sharing/components/SignInCodeForm';

export function SignInScreen({
  navigation,
}: RootScreenProps<'SignIn'>): ReactElement {
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  if (isCodeSent) {
    return (
      <SignInCodeForm
        email={email}
        onSignedIn={navigation.goBack}
        onBack={() => setIsCodeSent(false)}
      />
    );
  }
  return (
    <EmailForm
      initialEmail={email}
      onCodeSent={recipient => {
        setEmail(recipient);
        setIsCodeSent(true);
      }}
      onBack={navigation.goBack}
    />
  );
}
