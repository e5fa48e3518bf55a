import type { BlockTemplate } from '../models/block';
import type { Step } from '../models/step';

/** How many times each item of `block` runs. */
export function getRoundCount(block: BlockTemplate): number {
  return block.kind === 'circuit' ? block.rounds : block.items[0].sets.length;
}

function expandBlock(
  block: BlockTemplate,
  blockIndex: number,
  restAfterBlockSec: number,
): Step[] {
  const steps: Step[] = [];
  const roundCount = getRoundCount(block);
  for (let roundIndex = 0; roundIndex < roundCount; roundIndex++) {
    const setIndex = block.kind === 'circuit' ? 0 : roundIndex;
    block.items.forEach(({ exerciseId, sets }, itemIndex) => {
      const { reps, weight, timeSec, distance, restSec } = sets[setIndex];
      steps.push({
        kind: 'work',
        exerciseId,
        // A time of 0 cannot count down, so it means no time.
        target: { reps, weight, timeSec: timeSec || null, distance },
        blockIndex,
        blockKind: block.kind,
        phase: block.phase,
        itemIndex,
        roundIndex,
        roundCount,
      });
      const isLastSet =
        roundIndex === roundCount - 1 && itemIndex === block.items.length - 1;
      const durationSec = restSec + (isLastSet ? restAfterBlockSec : 0);
      if (durationSec > 0) {
        steps.push({ kind: 'rest', blockIndex, durationSec });
      }
    });
  }
  return steps;
}

/** The steps that the player runs and that the estimate sums. */
export function expandBlocks(blocks: readonly BlockTemplate[]): Step[] {
  return blocks.flatMap((block, blockIndex) => {
    const isLastBlock = blockIndex === blocks.length - 1;
    return expandBlock(
      block,
      blockIndex,
      isLastBlock ? 0 : block.restAfterBlockSec,
    );
  });
}
