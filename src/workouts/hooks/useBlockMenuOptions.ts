import { useServices } from '../../contexts/ServicesContext';
import type { DialogAction } from '../../hooks/useDialogs';
import { moveItem } from '../../utils/collections';
import type { Block, BlockPhase } from '../models/block';
import { splitGroup, updateBlock } from '../utils/blockEdits';
import { useDraftStore } from './draftStore';

const PHASE_OPTIONS: (DialogAction & { phase: BlockPhase })[] = [
  { phase: 'warmUp', label: 'Mark as warm-up', icon: 'weather-sunset-up' },
  { phase: 'main', label: 'Mark as main workout', icon: 'lightning-bolt' },
  { phase: 'coolDown', label: 'Mark as cool-down', icon: 'snowflake' },
];

/** The tap alternative to dragging the element at `index` of `length`. */
export function createMoveOptions(
  index: number,
  length: number,
  onMove: (toIndex: number) => void,
): DialogAction[] {
  const moves = [
    { label: 'Move up', icon: 'arrow-up', toIndex: index - 1 },
    { label: 'Move down', icon: 'arrow-down', toIndex: index + 1 },
  ] as const;
  return moves
    .filter(({ toIndex }) => toIndex >= 0 && toIndex < length)
    .map(move => ({ ...move, onPress: () => onMove(move.toIndex) }));
}

/** Returns the function that lists the menu options of a whole block. */
export function useBlockMenuOptions(): (block: Block) => DialogAction[] {
  const { random } = useServices();
  const store = useDraftStore();

  return block => {
    const { workout, editBlocks } = store.getState();
    const index = workout.blocks.findIndex(({ id }) => id === block.id);
    const replaceBlock = (replacement: Block | Block[]): void =>
      editBlocks(blocks => updateBlock(blocks, block.id, () => replacement));

    const options = createMoveOptions(index, workout.blocks.length, toIndex =>
      editBlocks(blocks => moveItem(blocks, index, toIndex)),
    );
    for (const { phase, ...option } of PHASE_OPTIONS) {
      if (phase !== block.phase) {
        options.push({
          ...option,
          onPress: () => replaceBlock({ ...block, phase }),
        });
      }
    }
    if (block.kind !== 'single') {
      options.push({
        label: 'Ungroup',
        icon: 'link-variant-off',
        onPress: () => replaceBlock(splitGroup(block, random.createId)),
      });
    }
    return options;
  };
}
