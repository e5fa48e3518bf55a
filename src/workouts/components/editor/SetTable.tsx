import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Caption } from '../../../components/Caption';
import { IconButton } from '../../../components/IconButton';
import { Stepper } from '../../../components/Stepper';
import { MAX_SET_COUNT } from '../../../constants/limits';
import { spacing } from '../../../constants/theme';
import type { Exercise } from '../../../exercises/models/exercise';
import {
  METRIC_LABELS,
  type SetTarget,
} from '../../../exercises/models/metrics';
import { useDialogs } from '../../../hooks/useDialogs';
import { useDraft } from '../../hooks/draftStore';
import { useItemMenu } from '../../hooks/useItemMenu';
import { useSetColumns } from '../../hooks/useSetColumns';
import type { BlockItem, BlockKind } from '../../models/block';
import { updateItem } from '../../utils/blockEdits';
import { resizeSets, updateSets } from '../../utils/setEdits';
import { listTargetHints } from '../../utils/targetHints';
import { SetRow } from './SetRow';
import { SetTableHeader } from './SetTableHeader';

interface SetTableProps {
  item: BlockItem;
  exercise: Exercise;
  blockKind: BlockKind;
}

/** The expanded part of an exercise row: its targets and its actions. */
export function SetTable({
  item,
  exercise,
  blockKind,
}: SetTableProps): ReactElement {
  const { sets } = item;
  const editBlocks = useDraft(draft => draft.editBlocks);
  const { showMenu } = useDialogs();
  const showItemMenu = useItemMenu(item);
  const { columns, hiddenMetrics, showMetric, toggleDistanceUnit } =
    useSetColumns(exercise, sets, blockKind !== 'superset');
  const hints = listTargetHints(exercise, sets);

  function editSets(edit: (sets: SetTarget[]) => SetTarget[]): void {
    editBlocks(blocks =>
      updateItem(blocks, item.id, current => ({
        ...current,
        sets: edit(current.sets),
      })),
    );
  }

  function changeTargets(
    setIndex: number | null,
    changes: Partial<SetTarget>,
  ): void {
    editSets(current => updateSets(current, setIndex, changes));
  }

  function showTargetMenu(): Promise<void> {
    const options = hiddenMetrics.map(metric => ({
      label: METRIC_LABELS[metric],
      onPress: () => showMetric(metric),
    }));
    return showMenu({ title: 'Add target', options });
  }

  const rowProps = { sets, columns, onChange: changeTargets };
  return (
    <View style={styles.table}>
      <SetTableHeader
        columns={columns}
        onToggleDistanceUnit={toggleDistanceUnit}
      />
      {sets.length > 1 && <SetRow setIndex={null} {...rowProps} />}
      {sets.map((_, setIndex) => (
        <SetRow key={setIndex} setIndex={setIndex} {...rowProps} />
      ))}
      {hints.length > 0 && <Caption>{hints.join(' ')}</Caption>}
      <View style={styles.actions}>
        {blockKind === 'single' && (
          <Stepper
            noun="set"
            count={sets.length}
            maxCount={MAX_SET_COUNT}
            onChange={count => editSets(current => resizeSets(current, count))}
          />
        )}
        {hiddenMetrics.length > 0 && (
          <Button
            variant="plain"
            isCompact
            icon="plus"
            label="Target"
            accessibleName="Add target"
            onPress={showTargetMenu}
            style={styles.targetButton}
          />
        )}
        <IconButton
          icon="dots-horizontal"
          label="Exercise options"
          onPress={showItemMenu}
          style={styles.menuButton}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: spacing.xs, paddingVertical: spacing.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginTop: spacing.xs,
  },
  targetButton: { paddingHorizontal: spacing.sm },
  menuButton: { marginLeft: 'auto' },
});
