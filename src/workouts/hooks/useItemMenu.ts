import { useDialogs, type DialogAction } from '../../hooks/useDialogs';
import { moveItem } from '../../utils/collections';
import type { Block, BlockItem } from '../models/block';
import { findBlockIndex, removeItems, updateBlock } from '../utils/blockEdits';
import { selectItems } from '../utils/blockStructure';
import { useDraftStore } from './draftStore';
import { useEditorDependencies } from './EditorContext';
import { createMoveOptions, useBlockMenuOptions } from './useBlockMenuOptions';

/** Returns the function that opens the menu of one exercise row. */
export function useItemMenu(item: BlockItem): () => Promise<void> {
  const store = useDraftStore();
  const editor = useEditorDependencies();
  const { showMenu } = useDialogs();
  const listBlockOptions = useBlockMenuOptions();
  const { name } = editor.getExercise(item.exerciseId);

  function listGroupItemOptions(block: Block): DialogAction[] {
    const itemIds = block.items.map(({ id }) => id);
    const index = itemIds.indexOf(item.id);
    return createMoveOptions(index, itemIds.length, toIndex => {
      const reordered = selectItems(block, moveItem(itemIds, index, toIndex));
      store
        .getState()
        .editBlocks(blocks => updateBlock(blocks, block.id, () => reordered));
    });
  }

  function removeItem(): void {
    const { editWithUndo, editBlocks } = store.getState();
    editWithUndo(`Removed ${name}`, () =>
      editBlocks(blocks => removeItems(blocks, [item.id])),
    );
  }

  return () => {
    store.getState().assertValidInput();
    const { blocks } = store.getState().workout;
    const block = blocks[findBlockIndex(blocks, item.id)];
    const isSingle = block.kind === 'single';
    return showMenu({
      title: name,
      options: [
        {
          label: 'Replace exercise',
          icon: 'find-replace',
          onPress: () => editor.onReplaceExercise(item),
        },
        ...(editor.getItemMenuOptions?.(item) ?? []),
        ...(isSingle ? listBlockOptions(block) : listGroupItemOptions(block)),
        {
          label: 'Remove',
          icon: 'trash-can-outline',
          variant: 'destructive',
          onPress: removeItem,
        },
      ],
    });
  };
}
