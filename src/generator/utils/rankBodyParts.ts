import type { BodyPart } from '../../exercises/models/categories';
import type { Exercise } from '../../exercises/models/exercise';
import { groupItems } from '../../utils/collections';
import { getBodyRegion } from '../models/bodyRegions';

/** The largest group comes first. */
function groupByFrequency(
  bodyParts: readonly BodyPart[],
  getKey: (bodyPart: BodyPart) => string,
): BodyPart[][] {
  return [...groupItems(bodyParts, getKey).values()].sort(
    (first, second) => second.length - first.length,
  );
}

/**
 * The body parts that `exercises` train within `focus`. Regions alternate, and
 * within a region the most frequent body part comes first.
 */
export function rankBodyParts(
  exercises: readonly Exercise[],
  focus: readonly BodyPart[],
): BodyPart[] {
  const occurrences = exercises
    .flatMap(exercise =>
      exercise.bodyParts.includes('full-body')
        ? exercise.secondaryBodyParts
        : exercise.bodyParts,
    )
    .filter(bodyPart => focus.length === 0 || focus.includes(bodyPart));
  return groupByFrequency(occurrences, bodyPart =>
    getBodyRegion(bodyPart).join(),
  )
    .flatMap(regionOccurrences =>
      groupByFrequency(regionOccurrences, bodyPart => bodyPart).map(
        ([bodyPart], rankInRegion) => ({ bodyPart, rankInRegion }),
      ),
    )
    .sort((first, second) => first.rankInRegion - second.rankInRegion)
    .map(({ bodyPart }) => bodyPart);
}
