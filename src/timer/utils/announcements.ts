import { summarizeSets } from '../../exercises/utils/metricFormat';
import { formatCount } from '../../utils/formatNumber';
import { joinQuantity, type Quantity } from '../../utils/quantity';
import type { CueContext } from '../models/cue';
import type { Player, SetStep } from '../models/player';
import { findNextSet, getCurrentStep, isSetStep } from './stepQueries';

export const COMPLETION_ANNOUNCEMENT = 'Workout complete';

/** Speech engines read abbreviations inconsistently. */
const SPOKEN_UNITS: Partial<Record<string, string>> = {
  kg: 'kilo',
  lb: 'pound',
  km: 'kilometre',
  m: 'metre',
  mi: 'mile',
  yd: 'yard',
};

function describeQuantity({ value, unit }: Quantity): string {
  const noun = SPOKEN_UNITS[unit];
  if (!noun) {
    return joinQuantity({ value, unit });
  }
  return value === '1' ? `1 ${noun}` : `${value} ${noun}s`;
}

function describeDuration(durationSec: number): string {
  const minutes = Math.floor(durationSec / 60);
  const seconds = durationSec % 60;
  return [
    minutes > 0 && formatCount(minutes, 'minute'),
    seconds > 0 && formatCount(seconds, 'second'),
  ]
    .filter(Boolean)
    .join(' ');
}

/** `timeSec` covers both sides. An odd one has no half in whole seconds. */
function describeSetTime(timeSec: number, isPerSide: boolean): string {
  return isPerSide && timeSec % 2 === 0
    ? `${describeDuration(timeSec / 2)} each side`
    : describeDuration(timeSec);
}

/** "Squats, 12 reps, 60 kilos" */
export function describeSet(
  { exerciseId, values }: SetStep,
  { getExercise, units }: CueContext,
): string {
  const { name, isPerSide } = getExercise(exerciseId);
  const spokenValues = { ...values, weight: values.weight || null };
  const targets = summarizeSets([spokenValues], units).map(quantity => {
    if (quantity.metric === 'time') {
      return describeSetTime(values.timeSec ?? 0, isPerSide);
    }
    const suffix = quantity.metric === 'reps' && isPerSide ? ' each side' : '';
    return describeQuantity(quantity) + suffix;
  });
  return [name, ...targets].join(', ');
}

function getLastRoundPrefix(set: SetStep): string {
  const { blockKind, itemIndex, roundIndex, roundCount } = set;
  if (roundCount === 1 || roundIndex < roundCount - 1 || itemIndex > 0) {
    return '';
  }
  return blockKind === 'single' ? 'Last set. ' : 'Last round. ';
}

/** What is said as the current step begins. */
export function getStepAnnouncement(
  player: Player,
  context: CueContext,
): string {
  const step = getCurrentStep(player);
  if (isSetStep(step)) {
    // A rest or lead-in has already announced the targets.
    const callOut = isSetStep(player.steps[player.stepIndex - 1])
      ? `Next: ${describeSet(step, context)}`
      : context.getExercise(step.exerciseId).name;
    return getLastRoundPrefix(step) + callOut;
  }
  const nextSet = findNextSet(player);
  if (!nextSet) {
    return 'Rest';
  }
  const prefix = step.kind === 'rest' ? 'Rest. ' : '';
  return `${prefix}Next: ${describeSet(nextSet, context)}`;
}
