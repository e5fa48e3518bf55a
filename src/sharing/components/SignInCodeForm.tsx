import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Screen } from '../../components/screen/Screen';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { getUserMessage, UserFacingError } from '../../utils/UserFacingError';
import { useSignIn } from '../hooks/useAccount';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '../models/apiContract';
import { hasFailureReason } from '../models/ShareApiError';
import { findSignInCode } from '../utils/codeInput';
import { CodeField } from './CodeField';
import { FormIntro } from './FormIntro';
import { ResendCodeButton } from './ResendCodeButton';

interface SignInCodeFormProps {
  email: string;
  onSignedIn: () => void;
  onBack: () => void;
}

/** The second step of signing in. A complete code submits itself. */
export function SignInCodeForm({
  email,
  onSignedIn,
  onBack,
}: SignInCodeFormProps): ReactElement {
  const signIn = useSignIn();
  const [input, setInput] = useState('');
  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: async (code: string | null) => {
      if (!code) {
        throw new UserFacingError(
          `Enter the ${SIGN_IN_CODE_LENGTH} digits from the email.`,
        );
      }
      await signIn(email, code);
    },
  });

  function submitCode(code: string | null): void {
    mutate(code, {
      onSuccess: onSignedIn,
      onError(failure) {
        if (hasFailureReason(failure, 'wrongSignInCode')) {
          setInput('');
        }
      },
    });
  }

  function changeInput(newInput: string): void {
    if (isPending) {
      return;
    }
    const code = findSignInCode(newInput);
    setInput(code ?? newInput);
    reset();
    if (code) {
      submitCode(code);
    }
  }

  return (
    <Screen
      title="Check your email"
      onBack={onBack}
      footer={
        <Button
          label="Continue"
          isBusy={isPending}
          onPress={() => submitCode(findSignInCode(input))}
        />
      }
    >
      <ScreenScrollView>
        <FormIntro
          icon="email-check-outline"
          message={`We sent a code to ${email}. It works for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`}
        />
        <CodeField
          autoFocus
          label="Sign-in code"
          keyboardType="number-pad"
          autoComplete="one-time-code"
          value={input}
          error={error ? getUserMessage(error) : undefined}
          onChangeText={changeInput}
          onPasteText={changeInput}
        />
        <ResendCodeButton email={email} onResent={() => changeInput('')} />
      </ScreenScrollView>
    </Screen>
  );
}
