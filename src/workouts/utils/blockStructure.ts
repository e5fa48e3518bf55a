import type {
  Block,
  BlockItem,
  BlockKind,
  BlockTemplate,
} from '../models/block';
import { resizeSets } from './setEdits';

function copyRest(item: BlockItem, restSource: BlockItem | null): BlockItem {
  const sets = item.sets.map((set, index) => ({
    ...set,
    restSec: restSource?.sets[index].restSec ?? 0,
  }));
  return { ...item, sets };
}

/** The items of `block` as they would run alone: every set, with its rest. */
export function unpackItems({ kind, rounds, items }: Block): BlockItem[] {
  if (kind === 'circuit') {
    return items.map(item => ({
      ...item,
      sets: resizeSets(item.sets, rounds),
    }));
  }
  return items.map(item => copyRest(item, items[items.length - 1]));
}

/**
 * The inverse of `unpackItems`: fits `items` to the rules of `kind`. One item
 * always becomes a single.
 */
export function packItems(
  block: Block,
  items: BlockItem[],
  kind: BlockKind = block.kind,
): Block {
  if (items.length === 1) {
    return { ...block, kind: 'single', rounds: 1, items };
  }
  const setCount = Math.max(...items.map(item => item.sets.length));
  if (kind === 'circuit') {
    const circuitItems = items.map(item => ({ ...item, sets: [item.sets[0]] }));
    return { ...block, kind, rounds: setCount, items: circuitItems };
  }
  const supersetItems = items
    .map(item => ({ ...item, sets: resizeSets(item.sets, setCount) }))
    .map((item, index) =>
      index === items.length - 1 ? item : copyRest(item, null),
    );
  return { ...block, kind, rounds: 1, items: supersetItems };
}

/** Keeps the items with `itemIds`, in that order. */
export function selectItems(block: Block, itemIds: string[]): Block {
  const items = unpackItems(block);
  return packItems(
    block,
    itemIds.flatMap(itemId => items.filter(item => item.id === itemId)),
  );
}

/** Sets the rounds of a circuit, or the set count of any other block. */
export function setRoundCount(block: Block, roundCount: number): Block {
  if (block.kind === 'circuit') {
    return { ...block, rounds: roundCount };
  }
  const items = block.items.map(item => ({
    ...item,
    sets: resizeSets(item.sets, roundCount),
  }));
  return { ...block, items };
}

/** Applies `mapItem` to every item of every block. */
export function mapBlockItems<AnyBlock extends BlockTemplate>(
  blocks: readonly AnyBlock[],
  mapItem: (item: AnyBlock['items'][number]) => AnyBlock['items'][number],
): AnyBlock[] {
  return blocks.map(block => ({ ...block, items: block.items.map(mapItem) }));
}
