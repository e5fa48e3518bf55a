import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Caption } from '../../../components/Caption';
import { Card } from '../../../components/Card';
import { spacing } from '../../../constants/theme';
import { toRoundedDurationQuantity } from '../../../utils/formatDuration';
import { joinQuantity } from '../../../utils/quantity';
import { useDraft } from '../../hooks/draftStore';
import { BLOCK_PHASE_LABELS, type Block } from '../../models/block';
import { updateBlock } from '../../utils/blockEdits';
import { estimateDurationSec } from '../../utils/estimateDuration';
import { GroupContent } from './GroupContent';
import { ItemRow } from './ItemRow';
import { RestRow } from './RestRow';

export function BlockCard({ block }: { block: Block }): ReactElement {
  const { id, kind, phase, items } = block;
  const editBlocks = useDraft(draft => draft.editBlocks);
  const isLast = useDraft(draft => draft.workout.blocks.at(-1)?.id === id);
  const isSingle = kind === 'single';
  const isCollapsed = useDraft(
    draft => isSingle && draft.expandedItemId !== items[0].id,
  );

  function changeBlockRest(restAfterBlockSec: number): void {
    editBlocks(blocks =>
      updateBlock(blocks, id, current => ({ ...current, restAfterBlockSec })),
    );
  }

  return (
    <Card style={styles.card}>
      {phase !== 'main' && (
        <View style={styles.phase}>
          <AppText variant="label">{BLOCK_PHASE_LABELS[phase]}</AppText>
          <Caption>
            {joinQuantity(
              toRoundedDurationQuantity(estimateDurationSec([block])),
            )}
          </Caption>
        </View>
      )}
      {isSingle ? (
        <ItemRow item={items[0]} blockKind={kind} />
      ) : (
        <GroupContent block={block} />
      )}
      {!isLast && !isCollapsed && (
        <RestRow
          blockId={id}
          label="Extra rest at the end"
          restSec={block.restAfterBlockSec}
          onChange={changeBlockRest}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  phase: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
