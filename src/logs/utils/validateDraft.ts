import { startOfMinute } from 'date-fns/startOfMinute';
import { toLocalDate } from '../../utils/localDate';
import { nameSchema, notesSchema } from '../../utils/textSchemas';
import type { DraftErrors, SessionDraft } from '../models/sessionDraft';

/** Has no entry for a valid field. Empty fields are errors only if `isSubmitted`. */
export function validateDraft(
  draft: SessionDraft,
  now: number,
  isSubmitted: boolean,
): DraftErrors {
  const errors: DraftErrors = {};
  const nameError = nameSchema.safeParse(draft.workoutName).error;
  if (nameError && (isSubmitted || draft.workoutName.trim() !== '')) {
    errors.workoutName = nameError.issues[0].message;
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
  const notesError = notesSchema.safeParse(draft.notes).error;
  if (notesError) {
    errors.notes = notesError.issues[0].message;
  }
  return errors;
}
