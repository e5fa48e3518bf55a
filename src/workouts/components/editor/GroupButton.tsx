import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/overlays/Sheet';
import { useServices } from '../../../contexts/ServicesContext';
import { useSheet } from '../../../hooks/useSheet';
import { useDraftStore } from '../../hooks/draftStore';
import { BLOCK_KIND_LABELS, type BlockKind } from '../../models/block';
import { createGroup } from '../../utils/blockEdits';
import { GroupPage } from './GroupPage';

export function GroupButton(): ReactElement {
  const { random } = useServices();
  const store = useDraftStore();
  const { sheetProps, openSheet, closeSheetThen } = useSheet();

  function groupRows(kind: BlockKind, itemIds: string[]): void {
    const { editWithUndo, editBlocks } = store.getState();
    const group = { id: random.createId(), kind };
    editWithUndo(`${BLOCK_KIND_LABELS[kind]} created`, () =>
      editBlocks(blocks => createGroup(blocks, itemIds, group)),
    );
  }

  return (
    <>
      <Button
        variant="plain"
        icon="link-variant"
        label="Make a superset or circuit"
        isCompact
        onPress={() => {
          store.getState().assertValidInput();
          openSheet();
        }}
      />
      <Sheet {...sheetProps}>
        <GroupPage
          onGroup={(kind, itemIds) =>
            closeSheetThen(() => groupRows(kind, itemIds))
          }
          onClose={sheetProps.onClose}
        />
      </Sheet>
    </>
  );
}
