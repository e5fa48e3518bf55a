import { type FieldErrors, toFieldErrors } from '../../utils/validation';
import { exerciseSchema, type Exercise } from '../models/exercise';
import type { ExerciseDraft } from '../models/exerciseDraft';
import { fitDefaultTarget } from './exerciseDefaults';

/** The app numbers the steps, so a typed "1." or "-" would show twice. */
const LIST_MARKERS = /^[ \t]*(\d+[.)]|[-–•*])([ \t]+|$)/gm;

function collapseSpaces(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

function splitText(text: string, separator: string): string[] {
  return text.split(separator).map(collapseSpaces).filter(Boolean);
}

/** `exercise` is undefined if there are errors. */
export function parseDraft(draft: ExerciseDraft): {
  exercise: Exercise | undefined;
  errors: FieldErrors<ExerciseDraft>;
} {
  const { data, error } = exerciseSchema.safeParse({
    ...draft,
    name: collapseSpaces(draft.name),
    aliases: splitText(draft.aliases, ','),
    instructions: splitText(draft.instructions.replace(LIST_MARKERS, ''), '\n'),
    notes: draft.notes.trim() || null,
    defaultTarget: fitDefaultTarget(draft.defaultTarget, draft.targetMetrics),
    isAssisted: draft.isAssisted && draft.targetMetrics.includes('weight'),
  });
  const errors = toFieldErrors(error);
  errors.targetMetrics &&= 'Choose at least one thing to track';
  return { exercise: data, errors };
}
