import type { ReactElement } from 'react';
import { LoadingState } from '../components/LoadingState';
import { useExerciseLibrary } from '../exercises/hooks/useExerciseLibrary';
import type { RootScreenProps } from '../navigation/routes';
import { ExerciseForm } from './components/ExerciseForm';

export function ExerciseFormScreen({
  route,
}: RootScreenProps<'ExerciseForm'>): ReactElement {
  const library = useExerciseLibrary();
  return library ? (
    <ExerciseForm library={library} {...route.params} />
  ) : (
    <LoadingState />
  );
}
