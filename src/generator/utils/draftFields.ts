import type { SetValues } from '../../exercises/models/metrics';
import type { BlockTemplate } from '../../workouts/models/block';
import type { Workout } from '../../workouts/models/workout';
import { mapBlockItems } from '../../workouts/utils/blockStructure';
import { estimateDurationSec } from '../../workouts/utils/estimateDuration';
import type { Criteria, GeneratorParams } from '../models/criteria';
import type { GeneratedBlocks } from '../models/generation';
import { STYLE_APPEARANCES } from '../models/styleAppearance';
import { applyLastWeight } from './applyLastWeight';
import { createDraftName } from './draftName';

interface DraftFields extends Pick<Workout, 'name' | 'color' | 'isGenerated'> {
  generatorParams: GeneratorParams;
  blocks: BlockTemplate[];
}

/** Everything of a generated workout but its ids and timestamps. */
export function createDraftFields(
  criteria: Criteria,
  { status, blocks, matchCount }: GeneratedBlocks,
  loggedSetsByExerciseId: ReadonlyMap<string, SetValues[]>,
): DraftFields {
  const durationMismatch =
    status === 'ok'
      ? undefined
      : { matchCount, estimatedSec: estimateDurationSec(blocks) };
  return {
    name: createDraftName(criteria),
    color: STYLE_APPEARANCES[criteria.style].color,
    isGenerated: true,
    generatorParams: { ...criteria, durationMismatch },
    blocks: mapBlockItems(blocks, ({ exerciseId, sets }) => ({
      exerciseId,
      sets: applyLastWeight(sets, loggedSetsByExerciseId.get(exerciseId)),
    })),
  };
}
