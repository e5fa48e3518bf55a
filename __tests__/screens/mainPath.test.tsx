import { screen } from '@testing-library/react-native';
import {
  enterText,
  launchApp,
  pressButton,
  pressControl,
} from '../support/appDriver';
import { advanceTime, listUtterances } from '../support/playerDriver';

test('a workout is built, timed aloud and logged', async () => {
  const services = await launchApp();

  await pressButton('New workout');
  await enterText('Workout name', 'Core');
  await pressButton('Add exercise');
  await enterText('Search exercises', 'plank');
  await pressControl('checkbox', 'Plank');
  await pressButton('Add 1 exercise');
  await pressButton('Remove set');
  await pressButton('Remove set');
  await enterText('Set 1 time', '20');
  await enterText('Set 1 rest', '10');
  await pressButton('Save');
  expect(screen.getByRole('button', { name: /^Core/ })).toHaveTextContent(
    /30 s/,
  );

  await pressButton('Start Core');
  for (let elapsedSec = 0; elapsedSec < 35; elapsedSec++) {
    await advanceTime(services, 1);
  }
  const countdown = ['3', '2', '1'];
  expect(listUtterances(services)).toEqual([
    'Next: Plank, 20 seconds',
    ...countdown,
    'Plank',
    ...countdown,
    'Rest',
    ...countdown,
    'Workout complete',
  ]);
  expect(await screen.findByLabelText('Sets done: 1 of 1')).toBeOnTheScreen();

  await pressButton('Close');
  expect(screen.getByRole('tab', { name: 'Logs' })).toBeSelected();
  expect(screen.getByRole('button', { name: /^Core/ })).toHaveTextContent(
    /1 set/,
  );
});
