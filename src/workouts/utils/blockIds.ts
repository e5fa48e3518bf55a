import { removeDuplicates } from '../../utils/collections';
import type { Block, BlockTemplate } from '../models/block';

/** Gives every block and item a new id. */
export function assignBlockIds(
  blocks: readonly BlockTemplate[],
  createId: () => string,
): Block[] {
  return blocks.map(block => ({
    ...block,
    id: createId(),
    items: block.items.map(item => ({ ...item, id: createId() })),
  }));
}

/** Distinct exercise ids, in workout order. */
export function listExerciseIds(blocks: readonly BlockTemplate[]): string[] {
  return removeDuplicates(
    blocks.flatMap(block => block.items.map(item => item.exerciseId)),
  );
}
