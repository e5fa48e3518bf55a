import { formatCount } from '../../utils/formatNumber';
import { MIN_MATCH_COUNT, type Criteria } from '../models/criteria';
import type { MatchRequest } from '../models/generation';
import { matchExercises } from './matchExercises';

export const NOT_ENOUGH_EXERCISES_MESSAGE =
  'Not enough exercises match — widen your filters';

/** Ordered from the filter that a user can give up most easily. */
const FILTER_RESETS: { reset: Partial<Criteria>; advice: string }[] = [
  { reset: { exerciseTypes: [] }, advice: 'more types' },
  { reset: { discipline: undefined }, advice: 'any discipline' },
  { reset: { bodyParts: [] }, advice: 'more body parts' },
  { reset: { equipment: [] }, advice: 'more equipment' },
  { reset: { maxLevel: 'advanced' }, advice: 'a higher level' },
  { reset: { excludesJumping: false }, advice: 'allowing jumping' },
];

/** Names the filter, or else the two filters, that leave too few matches. */
export function suggestWiderFilter(request: MatchRequest): string {
  const resetPairs = FILTER_RESETS.flatMap((first, index) =>
    FILTER_RESETS.slice(index + 1).map(second => ({
      reset: { ...first.reset, ...second.reset },
      advice: `${first.advice} and ${second.advice}`,
    })),
  );
  const solution = [...FILTER_RESETS, ...resetPairs].find(({ reset }) => {
    const criteria = { ...request.criteria, ...reset };
    return matchExercises({ ...request, criteria }).length >= MIN_MATCH_COUNT;
  });
  return `Try ${solution?.advice ?? 'another style or fewer filters'}.`;
}

/** "1 exercise matches"; "64 exercises match" */
export function formatMatchCount(matchCount: number): string {
  const verb = matchCount === 1 ? 'matches' : 'match';
  return `${formatCount(matchCount, 'exercise')} ${verb}`;
}

/** Explains a draft whose status is `outsideTolerance`. */
export function describeDurationMismatch(
  criteria: Criteria,
  matchCount: number,
  estimatedSec: number,
): string {
  const minutes = Math.round(estimatedSec / 60);
  return minutes < criteria.durationMinutes
    ? `Only ${formatMatchCount(matchCount)}, enough for ${minutes} min`
    : `The closest fit for these exercises is ${minutes} min`;
}
