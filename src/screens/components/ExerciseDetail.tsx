import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/screen/Screen';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { Section } from '../../components/Section';
import { DeletedNotice } from '../../exercises/components/detail/DeletedNotice';
import { ExerciseBadges } from '../../exercises/components/detail/ExerciseBadges';
import { ExerciseFacts } from '../../exercises/components/detail/ExerciseFacts';
import { ExerciseHero } from '../../exercises/components/detail/ExerciseHero';
import { FavoriteButton } from '../../exercises/components/detail/FavoriteButton';
import { MuscleMap } from '../../exercises/components/detail/MuscleMap';
import { SimilarExercises } from '../../exercises/components/detail/SimilarExercises';
import { ExerciseInstructions } from '../../exercises/components/ExerciseInstructions';
import type { ExerciseLibrary } from '../../exercises/hooks/useExerciseLibrary';
import type { Metric } from '../../exercises/models/metrics';
import { useRootNavigation } from '../../navigation/hooks/useRootNavigation';
import { useWorkoutEditorNavigation } from '../../navigation/hooks/useWorkoutEditorNavigation';
import type { RootStackParams } from '../../navigation/routes';
import { useExerciseMenu } from '../hooks/useExerciseMenu';
import { ExerciseDetailFooter } from './ExerciseDetailFooter';
import { ExerciseResults } from './ExerciseResults';
import { ExerciseWorkouts } from './ExerciseWorkouts';

type ExerciseDetailProps = RootStackParams['ExerciseDetail'] & {
  library: ExerciseLibrary;
};

export function ExerciseDetail({
  library,
  exerciseId,
  isReadOnly = false,
}: ExerciseDetailProps): ReactElement {
  const navigation = useRootNavigation();
  const { openWorkout } = useWorkoutEditorNavigation();
  const isFocused = useIsFocused();
  const exercise = library.getExercise(exerciseId);
  const openMenu = useExerciseMenu(exercise);
  // The sections below the viewport are rendered after the first frame.
  const showsLowerSections = useDeferredValue(true, false);
  const isDeleted = exercise.deletedAt !== null;
  const hasActions = !isReadOnly && !isDeleted;

  function openChart(metric: Metric | undefined): void {
    navigation.navigate('ExerciseChart', { exerciseId, metric });
  }

  function openSimilarExercise(similarId: string): void {
    // A second tap arrives once this screen has lost focus.
    if (navigation.isFocused()) {
      navigation.push('ExerciseDetail', { exerciseId: similarId, isReadOnly });
    }
  }

  return (
    <Screen
      title={exercise.name}
      titleMode="onScroll"
      onBack={navigation.goBack}
      actions={
        <>
          {!isDeleted && <FavoriteButton exerciseId={exerciseId} />}
          {hasActions && (
            <IconButton
              icon="dots-horizontal"
              label="More options"
              onPress={openMenu}
            />
          )}
        </>
      }
      footer={hasActions && <ExerciseDetailFooter exercise={exercise} />}
    >
      <ScreenScrollView>
        {isDeleted && <DeletedNotice exercise={exercise} />}
        <ExerciseHero exercise={exercise} isVisible={isFocused} />
        <AppText role="heading" variant="title">
          {exercise.name}
        </AppText>
        <ExerciseBadges exercise={exercise} />
        <ExerciseResults
          exerciseId={exerciseId}
          onOpenChart={isReadOnly ? undefined : openChart}
        />
        {(exercise.instructions.length > 0 || Boolean(exercise.notes)) && (
          <Section
            title={exercise.instructions.length > 0 ? 'How to do it' : 'Notes'}
          >
            <ExerciseInstructions exercise={exercise} />
          </Section>
        )}
        {showsLowerSections && (
          <>
            <MuscleMap exercise={exercise} />
            <ExerciseFacts exercise={exercise} />
            <ExerciseWorkouts
              exerciseId={exerciseId}
              onPress={isReadOnly ? undefined : ({ id }) => openWorkout(id)}
            />
            <SimilarExercises
              exercise={exercise}
              candidates={library.exercises}
              onPress={openSimilarExercise}
            />
          </>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
