import { useDatabase } from '../../contexts/DatabaseContext';
import { useDialogs } from '../../hooks/useDialogs';
import {
  listBests,
  listLoggedExercises,
} from '../repositories/recordRepository';
import { getBestLabel, rankMetrics } from '../utils/recordMetrics';
import { useSetExerciseTracked } from './useTrackedExercises';

/** Returns the function that asks which metric of an exercise to track. */
export function useTrackingMenu(): (exerciseId: string) => Promise<void> {
  const database = useDatabase();
  const { showMenu } = useDialogs();
  const setExerciseTracked = useSetExerciseTracked();
  return async exerciseId => {
    const [exercise] = await listLoggedExercises(database, [exerciseId]);
    const bests = await listBests(database, [exerciseId]);
    const loggedMetrics = bests.map(best => best.metric);
    await showMenu({
      title: exercise.name,
      options: rankMetrics(exercise, loggedMetrics).map(metric => ({
        label: getBestLabel(exercise, metric),
        onPress: () => setExerciseTracked({ exerciseId, metric }, true),
      })),
    });
  };
}
