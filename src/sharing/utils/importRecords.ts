import {
  exerciseDefinitionSchema,
  type Exercise,
} from '../../exercises/models/exercise';
import type { Workout } from '../../workouts/models/workout';
import { assignBlockIds } from '../../workouts/utils/blockIds';
import { mapBlockItems } from '../../workouts/utils/blockStructure';
import { createEmptyWorkout } from '../../workouts/utils/createWorkout';
import type {
  ImportPlan,
  SelectedUpdates,
  UpdatableField,
} from '../models/importPlan';

export interface ImportRecords {
  workout: Workout;
  newExercises: Exercise[];
  exerciseUpdates: { exerciseId: string; changes: Partial<Exercise> }[];
}

interface ImportOptions {
  selectedUpdates: SelectedUpdates;
  /** The stored photos, by the id of the shared exercise. */
  photoFileNames: ReadonlyMap<string, string>;
  createId: () => string;
  now: number;
}

const PROPERTY_BY_FIELD = {
  instructions: 'instructions',
  notes: 'notes',
  photo: 'photoFileName',
} as const satisfies Record<UpdatableField, keyof Exercise>;

function pickFields(
  exercise: Exercise,
  fields: UpdatableField[],
): Partial<Exercise> {
  const properties = fields.map(field => PROPERTY_BY_FIELD[field]);
  return Object.fromEntries(
    properties.map(property => [property, exercise[property]]),
  );
}

/** Every record gets a new id: none of the sender's ids is stored. */
export function buildImportRecords(
  { payload, exerciseImports }: ImportPlan,
  { selectedUpdates, photoFileNames, createId, now }: ImportOptions,
): ImportRecords {
  const newExercises: Exercise[] = [];
  const exerciseUpdates: ImportRecords['exerciseUpdates'] = [];
  const localIdsBySharedId: Record<string, string> = {};

  for (const { sharedExercise, match } of exerciseImports) {
    const exercise: Exercise = {
      ...exerciseDefinitionSchema.parse(sharedExercise),
      id: match?.id ?? createId(),
      slug: null,
      isBuiltIn: false,
      illustrationSlug: sharedExercise.illustrationSlug,
      photoFileName: photoFileNames.get(sharedExercise.id) ?? null,
      createdAt: now,
      deletedAt: null,
    };
    const isPhotoMissing = sharedExercise.photoUrl && !exercise.photoFileName;
    const selectedFields = (selectedUpdates[sharedExercise.id] ?? []).filter(
      field => field !== 'photo' || !isPhotoMissing,
    );
    localIdsBySharedId[sharedExercise.id] = exercise.id;
    if (!match) {
      newExercises.push(exercise);
    } else if (selectedFields.length > 0) {
      const changes = pickFields(exercise, selectedFields);
      exerciseUpdates.push({ exerciseId: match.id, changes });
    }
  }

  const blocks = mapBlockItems(payload.blocks, item => ({
    ...item,
    exerciseId: localIdsBySharedId[item.exerciseId],
  }));
  const workout: Workout = {
    ...createEmptyWorkout(createId(), now),
    name: payload.name,
    color: payload.color,
    blocks: assignBlockIds(blocks, createId),
  };
  return { workout, newExercises, exerciseUpdates };
}
