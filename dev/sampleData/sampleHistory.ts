import { addMinutes } from 'date-fns/addMinutes';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import type { SetValues } from '../../src/exercises/models/metrics';
import { loadBuiltInExercises } from '../../src/exercises/utils/builtInExercises';
import type { Session, SetLog } from '../../src/logs/models/session';
import { createSetLogs } from '../../src/logs/utils/createSetLogs';
import { toLocalDate } from '../../src/utils/localDate';
import type { WorkStep } from '../../src/workouts/models/step';
import type { Workout } from '../../src/workouts/models/workout';
import { estimateDurationSec } from '../../src/workouts/utils/estimateDuration';
import { expandBlocks } from '../../src/workouts/utils/expandBlocks';
import type { SampleRandom } from './sampleRandom';

const DAYS_BETWEEN_SESSIONS = 1.4;
/** A history that would be longer has several sessions a day instead. */
const MAX_HISTORY_DAYS = 3650;
const LATEST_START_MINUTE = 18 * 60;
const START_WINDOW_MINUTES = 13 * 60;
/** The first session's results, as a fraction of the workouts' targets. */
const INITIAL_LEVEL = 0.8;

interface SessionPlan {
  workout: Workout;
  steps: WorkStep[];
  durationSec: number;
}

interface SampleSession {
  session: Session;
  sets: SetLog[];
}

/** Cycles through `workouts`, newest session first, up to exactly `setLogCount` sets. */
function planSessions(workouts: Workout[], setLogCount: number): SessionPlan[] {
  const cycle = workouts.map(workout => ({
    workout,
    steps: expandBlocks(workout.blocks).filter(step => step.kind === 'work'),
    durationSec: estimateDurationSec(workout.blocks),
  }));
  const plans: SessionPlan[] = [];
  let remainingCount = setLogCount;
  while (remainingCount > 0) {
    const plan = cycle[plans.length % cycle.length];
    plans.push({ ...plan, steps: plan.steps.slice(0, remainingCount) });
    remainingCount -= plan.steps.length;
  }
  return plans;
}

/** The fraction of `ageDays` moves the start from the evening towards the morning. */
function getStartTime(
  now: number,
  ageDays: number,
  random: SampleRandom,
): number {
  const day = startOfDay(subDays(now, Math.floor(ageDays)));
  const minute =
    LATEST_START_MINUTE - Math.round((ageDays % 1) * START_WINDOW_MINUTES);
  return addMinutes(day, minute + random.drawInteger(0, 20)).getTime();
}

function scaleValue(
  value: number | null,
  factor: number,
  increment: number,
): number | null {
  return value === null
    ? null
    : Math.round((value * factor) / increment) * increment;
}

function scaleTarget(
  target: SetValues,
  level: number,
  isAssisted: boolean,
): SetValues {
  return {
    reps: scaleValue(target.reps, target.weight === null ? level : 1, 1),
    weight: scaleValue(target.weight, isAssisted ? 1 / level ** 2 : level, 2.5),
    timeSec: scaleValue(target.timeSec, level, 5),
    distance: scaleValue(target.distance, level, 0.25),
  };
}

/** Sessions up to yesterday, whose results rise unevenly to the workouts' targets. */
export function createSampleHistory(
  workouts: Workout[],
  setLogCount: number,
  now: number,
  random: SampleRandom,
): SampleSession[] {
  const assistedIds = new Set(
    loadBuiltInExercises()
      .filter(exercise => exercise.isAssisted)
      .map(exercise => exercise.id),
  );
  const plans = planSessions(workouts, setLogCount);
  const intervalDays = Math.min(
    DAYS_BETWEEN_SESSIONS,
    MAX_HISTORY_DAYS / plans.length,
  );
  return plans.map(({ workout, steps, durationSec }, index) => {
    const startedAt = getStartTime(now, 1 + index * intervalDays, random);
    const activeDurationSec = durationSec + random.drawInteger(0, 300);
    const setIntervalMs = Math.floor((activeDurationSec * 1000) / steps.length);
    const trendLevel = 1 - ((1 - INITIAL_LEVEL) * index) / plans.length;
    const level = trendLevel + random.drawInteger(-25, 15) / 1000;
    const session: Session = {
      id: random.createId(),
      workoutId: workout.id,
      workoutName: workout.name,
      state: 'completed',
      startedAt,
      endedAt: startedAt + activeDurationSec * 1000,
      localDate: toLocalDate(startedAt),
      activeDurationSec,
      plannedSetCount: steps.length,
      notes: index % 5 === 0 ? 'Slept well and felt strong throughout.' : null,
    };
    const sets = steps.map(({ exerciseId, target }, stepIndex) => ({
      ...scaleTarget(target, level, assistedIds.has(exerciseId)),
      exerciseId,
      completedAt: startedAt + (stepIndex + 1) * setIntervalMs,
    }));
    return { session, sets: createSetLogs(session.id, sets, random.createId) };
  });
}
