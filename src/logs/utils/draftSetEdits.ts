import type { Exercise } from '../../exercises/models/exercise';
import type { DraftSet, SessionDraft } from '../models/sessionDraft';

/** Appends a copy of the last set. */
export function appendSet(sets: readonly DraftSet[]): DraftSet[] {
  const lastSet = sets[sets.length - 1];
  return [...sets, { ...lastSet, key: lastSet.key + 1 }];
}

/** An exercise that is left without sets is removed. */
export function replaceSets(
  draft: SessionDraft,
  exerciseId: string,
  sets: DraftSet[],
): SessionDraft {
  const exercises = draft.exercises
    .map(entry =>
      entry.exerciseId === exerciseId ? { exerciseId, sets } : entry,
    )
    .filter(entry => entry.sets.length > 0);
  return { ...draft, exercises };
}

/** An exercise that the draft has already gets one more set instead. */
export function addExercise(
  draft: SessionDraft,
  { id: exerciseId, defaultTarget }: Exercise,
): SessionDraft {
  const existing = draft.exercises.find(
    entry => entry.exerciseId === exerciseId,
  );
  if (existing) {
    return replaceSets(draft, exerciseId, appendSet(existing.sets));
  }
  const allSets = draft.exercises.flatMap(entry => entry.sets);
  const firstSet = {
    ...defaultTarget,
    key: 0,
    sequenceIndex: Number.MAX_SAFE_INTEGER,
    offsetMs: Math.max(0, ...allSets.map(set => set.offsetMs)),
  };
  return {
    ...draft,
    exercises: [...draft.exercises, { exerciseId, sets: [firstSet] }],
  };
}
