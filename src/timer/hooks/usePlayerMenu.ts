import { showToast } from '../../components/toast';
import type { ExerciseLibrary } from '../../exercises/hooks/useExerciseLibrary';
import { useDialogs, type DialogAction } from '../../hooks/useDialogs';
import { UserFacingError } from '../../utils/UserFacingError';
import { BLOCK_KIND_LABELS } from '../../workouts/models/block';
import type { Player, PlayerAction } from '../models/player';
import { canPostponeBlock } from '../utils/blockChanges';
import { getCurrentStep, getDisplayedSet } from '../utils/stepQueries';
import { useSessionStore } from './useSessionStore';

/** Actions apply to the blocks at the time of opening: the timer keeps running. */
export function usePlayerMenu(
  player: Player,
  getExercise: ExerciseLibrary['getExercise'],
): () => Promise<void> {
  const { showMenu } = useDialogs();
  const store = useSessionStore();

  /** The block or the workout can end while the menu is open. */
  async function changeSteps(
    action: PlayerAction,
    notice: string,
  ): Promise<void> {
    const { session, actions } = store.getState();
    await actions.dispatchAction(action);
    if (store.getState().session?.player.steps === session?.player.steps) {
      throw new UserFacingError('That exercise has already finished');
    }
    showToast(notice);
  }

  function getBlockName(blockIndex: number): string {
    const { kind, items } = player.blocks[blockIndex];
    return kind === 'single'
      ? getExercise(items[0].exerciseId).name
      : BLOCK_KIND_LABELS[kind];
  }

  function createAddSetOption(blockIndex: number): DialogAction {
    const isSingle = player.blocks[blockIndex].kind === 'single';
    const addition = isSingle
      ? 'one more set'
      : 'one more set of each exercise';
    return {
      label: 'Add set',
      subtitle: getBlockName(blockIndex),
      icon: 'plus',
      onPress: () =>
        changeSteps(
          { type: 'addSet', blockIndex },
          `${getBlockName(blockIndex)}: ${addition}`,
        ),
    };
  }

  function createDoLaterOption(blockIndex: number): DialogAction {
    return {
      label: 'Do later',
      subtitle: getBlockName(blockIndex),
      icon: 'arrow-collapse-down',
      onPress: () =>
        changeSteps(
          { type: 'postponeBlock', blockIndex },
          `${getBlockName(blockIndex)} moved to the end`,
        ),
    };
  }

  return () => {
    // In the rest between two blocks, one has just ended and the other is next.
    const { blockIndex } = getDisplayedSet(player);
    const step = getCurrentStep(player);
    const options = [
      createAddSetOption(step.kind === 'rest' ? step.blockIndex : blockIndex),
    ];
    if (canPostponeBlock(player, blockIndex)) {
      options.push(createDoLaterOption(blockIndex));
    }
    return showMenu({ title: 'Adjust workout', options });
  };
}
