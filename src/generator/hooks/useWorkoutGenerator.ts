import { millisecondsInHour } from 'date-fns/constants';
import { useDatabase } from '../../contexts/DatabaseContext';
import { useServices } from '../../contexts/ServicesContext';
import { useExerciseLibrary } from '../../exercises/hooks/useExerciseLibrary';
import { useExercisePreferences } from '../../exercises/hooks/useExercisePreferences';
import type { BodyPart } from '../../exercises/models/categories';
import {
  listExerciseIdsTrainedSince,
  listLatestWeightedSets,
} from '../../logs/repositories/setLogRepository';
import { removeDuplicates } from '../../utils/collections';
import { UserFacingError } from '../../utils/UserFacingError';
import type { Block, BlockItem } from '../../workouts/models/block';
import type { Workout } from '../../workouts/models/workout';
import { findBlockIndex } from '../../workouts/utils/blockEdits';
import { assignBlockIds, listExerciseIds } from '../../workouts/utils/blockIds';
import { createEmptyWorkout } from '../../workouts/utils/createWorkout';
import type { Criteria } from '../models/criteria';
import type { GenerationRequest, MatchRequest } from '../models/generation';
import { applyLastWeight } from '../utils/applyLastWeight';
import { createDraftFields } from '../utils/draftFields';
import { getMovementGroup } from '../utils/exerciseTraits';
import { findReplacement } from '../utils/findReplacement';
import { generateBlocks } from '../utils/generateBlocks';
import { NOT_ENOUGH_EXERCISES_MESSAGE } from '../utils/generationMessages';

const RECOVERY_DURATION_MS = 48 * millisecondsInHour;

export interface WorkoutGenerator {
  source: Omit<MatchRequest, 'criteria'>;
  generateWorkout: (
    criteria: Criteria,
    previousDraft?: Pick<
      GenerationRequest,
      'previousIds' | 'locksByExerciseId'
    >,
  ) => Promise<Workout>;
  /** Resolves to `item` with a similar exercise, or to null if none is left. */
  swapItem: (
    item: BlockItem,
    draft: { criteria: Criteria; blocks: Block[]; replacedIds: string[] },
  ) => Promise<BlockItem | null>;
}

/** Binds generation to the user's library and logs. Undefined while loading. */
export function useWorkoutGenerator(): WorkoutGenerator | undefined {
  const database = useDatabase();
  const { clock, random } = useServices();
  const library = useExerciseLibrary();
  const preferences = useExercisePreferences();
  if (!library || !preferences) {
    return undefined;
  }
  const { exercises, getExercise } = library;
  const source = { exercises, ...preferences };

  async function listRecentBodyParts(): Promise<BodyPart[]> {
    const since = clock.now() - RECOVERY_DURATION_MS;
    const exerciseIds = await listExerciseIdsTrainedSince(database, since);
    return removeDuplicates(
      exerciseIds
        .map(getExercise)
        .filter(exercise => getMovementGroup(exercise) !== 'flexibility')
        .flatMap(exercise => exercise.bodyParts),
    );
  }

  return {
    source,
    async generateWorkout(criteria, previousDraft) {
      const result = generateBlocks({
        ...source,
        ...previousDraft,
        criteria,
        seed: random.createSeed(),
        recentBodyParts: await listRecentBodyParts(),
      });
      if (result.status === 'notEnoughExercises') {
        throw new UserFacingError(NOT_ENOUGH_EXERCISES_MESSAGE);
      }
      const unlockedIds = listExerciseIds(result.blocks).filter(
        exerciseId => !previousDraft?.locksByExerciseId?.has(exerciseId),
      );
      const loggedSets = await listLatestWeightedSets(database, unlockedIds);
      const { blocks, ...fields } = createDraftFields(
        criteria,
        result,
        loggedSets,
      );
      return {
        ...createEmptyWorkout(random.createId(), clock.now()),
        ...fields,
        blocks: assignBlockIds(blocks, random.createId),
      };
    },
    async swapItem(item, { criteria, blocks, replacedIds }) {
      const replacement = findReplacement({
        ...source,
        criteria,
        exercise: getExercise(item.exerciseId),
        sets: item.sets,
        phase: blocks[findBlockIndex(blocks, item.id)].phase,
        draftIds: listExerciseIds(blocks),
        replacedIds,
      });
      if (!replacement) {
        return null;
      }
      const exerciseId = replacement.exercise.id;
      const loggedSets = await listLatestWeightedSets(database, [exerciseId]);
      const sets = applyLastWeight(
        replacement.sets,
        loggedSets.get(exerciseId),
      );
      return { id: item.id, exerciseId, sets };
    },
  };
}
