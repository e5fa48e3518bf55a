import type { RootStackParams } from '../routes';
import { useExerciseRequester } from './useExerciseRequester';
import { useRootNavigation } from './useRootNavigation';

type PickerOptions = Omit<RootStackParams['ExercisePicker'], 'requester'>;

/** Returns the function that opens the picker. Call it once per screen. */
export function useExercisePicker(
  onPick: (exerciseIds: string[]) => void,
): (options: PickerOptions) => void {
  const navigation = useRootNavigation();
  const requester = useExerciseRequester(onPick);
  return options =>
    navigation.navigate('ExercisePicker', { ...options, requester });
}
