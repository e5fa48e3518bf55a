import { screen } from '@testing-library/react-native';
import {
  listExercises,
  saveExercise,
} from '../../src/exercises/repositories/exerciseRepository';
import {
  enterText,
  getDatabase,
  launchApp,
  openTab,
  pressButton,
} from './appDriver';

/** Opens the Exercises tab, with `exercises` stored before `seed` runs. */
export async function launchLibrary(exercises = [], seed = undefined) {
  const services = await launchApp({
    seed: async (transaction, testServices) => {
      for (const exercise of exercises) {
        await saveExercise(transaction, exercise);
      }
      await seed?.(transaction, testServices);
    },
  });
  await openTab('Exercises');
  return services;
}

export async function searchLibrary(text) {
  await enterText('Search exercises', text);
}

export async function openExercise(name) {
  await searchLibrary(name);
  await pressButton(name);
}

/** The names of the mounted tiles, sorted: recycling mounts rows in any order. */
export function listTileNames() {
  return screen
    .queryAllByTestId('exercise-tile')
    .map(tile => tile.props.accessibilityLabel)
    .sort();
}

export async function listCustomExercises(services) {
  const exercises = await listExercises(await getDatabase(services));
  return exercises.filter(exercise => !exercise.isBuiltIn);
}
