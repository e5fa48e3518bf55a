import { listExerciseIds } from '../../workouts/utils/blockIds';
import { estimateDurationSec } from '../../workouts/utils/estimateDuration';
import { MIN_MATCH_COUNT } from '../models/criteria';
import type { GenerationRequest, GenerationResult } from '../models/generation';
import { createAuxiliaryBlocks } from './auxiliaryBlocks';
import { estimateAuxiliarySec } from './auxiliaryPhases';
import { createFinalPoseBlocks } from './finalPose';
import { isWithinTolerance } from './fitLayout';
import { createMainBlocks } from './mainBlocks';
import { matchExercises } from './matchExercises';

/** Equal requests give equal results. Weights are left to `applyLastWeight`. */
export function generateBlocks(request: GenerationRequest): GenerationResult {
  const { exercises, criteria } = request;
  const matches = matchExercises(request);
  if (matches.length < MIN_MATCH_COUNT) {
    return { status: 'notEnoughExercises' };
  }

  const finalPose = createFinalPoseBlocks(matches, request);
  const expectedReservedSec =
    estimateAuxiliarySec(criteria) + estimateDurationSec(finalPose);
  let main = createMainBlocks(matches, request, {
    durationSec: expectedReservedSec,
    exerciseIds: listExerciseIds(finalPose),
  });

  const mainIds = new Set(listExerciseIds(main));
  const mainExercises = exercises.filter(({ id }) => mainIds.has(id));
  const warmUp = createAuxiliaryBlocks('warmUp', mainExercises, request);
  const coolDown = createAuxiliaryBlocks('coolDown', mainExercises, request);

  // A lock or a lack of suitable exercises changes the duration of a phase.
  const reservedBlocks = [...warmUp, ...coolDown, ...finalPose];
  const reservedSec = estimateDurationSec(reservedBlocks);
  if (reservedSec !== expectedReservedSec) {
    const includesCoolDown = coolDown.length > 0;
    main = createMainBlocks(
      matches,
      { ...request, criteria: { ...criteria, includesCoolDown } },
      {
        durationSec: reservedSec,
        exerciseIds: listExerciseIds(reservedBlocks),
      },
    );
  }

  const blocks = [...warmUp, ...main, ...coolDown, ...finalPose];
  const fitsDuration = isWithinTolerance(
    estimateDurationSec(blocks),
    criteria.durationMinutes * 60,
  );
  return {
    status: fitsDuration ? 'ok' : 'outsideTolerance',
    blocks,
    matchCount: matches.length,
  };
}
