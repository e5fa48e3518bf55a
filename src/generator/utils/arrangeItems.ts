import type { StyleTemplate } from '../models/styleTemplate';
import { trainsAnyBodyPart } from './exerciseTraits';
import type { PlannedItem } from './plannedItems';

interface SortableItem extends PlannedItem {
  tier: number;
  rank: number;
}

const SHARED_BODY_PART_COST = 3;
const CONSECUTIVE_JUMPS_COST = 1;
/** The ends of a circuit are neighbors only between its rounds. */
const ROUND_BOUNDARY_WEIGHT = 0.5;

function getNeighborCost(first?: PlannedItem, second?: PlannedItem): number {
  if (!first || !second) {
    return 0;
  }
  if (trainsAnyBodyPart(first.exercise, second.exercise.bodyParts)) {
    return SHARED_BODY_PART_COST;
  }
  return first.exercise.isHighImpact && second.exercise.isHighImpact
    ? CONSECUTIVE_JUMPS_COST
    : 0;
}

/** The relative cost of inserting `item` at `index`. */
function getInsertionCost(
  items: readonly SortableItem[],
  item: SortableItem,
  index: number,
  isCyclic: boolean,
): number {
  const previous = items[index - 1];
  const next = items[index];
  const cost =
    getNeighborCost(previous, item) +
    getNeighborCost(item, next) -
    getNeighborCost(previous, next);
  if (!isCyclic) {
    return cost;
  }
  const first = previous ? items[0] : item;
  const last = next ? items.at(-1) : item;
  return cost + ROUND_BOUNDARY_WEIGHT * getNeighborCost(last, first);
}

/** Inserts `item` at the last index in its tier with the lowest cost. */
function insertItem(
  items: SortableItem[],
  item: SortableItem,
  isCyclic: boolean,
): void {
  const minIndex = items.findLastIndex(({ tier }) => tier < item.tier) + 1;
  const maxIndex = items.findLastIndex(({ tier }) => tier <= item.tier) + 1;
  let bestIndex = maxIndex;
  let lowestCost = Infinity;
  for (let index = maxIndex; index >= minIndex; index--) {
    const cost = getInsertionCost(items, item, index, isCyclic);
    if (cost < lowestCost) {
      bestIndex = index;
      lowestCost = cost;
    }
  }
  items.splice(bestIndex, 0, item);
}

/**
 * Inserts the items in order, then reinserts each that still conflicts with a
 * neighbor. If `isCyclic`, the ends are neighbors too.
 */
function separateSimilarItems(
  sortedItems: readonly SortableItem[],
  isCyclic: boolean,
): SortableItem[] {
  const result: SortableItem[] = [];
  for (const item of sortedItems) {
    insertItem(result, item, isCyclic);
  }
  // The first item stays, since it is the one that should open the block.
  for (const item of sortedItems.slice(1).reverse()) {
    const index = result.indexOf(item);
    const cost =
      getNeighborCost(result[index - 1], item) +
      getNeighborCost(item, result[index + 1]);
    if (cost > 0) {
      result.splice(index, 1);
      insertItem(result, item, isCyclic);
    }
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
    return separateSimilarItems(sortedItems, false).map(item => [item]);
  }
  const singles = sortedItems.filter(item => item.fixedSets);
  const circuitItems = sortedItems.filter(item => !item.fixedSets);
  const circuits = splitEvenly(circuitItems, blockCount).map(blockItems =>
    separateSimilarItems(blockItems, roundCount > 1),
  );
  return [...singles.map(item => [item]), ...circuits].sort(
    ([first], [second]) => first.tier - second.tier,
  );
}
