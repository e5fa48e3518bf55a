import {
  listWorkouts,
  saveWorkout,
} from '../../src/workouts/repositories/workoutRepository';
import { getDatabase, launchApp, pressButton } from './appDriver';
import { buildWorkout } from './builders';

/** Opens a saved workout named "Leg day" in the editor. */
export async function launchEditor(blocks, services = undefined) {
  const seed = transaction =>
    saveWorkout(transaction, buildWorkout({ blocks }));
  const appServices = await launchApp({ services, seed });
  await pressButton('Leg day');
  return appServices;
}

export async function getSavedWorkout(services) {
  const [workout] = await listWorkouts(await getDatabase(services));
  return workout;
}
