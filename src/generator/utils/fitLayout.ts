import type { StyleTemplate, Timing } from '../models/styleTemplate';

const DURATION_TOLERANCE = 0.1;

/**
 * A layout's cost is its relative duration error plus these. From
 * `uncoveredBodyPart` on, each exceeds any sum of those before it, so it is
 * incurred only if no cheaper adjustment reaches the tolerance.
 */
const COSTS = {
  timingPreferenceStep: 0.01,
  roundPreferenceStep: 0.02,
  circuit: 0.02,
  uncoveredBodyPart: 1,
  blockRestPreferenceStep: 2,
  roundOutsideRange: 10,
  roundsAboveRange: 80,
  exerciseBelowBlockSize: 200,
  outsideTolerance: 1e7,
};

interface LayoutParameters {
  timing: Timing;
  roundCount: number;
  restBetweenBlocksSec: number;
  cost: number;
}

interface Layout extends LayoutParameters {
  exerciseCount: number;
  blockCount: number;
}

interface FittingProblem {
  template: StyleTemplate;
  /** The range of the exercise count. */
  minCount: number;
  maxCount: number;
  /** The exercise count that trains every required body part. */
  coveringCount: number;
  /** One set of the exercise at `index`, with its rest. */
  estimateItemSec: (index: number, timing: Timing) => number;
  requestedSec: number;
  /** The duration of the blocks before and after the fitted ones. */
  reservedSec: number;
  /** How many of those blocks add a rest between blocks. */
  reservedBlockCount: number;
}

export function isWithinTolerance(
  durationSec: number,
  requestedSec: number,
): boolean {
  return (
    Math.abs(durationSec - requestedSec) / requestedSec <= DURATION_TOLERANCE
  );
}

function getRoundCost(roundCount: number, template: StyleTemplate): number {
  const { roundCounts } = template;
  if (roundCounts.includes(roundCount)) {
    return roundCounts.indexOf(roundCount) * COSTS.roundPreferenceStep;
  }
  const missingCount = Math.min(...roundCounts) - roundCount;
  const extraCount = roundCount - Math.max(...roundCounts);
  return missingCount > 0
    ? missingCount * COSTS.roundOutsideRange
    : extraCount * COSTS.roundOutsideRange + COSTS.roundsAboveRange;
}

/** In ascending order of cost. */
function listLayoutParameters(template: StyleTemplate): LayoutParameters[] {
  const options: LayoutParameters[] = [];
  for (let roundCount = 1; roundCount <= template.maxRoundCount; roundCount++) {
    const roundCost = getRoundCost(roundCount, template);
    template.restsBetweenBlocksSec.forEach(
      (restBetweenBlocksSec, restIndex) => {
        template.timings.forEach((timing, timingIndex) => {
          const cost =
            roundCost +
            restIndex * COSTS.blockRestPreferenceStep +
            timingIndex * COSTS.timingPreferenceStep;
          options.push({ timing, roundCount, restBetweenBlocksSec, cost });
        });
      },
    );
  }
  return options.sort((first, second) => first.cost - second.cost);
}

/** Adds exercises until the duration is exceeded, and keeps the best count. */
function fitExerciseCount(
  parameters: LayoutParameters,
  problem: FittingProblem,
): Layout {
  const { minCount, maxCount, coveringCount, requestedSec } = problem;
  const { blockSize } = problem.template;
  let best = { exerciseCount: 0, blockCount: 0, cost: Infinity };
  let roundSec = 0;
  for (let count = 0; count <= maxCount; count++) {
    if (count > 0) {
      roundSec += problem.estimateItemSec(count - 1, parameters.timing);
    }
    if (count < minCount) {
      continue;
    }
    const blockCount = Math.ceil(count / blockSize.max);
    const restCount = blockCount + problem.reservedBlockCount - 1;
    const durationSec =
      problem.reservedSec +
      roundSec * parameters.roundCount +
      restCount * parameters.restBetweenBlocksSec;
    const error = Math.abs(durationSec - requestedSec) / requestedSec;
    const fitsDuration = isWithinTolerance(durationSec, requestedSec);
    const sizeDeficit =
      count > 0 ? blockSize.min - Math.floor(count / blockCount) : 0;
    const cost =
      parameters.cost +
      (fitsDuration ? error : error * COSTS.outsideTolerance) +
      (blockSize.max > 1 ? blockCount * COSTS.circuit : 0) +
      (count < coveringCount ? COSTS.uncoveredBodyPart : 0) +
      Math.max(0, sizeDeficit) * COSTS.exerciseBelowBlockSize;
    if (cost < best.cost) {
      best = { exerciseCount: count, blockCount, cost };
    }
    if (durationSec > requestedSec && !fitsDuration) {
      break;
    }
  }
  return { ...parameters, ...best };
}

/** The layout nearest to the template that fits, else the closest in duration. */
export function fitLayout(problem: FittingProblem): Layout {
  const [preferred, ...alternatives] = listLayoutParameters(problem.template);
  let best = fitExerciseCount(preferred, problem);
  for (const parameters of alternatives) {
    if (parameters.cost >= best.cost) {
      break;
    }
    const layout = fitExerciseCount(parameters, problem);
    if (layout.cost < best.cost) {
      best = layout;
    }
  }
  return best;
}
