import {
  setTargetSchema,
  type SetTarget,
} from '../../src/exercises/models/metrics';
import { loadBuiltInExercises } from '../../src/exercises/utils/builtInExercises';
import type { BlockKind, BlockTemplate } from '../../src/workouts/models/block';
import { COLOR_TAGS, type Workout } from '../../src/workouts/models/workout';
import { assignBlockIds } from '../../src/workouts/utils/blockIds';

type SampleBlock = [
  kind: BlockKind,
  roundCount: number,
  targetsBySlug: Record<string, Partial<SetTarget>>,
];

export const EXERCISE_IDS_BY_SLUG: Record<string, string> = Object.fromEntries(
  loadBuiltInExercises().map(({ slug, id }) => [slug, id]),
);

// prettier-ignore
const BLOCKS_BY_WORKOUT_NAME: Record<string, SampleBlock[]> = {
  'Leg day': [
    ['single', 4, { 'barbell-back-squat': { reps: 6, weight: 100, restSec: 150 } }],
    ['single', 4, { 'romanian-deadlift': { reps: 8, weight: 85, restSec: 120 } }],
    ['single', 4, { 'leg-press': { reps: 10, weight: 160, restSec: 120 } }],
    ['single', 3, { 'forward-lunge': { reps: 14, restSec: 60 } }],
    ['single', 3, { plank: { timeSec: 90, restSec: 45 } }],
  ],
  'Push and pull': [
    ['superset', 4, {
      'barbell-bench-press': { reps: 8, weight: 65 },
      'lat-pulldown': { reps: 10, weight: 55, restSec: 120 },
    }],
    ['single', 3, { 'barbell-overhead-press': { reps: 8, weight: 40, restSec: 120 } }],
    ['single', 3, { 'assisted-pull-up': { reps: 8, weight: 20, restSec: 90 } }],
    ['superset', 3, {
      'dumbbell-biceps-curl': { reps: 12, weight: 12.5 },
      'triceps-pushdown': { reps: 12, weight: 25, restSec: 60 },
    }],
  ],
  'Lunchtime HIIT': [
    ['single', 1, { 'rowing-machine': { distance: 1.5, restSec: 60 } }],
    ['circuit', 4, {
      'kettlebell-swing': { timeSec: 40, weight: 20, restSec: 20 },
      'push-up': { reps: 18, restSec: 20 },
      'jump-squat': { timeSec: 40, restSec: 20 },
      'mountain-climber': { timeSec: 40, restSec: 20 },
      burpee: { reps: 12, restSec: 20 },
    }],
  ],
  'Evening yoga': [
    ['circuit', 3, {
      'downward-facing-dog': { timeSec: 60, restSec: 10 },
      'warrior-two': { timeSec: 90, restSec: 10 },
      'pigeon-pose': { timeSec: 120, restSec: 10 },
      'cobra-pose': { timeSec: 45, restSec: 10 },
      'childs-pose': { timeSec: 60, restSec: 10 },
    }],
  ],
};

function toBlockTemplate([
  kind,
  roundCount,
  targetsBySlug,
]: SampleBlock): BlockTemplate {
  const isCircuit = kind === 'circuit';
  return {
    kind,
    phase: 'main',
    rounds: isCircuit ? roundCount : 1,
    restAfterBlockSec: 0,
    items: Object.entries(targetsBySlug).map(([slug, target]) => ({
      exerciseId: EXERCISE_IDS_BY_SLUG[slug],
      sets: Array.from({ length: isCircuit ? 1 : roundCount }, () =>
        setTargetSchema.parse({ restSec: 0, ...target }),
      ),
    })),
  };
}

/** Repeats the sample workouts under numbered names up to `workoutCount`. */
export function createSampleWorkouts(
  workoutCount: number,
  now: number,
  createId: () => string,
): Workout[] {
  const templates = Object.entries(BLOCKS_BY_WORKOUT_NAME).map(
    ([name, blocks]) => ({
      name,
      blocks: blocks.map(toBlockTemplate),
    }),
  );
  return Array.from({ length: workoutCount }, (_, index) => {
    const { name, blocks } = templates[index % templates.length];
    const copyIndex = Math.floor(index / templates.length);
    return {
      id: createId(),
      name: copyIndex === 0 ? name : `${name} ${copyIndex + 1}`,
      color: COLOR_TAGS[index % COLOR_TAGS.length],
      isGenerated: false,
      generatorParams: null,
      createdAt: now - index,
      updatedAt: now - index,
      blocks: assignBlockIds(blocks, createId),
    };
  });
}
