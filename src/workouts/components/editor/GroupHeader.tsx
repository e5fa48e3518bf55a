import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { DragHandle } from '../../../components/DragHandle';
import { Icon } from '../../../components/Icon';
import { Stepper } from '../../../components/Stepper';
import { Touchable } from '../../../components/Touchable';
import { MAX_ROUND_COUNT, MAX_SET_COUNT } from '../../../constants/limits';
import { colors, sizes, spacing } from '../../../constants/theme';
import { useDialogs } from '../../../hooks/useDialogs';
import { useDraft } from '../../hooks/draftStore';
import { useBlockMenuOptions } from '../../hooks/useBlockMenuOptions';
import { BLOCK_KIND_LABELS, type Block } from '../../models/block';
import { updateBlock } from '../../utils/blockEdits';
import { setRoundCount } from '../../utils/blockStructure';
import { getRoundCount } from '../../utils/expandBlocks';

/** The first line of a superset or a circuit. */
export function GroupHeader({ block }: { block: Block }): ReactElement {
  const editBlocks = useDraft(draft => draft.editBlocks);
  const assertValidInput = useDraft(draft => draft.assertValidInput);
  const { showMenu } = useDialogs();
  const listMenuOptions = useBlockMenuOptions();
  const title = BLOCK_KIND_LABELS[block.kind];
  const isCircuit = block.kind === 'circuit';

  function showBlockMenu(): Promise<void> {
    assertValidInput();
    return showMenu({ title, options: listMenuOptions(block) });
  }

  return (
    <View style={styles.header}>
      <View style={styles.controls}>
        <Touchable
          aria-label={`${title} options`}
          onPress={showBlockMenu}
          style={styles.menuButton}
        >
          <AppText variant="label">{title}</AppText>
          <Icon
            name="chevron-down"
            size={sizes.iconSmall}
            color={colors.secondaryText}
          />
        </Touchable>
        <Stepper
          noun={isCircuit ? 'round' : 'set'}
          count={getRoundCount(block)}
          maxCount={isCircuit ? MAX_ROUND_COUNT : MAX_SET_COUNT}
          onChange={count =>
            editBlocks(blocks =>
              updateBlock(blocks, block.id, current =>
                setRoundCount(current, count),
              ),
            )
          }
        />
      </View>
      <DragHandle label={`Drag ${block.kind}`} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', marginRight: -spacing.sm },
  controls: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  menuButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    minHeight: sizes.touchTarget,
  },
});
