import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Caption } from '../../../components/Caption';
import { EqualColumns } from '../../../components/EqualColumns';
import { Icon } from '../../../components/Icon';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { SheetPage } from '../../../components/overlays/SheetPage';
import { MAX_CIRCUIT_SIZE, MAX_SUPERSET_SIZE } from '../../../constants/limits';
import { accent, colors } from '../../../constants/theme';
import { ExerciseThumbnail } from '../../../exercises/components/ExerciseThumbnail';
import { toggleItem } from '../../../utils/collections';
import { useDraft } from '../../hooks/draftStore';
import { useEditorDependencies } from '../../hooks/EditorContext';
import {
  BLOCK_KIND_LABELS,
  isValidItemCount,
  type BlockKind,
} from '../../models/block';

const GROUP_KINDS = ['superset', 'circuit'] as const;

interface GroupPageProps {
  onGroup: (kind: BlockKind, itemIds: string[]) => void;
  onClose: () => void;
}

/** Lets the user choose rows and join them into a superset or a circuit. */
export function GroupPage({ onGroup, onClose }: GroupPageProps): ReactElement {
  const { getExercise } = useEditorDependencies();
  const blocks = useDraft(draft => draft.workout.blocks);
  const [itemIds, setItemIds] = useState<string[]>([]);

  const footer = (
    <EqualColumns>
      {GROUP_KINDS.map(kind => (
        <Button
          key={kind}
          label={BLOCK_KIND_LABELS[kind]}
          isDisabled={!isValidItemCount(kind, itemIds.length)}
          onPress={() => onGroup(kind, itemIds)}
        />
      ))}
    </EqualColumns>
  );

  return (
    <SheetPage title="Group exercises" onClose={onClose} footer={footer}>
      <Caption variant="callout">
        Choose 2–{MAX_SUPERSET_SIZE} exercises to do back to back as a superset,
        or 2–{MAX_CIRCUIT_SIZE} to repeat for rounds as a circuit.
      </Caption>
      <ListCard>
        {blocks.flatMap(({ kind, items }) =>
          items.map(({ id, exerciseId }) => {
            const exercise = getExercise(exerciseId);
            const isChecked = itemIds.includes(id);
            return (
              <ListRow
                key={id}
                role="checkbox"
                isChecked={isChecked}
                title={exercise.name}
                subtitle={kind !== 'single' && `In a ${kind}`}
                leading={<ExerciseThumbnail exercise={exercise} />}
                trailing={
                  <Icon
                    name={isChecked ? 'check-circle' : 'circle-outline'}
                    color={isChecked ? accent.color : colors.secondaryText}
                  />
                }
                onPress={() => setItemIds(toggleItem(itemIds, id))}
              />
            );
          }),
        )}
      </ListCard>
    </SheetPage>
  );
}
