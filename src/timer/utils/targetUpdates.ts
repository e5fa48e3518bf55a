import type { SetTarget } from '../../exercises/models/metrics';
import { groupItems } from '../../utils/collections';
import type { Block, BlockItem } from '../../workouts/models/block';
import { mapBlockItems } from '../../workouts/utils/blockStructure';
import type { Player, SetStep } from '../models/player';

export interface TargetUpdate {
  item: BlockItem;
  /** Replaces `item.sets`. */
  sets: SetTarget[];
}

/** Returns `target` itself if the user's corrections leave it as it is. */
function applyCorrections(target: SetTarget, set: SetStep): SetTarget {
  const { values } = set;
  // A failed set, with no reps, does not change the target.
  if (set.target.reps !== null && !values.reps) {
    return target;
  }
  const reps = values.reps === set.target.reps ? target.reps : values.reps;
  const weight =
    values.weight === set.target.weight ? target.weight : values.weight;
  const isUnchanged = reps === target.reps && weight === target.weight;
  return isUnchanged ? target : { ...target, reps, weight };
}

/**
 * The items of `blocks` whose reps or weights the user changed in the session.
 * `blocks` may have been edited since the session began.
 */
export function listTargetUpdates(
  blocks: readonly Block[],
  player: Player,
): TargetUpdate[] {
  const loggedSetsByItemId = groupItems(
    player.results.map(result => result.set),
    set => player.blocks[set.blockIndex].items[set.itemIndex].id,
  );
  return blocks
    .flatMap(block => block.items)
    .flatMap(item => {
      const loggedSets = (loggedSetsByItemId.get(item.id) ?? []).filter(
        set => set.exerciseId === item.exerciseId,
      );
      const sets = item.sets.map((target, setIndex) => {
        // A circuit item has one target, which follows its last round.
        const loggedSet = loggedSets.findLast(
          set => set.blockKind === 'circuit' || set.roundIndex === setIndex,
        );
        return loggedSet ? applyCorrections(target, loggedSet) : target;
      });
      const isChanged = sets.some((set, index) => set !== item.sets[index]);
      return isChanged ? { item, sets } : [];
    });
}

export function applyTargetUpdates(
  blocks: readonly Block[],
  updates: readonly TargetUpdate[],
): Block[] {
  const setsByItemId = new Map(
    updates.map(({ item, sets }) => [item.id, sets]),
  );
  return mapBlockItems(blocks, item => ({
    ...item,
    sets: setsByItemId.get(item.id) ?? item.sets,
  }));
}
