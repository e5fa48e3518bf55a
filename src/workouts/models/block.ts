import { z } from 'zod';
import {
  MAX_CIRCUIT_SIZE,
  MAX_REST_SEC,
  MAX_ROUND_COUNT,
  MAX_SET_COUNT,
  MAX_SUPERSET_SIZE,
} from '../../constants/limits';
import { setTargetSchema } from '../../exercises/models/metrics';

const itemShape = {
  exerciseId: z.uuid(),
  sets: z.array(setTargetSchema).min(1).max(MAX_SET_COUNT),
};

const blockFieldsSchema = z.object({
  kind: z.enum(['single', 'superset', 'circuit']),
  phase: z.enum(['warmUp', 'main', 'coolDown']),
  rounds: z.int().min(1).max(MAX_ROUND_COUNT),
  /** Extends the block's final rest. Ignored on the last block. */
  restAfterBlockSec: z.int().min(0).max(MAX_REST_SEC),
  items: z.array(z.object(itemShape)),
});

/** A block without ids, as it is generated or shared. */
export type BlockTemplate = z.infer<typeof blockFieldsSchema>;
export type BlockKind = BlockTemplate['kind'];
export type BlockPhase = BlockTemplate['phase'];

const ITEM_COUNT_RANGES = {
  single: { min: 1, max: 1 },
  superset: { min: 2, max: MAX_SUPERSET_SIZE },
  circuit: { min: 2, max: MAX_CIRCUIT_SIZE },
} satisfies Record<BlockKind, unknown>;

export function isValidItemCount(kind: BlockKind, itemCount: number): boolean {
  const { min, max } = ITEM_COUNT_RANGES[kind];
  return itemCount >= min && itemCount <= max;
}

function hasValidStructure({ kind, rounds, items }: BlockTemplate): boolean {
  if (!isValidItemCount(kind, items.length)) {
    return false;
  }
  if (kind === 'circuit') {
    return items.every(item => item.sets.length === 1);
  }
  const setCount = items[0].sets.length;
  const leadingSets = items.slice(0, -1).flatMap(item => item.sets);
  return (
    rounds === 1 &&
    items.every(item => item.sets.length === setCount) &&
    leadingSets.every(set => set.restSec === 0)
  );
}

const STRUCTURE_MESSAGE =
  'items, sets, rounds or restSec do not fit block.kind';

export const blockTemplateSchema = blockFieldsSchema.refine(
  hasValidStructure,
  STRUCTURE_MESSAGE,
);

export const blockSchema = blockFieldsSchema
  .extend({
    id: z.uuid(),
    items: z.array(z.object({ id: z.uuid(), ...itemShape })),
  })
  .refine(hasValidStructure, STRUCTURE_MESSAGE);
export type Block = z.infer<typeof blockSchema>;
export type BlockItem = Block['items'][number];

export const BLOCK_KIND_LABELS: Record<BlockKind, string> = {
  single: 'Single exercise',
  superset: 'Superset',
  circuit: 'Circuit',
};

export const BLOCK_PHASE_LABELS: Record<BlockPhase, string> = {
  warmUp: 'Warm-up',
  main: 'Main workout',
  coolDown: 'Cool-down',
};
