import { screen } from '@testing-library/react-native';
import { saveWorkout } from '../../src/workouts/repositories/workoutRepository';
import { enterText, launchApp, pressButton } from '../support/appDriver';
import { buildSingle, buildWorkout } from '../support/builders';

function launchWithWorkouts(...workouts) {
  return launchApp({
    seed: async transaction => {
      for (const workout of workouts) {
        await saveWorkout(transaction, buildWorkout(workout));
      }
    },
  });
}

test('a fresh install has no workouts', async () => {
  await launchApp();

  expect(await screen.findByText('No workouts yet')).toBeOnTheScreen();
});

test('a card shows the estimate and the exercise count', async () => {
  const blocks = [
    buildSingle('plank', [{ timeSec: 90 }]),
    buildSingle('dip', [{ reps: 10, restSec: 60 }]),
  ];

  await launchWithWorkouts({ blocks });

  expect(
    await screen.findByRole('button', { name: 'Leg day' }),
  ).toHaveTextContent(/3 min2 exercises/);
});

test('the search hides the workouts that do not match', async () => {
  await launchWithWorkouts({ name: 'Leg day' }, { name: 'Evening flow' });

  await enterText('Search workouts', 'flow');

  const cards = screen.getAllByRole('button', { name: /^Start / });
  expect(cards.map(card => card.props.accessibilityLabel)).toEqual([
    'Start Evening flow',
  ]);
});

test('Duplicate adds a copy', async () => {
  await launchWithWorkouts({ name: 'Leg day' });

  await pressButton('Options for Leg day');
  await pressButton('Duplicate');

  expect(await screen.findByText('Leg day copy')).toBeOnTheScreen();
});

describe('Delete', () => {
  beforeEach(async () => {
    await launchWithWorkouts({ name: 'Leg day' });
    await pressButton('Options for Leg day');
    await pressButton('Delete');
  });

  test('removes the workout once confirmed', async () => {
    await pressButton('Delete');

    expect(await screen.findByText('No workouts yet')).toBeOnTheScreen();
  });

  test('keeps the workout when cancelled', async () => {
    await pressButton('Cancel');

    expect(screen.getByText('Leg day')).toBeOnTheScreen();
  });
});
