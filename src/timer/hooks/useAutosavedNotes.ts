import { useState } from 'react';
import { useUpdateSessionNotes } from '../../logs/hooks/useSessions';
import { notesSchema } from '../../utils/textSchemas';
import { getUserMessage } from '../../utils/UserFacingError';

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
      const result = notesSchema.safeParse(text);
      setValue(text);
      setError(result.error?.issues[0].message);
      if (result.success) {
        updateNotes(sessionId, text).catch(cause =>
          setError(getUserMessage(cause)),
        );
      }
    },
  };
}
