// Every edit returns new arrays, and keeps the identity of untouched blocks.
import type { Block, BlockItem, BlockKind } from '../models/block';
import { packItems, selectItems, unpackItems } from './blockStructure';

function containsAnyItem(block: Block, itemIds: string[]): boolean {
  return block.items.some(item => itemIds.includes(item.id));
}

export function findBlockIndex(blocks: Block[], itemId: string): number {
  return blocks.findIndex(block => containsAnyItem(block, [itemId]));
}

export function updateBlock(
  blocks: Block[],
  blockId: string,
  update: (block: Block) => Block | Block[],
): Block[] {
  return blocks.flatMap(block =>
    block.id === blockId ? update(block) : block,
  );
}

export function updateItem(
  blocks: Block[],
  itemId: string,
  update: (item: BlockItem) => BlockItem,
): Block[] {
  return blocks.map(block => {
    if (!containsAnyItem(block, [itemId])) {
      return block;
    }
    const items = block.items.map(item =>
      item.id === itemId ? update(item) : item,
    );
    return { ...block, items };
  });
}

/** A group left with one item becomes a single. An empty block is dropped. */
export function removeItems(blocks: Block[], itemIds: string[]): Block[] {
  return blocks.flatMap(block => {
    if (!containsAnyItem(block, itemIds)) {
      return block;
    }
    const remainingIds = block.items
      .map(item => item.id)
      .filter(itemId => !itemIds.includes(itemId));
    return remainingIds.length > 0 ? selectItems(block, remainingIds) : [];
  });
}

/** Moves the items into a new block at the position of the first of them. */
export function createGroup(
  blocks: Block[],
  itemIds: string[],
  group: { id: string; kind: BlockKind },
): Block[] {
  const sourceBlocks = blocks.filter(block => containsAnyItem(block, itemIds));
  const items = sourceBlocks
    .flatMap(unpackItems)
    .filter(item => itemIds.includes(item.id));
  const index = blocks.indexOf(sourceBlocks[0]);
  return [
    ...blocks.slice(0, index),
    packItems({ ...sourceBlocks[0], id: group.id }, items, group.kind),
    ...removeItems(blocks.slice(index), itemIds),
  ];
}

/** Splits a group into singles. The last keeps the rest after the block. */
export function splitGroup(block: Block, createId: () => string): Block[] {
  return unpackItems(block).map((item, index) => {
    const isLast = index === block.items.length - 1;
    const restAfterBlockSec = isLast ? block.restAfterBlockSec : 0;
    return packItems({ ...block, id: createId(), restAfterBlockSec }, [item]);
  });
}
