import { useCallback, useRef, useState, type ReactElement } from 'react';
import { Button } from '../components/Button';
import { IconButton } from '../components/IconButton';
import { LoadingState } from '../components/LoadingState';
import { Screen } from '../components/screen/Screen';
import {
  ExerciseGrid,
  type ExerciseGridRef,
} from '../exercises/components/grid/ExerciseGrid';
import { SelectionFooter } from '../exercises/components/grid/SelectionFooter';
import { SortButton } from '../exercises/components/grid/SortButton';
import { useLibraryControls } from '../exercises/hooks/useLibraryControls';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { useDiscardGuard } from '../navigation/hooks/useDiscardGuard';
import {
  createReturnAction,
  useExerciseRequester,
} from '../navigation/hooks/useExerciseRequester';
import type { RootScreenProps } from '../navigation/routes';
import { removeDuplicates, toggleItem } from '../utils/collections';
import { useExerciseGridSource } from './hooks/useExerciseGridSource';

export function ExercisePickerScreen({
  navigation,
  route,
}: RootScreenProps<'ExercisePicker'>): ReactElement {
  const { title, selectionMode, similarToExerciseId, requester } = route.params;
  const isMultiple = selectionMode === 'multiple';
  const source = useExerciseGridSource();
  const controls = useLibraryControls();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const isKeyboardVisible = useIsKeyboardVisible();
  const gridRef = useRef<ExerciseGridRef>(null);
  const disableGuard = useDiscardGuard(selectedIds.length > 0);

  const returnExercises = useCallback(
    (...exerciseIds: string[]) => {
      // The screen stays mounted while it closes, and can get a second tap.
      if (navigation.isFocused()) {
        navigation.dispatch(createReturnAction(requester, exerciseIds));
        navigation.goBack();
      }
    },
    [navigation, requester],
  );
  const toggleExercise = useCallback(
    (exerciseId: string) => setSelectedIds(ids => toggleItem(ids, exerciseId)),
    [],
  );
  const openDetail = useCallback(
    (exerciseId: string) =>
      navigation.navigate('ExerciseDetail', { exerciseId, isReadOnly: true }),
    [navigation],
  );

  const formRequester = useExerciseRequester(createdIds => {
    if (isMultiple) {
      setSelectedIds(ids => removeDuplicates([...ids, ...createdIds]));
    } else {
      returnExercises(...createdIds);
    }
  });
  const openForm = (initialName?: string): void =>
    navigation.navigate('ExerciseForm', {
      initialName,
      requester: formRequester,
    });

  function confirmSelection(): void {
    disableGuard();
    returnExercises(...selectedIds);
  }

  return (
    <Screen
      title={title}
      onBack={navigation.goBack}
      actions={
        // Replaces the footer, which would cover the results above a keyboard.
        isKeyboardVisible && selectedIds.length > 0 ? (
          <Button
            isCompact
            label={`Add ${selectedIds.length}`}
            onPress={confirmSelection}
          />
        ) : (
          <>
            <SortButton controls={controls} />
            <IconButton
              icon="plus"
              label="New exercise"
              onPress={() => openForm()}
            />
          </>
        )
      }
      footer={
        isMultiple &&
        !isKeyboardVisible &&
        source && (
          <SelectionFooter
            exercises={selectedIds.map(source.library.getExercise)}
            onDeselect={toggleExercise}
            onConfirm={confirmSelection}
          />
        )
      }
    >
      {source ? (
        <ExerciseGrid
          ref={gridRef}
          source={source}
          isSearchPinned
          controls={controls}
          similarToExerciseId={similarToExerciseId}
          selectedIds={isMultiple ? selectedIds : undefined}
          onPressExercise={isMultiple ? toggleExercise : returnExercises}
          onOpenDetail={openDetail}
          onCreate={openForm}
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
