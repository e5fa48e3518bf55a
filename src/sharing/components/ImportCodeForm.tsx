import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Caption } from '../../components/Caption';
import { Screen } from '../../components/screen/Screen';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { getUserMessage } from '../../utils/UserFacingError';
import type { ImportLookup } from '../hooks/useImportLookup';
import { hasFailureReason, ShareApiError } from '../models/ShareApiError';
import { extractShareCode } from '../utils/codeInput';
import { CodeField } from './CodeField';
import { FormIntro } from './FormIntro';

interface ImportCodeFormProps {
  initialInput: string;
  lookup: ImportLookup;
  onBack: () => void;
}

export function ImportCodeForm({
  initialInput,
  lookup: { error, isLoading, submitInput, resetLookup },
  onBack,
}: ImportCodeFormProps): ReactElement {
  const [input, setInput] = useState(initialInput);
  const isNotFound = hasFailureReason(error, 'notFound');
  const canRetry = error instanceof ShareApiError && !isNotFound;

  function changeInput(newInput: string): void {
    setInput(extractShareCode(newInput));
    resetLookup();
  }

  function submitPastedText(text: string): void {
    setInput(extractShareCode(text));
    submitInput(text);
  }

  return (
    <Screen
      title="Import workout"
      onBack={onBack}
      footer={
        <Button
          label={canRetry ? 'Retry' : 'Preview'}
          icon={canRetry ? 'refresh' : undefined}
          isBusy={isLoading}
          onPress={() => submitInput(input)}
        />
      }
    >
      <ScreenScrollView>
        <FormIntro
          icon="tray-arrow-down"
          message="Enter a friend’s code, or paste their link or message. No account needed."
        />
        <CodeField
          autoFocus={initialInput === ''}
          label="Workout code"
          autoCapitalize="characters"
          autoComplete="off"
          returnKeyType="go"
          value={input}
          error={error ? getUserMessage(error) : undefined}
          onChangeText={changeInput}
          onSubmitEditing={() => submitInput(input)}
          onPasteText={submitPastedText}
        />
        {isNotFound && (
          <Caption isCentered>
            Check each character. If the code was revoked, ask your friend for a
            new one.
          </Caption>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
