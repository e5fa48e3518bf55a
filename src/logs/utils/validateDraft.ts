import { startOfMinute } from 'date-fns/startOfMinute';
import { toLocalDate } from '../../utils/localDate';
import { nameSchema, notesSchema } from '../../utils/textSchemas';
import { type FieldErrors, findErrorMessage } from '../../utils/validation';
import type { SessionDraft } from '../models/sessionDraft';

/** Has no entry for a valid field. Empty fields are errors only if `isSubmitted`. */
export function validateDraft(
  draft: SessionDraft,
  now: number,
  isSubmitted: boolean,
): FieldErrors<SessionDraft> {
  const errors: FieldErrors<SessionDraft> = {};
  const nameError = findErrorMessage(nameSchema, draft.workoutName);
  if (nameError && (isSubmitted || draft.workoutName.trim() !== '')) {
    errors.workoutName = nameError;
  }
  const isInFuture = startOfMinute(draft.startedAt).getTime() > now;
  if (isInFuture && draft.localDate > toLocalDate(now)) {
    errors.localDate = 'Choose today or an earlier day';
  } else if (isInFuture) {
    errors.startedAt = 'Choose a time that has passed';
  }
  if (isSubmitted && draft.exercises.length === 0) {
    errors.exercises = 'Add at least one exercise';
  }
  const notesError = findErrorMessage(notesSchema, draft.notes);
  if (notesError) {
    errors.notes = notesError;
  }
  return errors;
}
