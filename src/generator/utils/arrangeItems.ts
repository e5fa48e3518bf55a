import type { StyleTemplate } from '../models/styleTemplate';
import { trainsAnyBodyPart } from './exerciseTraits';
import type { PlannedItem } from './plannedItems';

interface SortableItem extends PlannedItem {
  tier: number;
  rank: number;
}

function countConflicts(first?: PlannedItem, second?: PlannedItem): number {
  return first &&
    second &&
    trainsAnyBodyPart(first.exercise, second.exercise.bodyParts)
    ? 1
    : 0;
}

/**
 * Inserts each item at the last index in its tier that leaves the fewest
 * neighbors with a common body part. If `isCyclic`, the ends are neighbors too.
 */
function separateBodyParts(
  sortedItems: readonly SortableItem[],
  isCyclic: boolean,
): SortableItem[] {
  const result: SortableItem[] = [];
  for (const item of sortedItems) {
    let bestIndex = result.length;
    let lowestIncrease = Infinity;
    for (let index = result.length; index >= 0; index--) {
      const previous = isCyclic ? result.at(index - 1) : result[index - 1];
      const next = result[isCyclic ? index % result.length : index];
      const increase =
        countConflicts(previous, item) +
        countConflicts(item, next) -
        countConflicts(previous, next);
      if (increase < lowestIncrease) {
        bestIndex = index;
        lowestIncrease = increase;
      }
      if (result[index - 1]?.tier !== item.tier) {
        break;
      }
    }
    result.splice(bestIndex, 0, item);
  }
  return result;
}

function splitEvenly<Item>(
  items: readonly Item[],
  partCount: number,
): Item[][] {
  const partSize = items.length / partCount;
  return Array.from({ length: partCount }, (_, index) =>
    items.slice(
      Math.round(index * partSize),
      Math.round((index + 1) * partSize),
    ),
  );
}

/** Orders `items` and returns the items of each block. */
export function arrangeItems(
  items: readonly PlannedItem[],
  { blockCount, roundCount }: { blockCount: number; roundCount: number },
  { blockSize, getTier, getRank }: StyleTemplate,
): PlannedItem[][] {
  const sortedItems = items
    .map(({ exercise, target, fixedSets }) => ({
      exercise,
      target,
      fixedSets,
      tier: getTier?.(exercise) ?? 0,
      rank: getRank?.(exercise) ?? 0,
    }))
    .sort(
      (first, second) => first.tier - second.tier || first.rank - second.rank,
    );
  if (blockSize.max === 1) {
    return separateBodyParts(sortedItems, false).map(item => [item]);
  }
  const singles = sortedItems.filter(item => item.fixedSets);
  const circuitItems = sortedItems.filter(item => !item.fixedSets);
  const circuits = splitEvenly(circuitItems, blockCount).map(blockItems =>
    separateBodyParts(blockItems, roundCount > 1),
  );
  return [...singles.map(item => [item]), ...circuits].sort(
    ([first], [second]) => first.tier - second.tier,
  );
}
