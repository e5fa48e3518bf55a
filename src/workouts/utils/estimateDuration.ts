import type { SetValues } from '../../exercises/models/metrics';
import { sumBy } from '../../utils/collections';
import type { BlockTemplate } from '../models/block';
import type { Step } from '../models/step';
import { expandBlocks } from './expandBlocks';

const SECONDS_PER_REP = 3;
const SECONDS_PER_KM = 360;

export function estimateSetSec({ timeSec, reps, distance }: SetValues): number {
  if (timeSec !== null) {
    return timeSec;
  }
  if (reps !== null) {
    return reps * SECONDS_PER_REP;
  }
  return Math.round((distance ?? 0) * SECONDS_PER_KM);
}

function estimateStepSec(step: Step): number {
  return step.kind === 'rest' ? step.durationSec : estimateSetSec(step.target);
}

export function estimateDurationSec(blocks: readonly BlockTemplate[]): number {
  return sumBy(expandBlocks(blocks), estimateStepSec);
}
