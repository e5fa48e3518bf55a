import { useState } from 'react';
import { useUpdateSessionNotes } from '../../logs/hooks/useSessions';
import { notesSchema } from '../../utils/textSchemas';
import { getUserMessage } from '../../utils/UserFacingError';
import { findErrorMessage } from '../../utils/validation';

interface AutosavedNotes {
  value: string;
  /** Set while `value` is too long or could not be saved. */
  error: string | undefined;
  onChangeText: (text: string) => void;
}

/** The notes of a session that has none yet, saved on each keystroke. */
export function useAutosavedNotes(sessionId: string): AutosavedNotes {
  const updateNotes = useUpdateSessionNotes();
  const [value, setValue] = useState('');
  const [error, setError] = useState<string>();
  return {
    value,
    error,
    onChangeText(text) {
      const validationError = findErrorMessage(notesSchema, text);
      setValue(text);
      setError(validationError);
      if (validationError === undefined) {
        updateNotes(sessionId, text).catch(cause =>
          setError(getUserMessage(cause)),
        );
      }
    },
  };
}
