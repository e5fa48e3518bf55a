import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useRef, type ReactElement } from 'react';
import { IconButton } from '../components/IconButton';
import { LoadingState } from '../components/LoadingState';
import { Screen } from '../components/screen/Screen';
import { ScreenScrollView } from '../components/screen/ScreenScrollView';
import {
  ExerciseGrid,
  type ExerciseGridRef,
} from '../exercises/components/grid/ExerciseGrid';
import { SortButton } from '../exercises/components/grid/SortButton';
import { useLibraryControls } from '../exercises/hooks/useLibraryControls';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { useRootNavigation } from '../navigation/hooks/useRootNavigation';
import { useExerciseGridSource } from './hooks/useExerciseGridSource';

export function ExercisesScreen(): ReactElement {
  const navigation = useRootNavigation();
  const source = useExerciseGridSource();
  const controls = useLibraryControls();
  const isKeyboardVisible = useIsKeyboardVisible();
  const gridRef = useRef<ExerciseGridRef>(null);
  useScrollToTop(gridRef);

  const openDetail = useCallback(
    (exerciseId: string) =>
      navigation.navigate('ExerciseDetail', { exerciseId }),
    [navigation],
  );
  const openForm = (initialName?: string): void =>
    navigation.navigate('ExerciseForm', { initialName });

  return (
    <Screen
      title="Exercises"
      titleMode={isKeyboardVisible ? 'inline' : 'large'}
      actions={
        <>
          <SortButton controls={controls} />
          <IconButton
            variant="accent"
            icon="plus"
            label="New exercise"
            onPress={() => openForm()}
          />
        </>
      }
    >
      {source ? (
        <ExerciseGrid
          ref={gridRef}
          source={source}
          controls={controls}
          showsDeleted
          onPressExercise={openDetail}
          onCreate={openForm}
        />
      ) : (
        <ScreenScrollView>
          <LoadingState />
        </ScreenScrollView>
      )}
    </Screen>
  );
}
