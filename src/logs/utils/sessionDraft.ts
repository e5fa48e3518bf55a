import { millisecondsInMinute } from 'date-fns/constants';
import { isSameDay } from 'date-fns/isSameDay';
import { set } from 'date-fns/set';
import {
  setValuesSchema,
  type SetValues,
} from '../../exercises/models/metrics';
import { groupItems } from '../../utils/collections';
import { formatTimeOfDay } from '../../utils/formatDate';
import {
  type LocalDate,
  parseLocalDate,
  parseTimeOfDay,
  toLocalDate,
} from '../../utils/localDate';
import type { Workout } from '../../workouts/models/workout';
import { estimateDurationSec } from '../../workouts/utils/estimateDuration';
import { expandBlocks } from '../../workouts/utils/expandBlocks';
import type { CompletedSet, Session, SessionDetail } from '../models/session';
import type {
  DraftExercise,
  DraftSet,
  SessionDraft,
} from '../models/sessionDraft';

const DEFAULT_DURATION_SEC = 45 * 60;

/** `sets` are in session order. */
function groupDraftSets(
  sets: (SetValues & { exerciseId: string; offsetMs: number })[],
): DraftExercise[] {
  const draftSets = sets.map((entry, index) => ({
    ...entry,
    key: index,
    sequenceIndex: index,
  }));
  return [...groupItems(draftSets, entry => entry.exerciseId)].map(
    ([exerciseId, group]) => ({ exerciseId, sets: group }),
  );
}

/** An empty session on `localDate`, timed as if it had just ended. */
export function createEmptyDraft(
  id: string,
  now: number,
  localDate?: LocalDate,
): SessionDraft {
  const earlierTime = now - DEFAULT_DURATION_SEC * 1000;
  const startedAt = isSameDay(earlierTime, now) ? earlierTime : now;
  const draft: SessionDraft = {
    id,
    workoutId: null,
    workoutName: '',
    startedAt,
    localDate: toLocalDate(now),
    activeDurationSec: DEFAULT_DURATION_SEC,
    pausedMs: 0,
    plannedSetCount: null,
    notes: '',
    exercises: [],
  };
  return moveDraft(draft, { localDate });
}

export function toSessionDraft(session: SessionDetail): SessionDraft {
  const { startedAt, activeDurationSec } = session;
  const sets = session.exerciseLogs
    .flatMap(log => log.sets)
    .sort((a, b) => a.sequenceIndex - b.sequenceIndex)
    .map(setLog => ({ ...setLog, offsetMs: setLog.completedAt - startedAt }));
  return {
    id: session.id,
    workoutId: session.workoutId,
    workoutName: session.workoutName,
    startedAt,
    localDate: session.localDate,
    activeDurationSec,
    pausedMs: session.endedAt - startedAt - activeDurationSec * 1000,
    plannedSetCount: session.plannedSetCount,
    notes: session.notes ?? '',
    exercises: groupDraftSets(sets),
  };
}

/** Replaces the name, duration and sets with those that `workout` plans. */
export function fillDraft(draft: SessionDraft, workout: Workout): SessionDraft {
  const sets = expandBlocks(workout.blocks)
    .filter(step => step.kind === 'work')
    .map(({ exerciseId, target }) => ({ ...target, exerciseId, offsetMs: 0 }));
  return {
    ...draft,
    workoutId: workout.id,
    workoutName: workout.name,
    activeDurationSec: estimateDurationSec(workout.blocks),
    exercises: groupDraftSets(sets),
  };
}

/** Keeps the start's seconds, which order the sessions within one minute. */
export function moveDraft(
  draft: SessionDraft,
  {
    localDate = draft.localDate,
    timeOfDay = formatTimeOfDay(draft.startedAt),
  }: { localDate?: LocalDate; timeOfDay?: string },
): SessionDraft {
  // After a time-zone change, the unchanged fields would name another instant.
  if (
    localDate === draft.localDate &&
    timeOfDay === formatTimeOfDay(draft.startedAt)
  ) {
    return draft;
  }
  const [hours, minutes] = parseTimeOfDay(timeOfDay);
  const minuteStart = set(parseLocalDate(localDate), { hours, minutes });
  return {
    ...draft,
    localDate,
    startedAt: minuteStart.getTime() + (draft.startedAt % millisecondsInMinute),
  };
}

/** A changed duration is the whole time from start to end. */
export function resizeDraft(
  draft: SessionDraft,
  activeDurationSec: number,
): SessionDraft {
  return activeDurationSec === draft.activeDurationSec
    ? draft
    : { ...draft, activeDurationSec, pausedMs: 0 };
}

/** The session and its sets, in session order. */
export function fromSessionDraft({
  exercises,
  pausedMs,
  ...fields
}: SessionDraft): { session: Session; sets: CompletedSet[] } {
  const spanMs = Math.max(0, fields.activeDurationSec * 1000 + pausedMs);
  const toCompletedSet = (
    exerciseId: string,
    draftSet: DraftSet,
  ): CompletedSet => ({
    ...setValuesSchema.parse(draftSet),
    exerciseId,
    completedAt: fields.startedAt + Math.min(draftSet.offsetMs, spanMs),
  });
  return {
    session: {
      ...fields,
      state: 'completed',
      workoutName: fields.workoutName.trim(),
      endedAt: fields.startedAt + spanMs,
      notes: fields.notes.trim() || null,
    },
    sets: exercises
      .flatMap(({ exerciseId, sets }) =>
        sets.map(draftSet => ({ exerciseId, draftSet })),
      )
      .sort((a, b) => a.draftSet.sequenceIndex - b.draftSet.sequenceIndex)
      .map(({ exerciseId, draftSet }) => toCompletedSet(exerciseId, draftSet)),
  };
}
