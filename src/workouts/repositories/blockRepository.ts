import { eq, inArray } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { insertRows } from '../../database/insertRows';
import { blockItems, blocks } from '../../database/schema/workouts';
import { groupItems } from '../../utils/collections';
import type { Block } from '../models/block';

/** Adds its ordered blocks to each workout row. */
export async function attachBlocks<Row extends { id: string }>(
  database: Queryable,
  workoutRows: Row[],
): Promise<(Row & { blocks: Block[] })[]> {
  const workoutIds = workoutRows.map(row => row.id);
  const itemRows = await database
    .select({
      workoutId: blocks.workoutId,
      block: {
        id: blocks.id,
        kind: blocks.kind,
        phase: blocks.phase,
        rounds: blocks.rounds,
        restAfterBlockSec: blocks.restAfterBlockSec,
      },
      item: {
        id: blockItems.id,
        exerciseId: blockItems.exerciseId,
        sets: blockItems.sets,
      },
    })
    .from(blocks)
    .innerJoin(blockItems, eq(blockItems.blockId, blocks.id))
    .where(inArray(blocks.workoutId, workoutIds))
    .orderBy(blocks.position, blockItems.position);

  const itemRowsByWorkoutId = groupItems(itemRows, row => row.workoutId);
  return workoutRows.map(workoutRow => {
    const itemRowsByBlockId = groupItems(
      itemRowsByWorkoutId.get(workoutRow.id) ?? [],
      row => row.block.id,
    );
    return {
      ...workoutRow,
      blocks: [...itemRowsByBlockId.values()].map(rows => ({
        ...rows[0].block,
        items: rows.map(row => row.item),
      })),
    };
  });
}

export async function replaceBlocks(
  transaction: Queryable,
  workoutId: string,
  newBlocks: Block[],
): Promise<void> {
  const blockRows = newBlocks.map((block, position) => ({
    ...block,
    workoutId,
    position,
  }));
  const itemRows = newBlocks.flatMap(({ id: blockId, items }) =>
    items.map((item, position) => ({ ...item, blockId, position })),
  );
  await transaction.delete(blocks).where(eq(blocks.workoutId, workoutId));
  await insertRows(transaction, blocks, blockRows);
  await insertRows(transaction, blockItems, itemRows);
}
