import type { ReactElement } from 'react';
import { LoadingState } from '../components/LoadingState';
import { useExerciseLibrary } from '../exercises/hooks/useExerciseLibrary';
import type { RootScreenProps } from '../navigation/routes';
import { ExerciseDetail } from './components/ExerciseDetail';

export function ExerciseDetailScreen({
  route,
}: RootScreenProps<'ExerciseDetail'>): ReactElement {
  const library = useExerciseLibrary();
  return library ? (
    <ExerciseDetail library={library} {...route.params} />
  ) : (
    <LoadingState />
  );
}
