import { useEffect, type ReactElement, type ReactNode } from 'react';
import type Animated from 'react-native-reanimated';
import { useAnimatedRef } from 'react-native-reanimated';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { FieldError } from '../../../components/fields/FieldError';
import { InvalidFieldsContext } from '../../../components/fields/InvalidFieldsContext';
import { ScreenScrollView } from '../../../components/screen/ScreenScrollView';
import { SortableList } from '../../../components/SortableList';
import { MAX_BLOCK_COUNT } from '../../../constants/limits';
import { spacing } from '../../../constants/theme';
import { useDraft } from '../../hooks/draftStore';
import {
  EditorContext,
  type EditorDependencies,
} from '../../hooks/EditorContext';
import type { Block } from '../../models/block';
import { BLOCK_LIMIT_MESSAGE, NO_BLOCKS_MESSAGE } from '../../models/workout';
import { BlockCard } from './BlockCard';
import { EditorHeader } from './EditorHeader';
import { GroupButton } from './GroupButton';

interface WorkoutEditorProps {
  dependencies: EditorDependencies;
  onAddExercise: () => void;
  /** Shown above the blocks. */
  notice?: ReactNode;
}

function renderBlock({ item }: { item: Block }): ReactElement {
  return <BlockCard block={item} />;
}

/** Edits the draft of the surrounding DraftStoreContext. */
export function WorkoutEditor({
  dependencies,
  onAddExercise,
  notice,
}: WorkoutEditorProps): ReactElement {
  const blocks = useDraft(draft => draft.workout.blocks);
  const editWorkout = useDraft(draft => draft.editWorkout);
  const failedSaveCount = useDraft(draft => draft.failedSaveCount);
  const invalidLabels = useDraft(draft => draft.invalidLabels);
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();

  useEffect(() => {
    if (failedSaveCount > 0) {
      scrollViewRef.current?.scrollTo({ y: 0 });
    }
  }, [failedSaveCount, scrollViewRef]);

  const addButton = (
    <Button
      variant="tinted"
      icon="plus"
      label="Add exercise"
      onPress={onAddExercise}
    />
  );

  return (
    <EditorContext value={dependencies}>
      <InvalidFieldsContext value={invalidLabels}>
        <ScreenScrollView ref={scrollViewRef}>
          <EditorHeader />
          {notice}
          {blocks.length > MAX_BLOCK_COUNT && (
            <FieldError message={BLOCK_LIMIT_MESSAGE} />
          )}
          {blocks.length === 0 ? (
            <EmptyState
              icon="playlist-plus"
              title="No exercises yet"
              message="Pick exercises from the library, then set their reps, weight, time or distance."
            >
              {addButton}
              {failedSaveCount > 0 && (
                <FieldError message={NO_BLOCKS_MESSAGE} />
              )}
            </EmptyState>
          ) : (
            <>
              <SortableList
                items={blocks}
                renderItem={renderBlock}
                onReorder={orderedBlocks =>
                  editWorkout({ blocks: orderedBlocks })
                }
                gap={spacing.md}
                scrollViewRef={scrollViewRef}
              />
              {addButton}
              {(blocks.length > 1 || blocks[0].kind !== 'single') && (
                <GroupButton />
              )}
            </>
          )}
        </ScreenScrollView>
      </InvalidFieldsContext>
    </EditorContext>
  );
}
