import { useCallback, type ReactElement } from 'react';
import { SortableList } from '../../../components/SortableList';
import { spacing } from '../../../constants/theme';
import { useDraft } from '../../hooks/draftStore';
import type { Block, BlockItem } from '../../models/block';
import { updateBlock, updateItem } from '../../utils/blockEdits';
import { selectItems } from '../../utils/blockStructure';
import { getCommonValue, updateSets } from '../../utils/setEdits';
import { GroupHeader } from './GroupHeader';
import { ItemRow } from './ItemRow';
import { RestRow } from './RestRow';

/** The header and rows of a superset or a circuit. */
export function GroupContent({ block }: { block: Block }): ReactElement {
  const { id, kind, items } = block;
  const editBlocks = useDraft(draft => draft.editBlocks);
  const lastItem = items[items.length - 1];

  const renderItem = useCallback(
    ({ item }: { item: BlockItem }) => <ItemRow item={item} blockKind={kind} />,
    [kind],
  );

  function reorderItems(orderedItems: BlockItem[]): void {
    const itemIds = orderedItems.map(item => item.id);
    editBlocks(blocks =>
      updateBlock(blocks, id, current => selectItems(current, itemIds)),
    );
  }

  function changeSupersetRest(restSec: number): void {
    editBlocks(blocks =>
      updateItem(blocks, lastItem.id, item => ({
        ...item,
        sets: updateSets(item.sets, null, { restSec }),
      })),
    );
  }

  return (
    <>
      <GroupHeader block={block} />
      <SortableList
        items={items}
        renderItem={renderItem}
        onReorder={reorderItems}
        gap={spacing.md}
      />
      {kind === 'superset' && (
        <RestRow
          blockId={id}
          label={items.length === 2 ? 'Rest after both' : 'Rest after all'}
          restSec={getCommonValue(lastItem.sets, 'restSec')}
          onChange={changeSupersetRest}
        />
      )}
    </>
  );
}
