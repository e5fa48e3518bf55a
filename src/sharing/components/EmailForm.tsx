import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Caption } from '../../components/Caption';
import { TextField } from '../../components/fields/TextField';
import { Screen } from '../../components/screen/Screen';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { useServices } from '../../contexts/ServicesContext';
import { useGuardedAction } from '../../hooks/useGuardedAction';
import { getUserMessage } from '../../utils/UserFacingError';
import { parseEmail } from '../utils/codeInput';
import { FormIntro } from './FormIntro';

interface EmailFormProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
  onBack: () => void;
}

/** The first step of signing in. */
export function EmailForm({
  initialEmail,
  onCodeSent,
  onBack,
}: EmailFormProps): ReactElement {
  const { shareApi } = useServices();
  const [input, setInput] = useState(initialEmail);
  const { mutateAsync, isPending, error, variables } = useMutation({
    mutationFn: async (submittedInput: string) => {
      const email = parseEmail(submittedInput);
      await shareApi.requestSignInCode(email);
      onCodeSent(email);
    },
  });

  // The field shows `error`, so a failure needs no toast.
  const submitEmail = useGuardedAction(() =>
    mutateAsync(input).catch(() => undefined),
  );

  return (
    <Screen
      title="Sign in"
      onBack={onBack}
      footer={
        <Button
          label="Email me a code"
          isBusy={isPending}
          onPress={submitEmail}
        />
      }
    >
      <ScreenScrollView>
        <FormIntro
          icon="email-outline"
          message="Sign in to share your workouts. We’ll email you a code, so there’s no password."
        />
        <TextField
          autoFocus
          label="Email address"
          placeholder="name@example.com"
          keyboardType="email-address"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
          value={input}
          error={
            error && variables === input ? getUserMessage(error) : undefined
          }
          onChangeText={setInput}
          onSubmitEditing={submitEmail}
        />
        <Caption>
          Your address is used only for signing in. Friends never see it.
        </Caption>
      </ScreenScrollView>
    </Screen>
  );
}
