import { fireEvent, screen } from '@testing-library/react-native';
import { enterText, pressButton } from '../support/appDriver';
import { buildSingle } from '../support/builders';
import {
  advanceTime,
  endAndListSets,
  launchFirstSet,
  listStoredSets,
  pressStepButton,
} from '../support/playerDriver';
import { TWO_SQUATS } from '../support/playerFixtures';

async function focusRepsInFirstRest(block) {
  const services = await launchFirstSet([block]);
  await pressStepButton('Done');
  fireEvent(screen.getByLabelText('Reps'), 'focus');
  return services;
}

test('a distance can be corrected during the rest', async () => {
  const services = await launchFirstSet([
    buildSingle('rowing-machine', [{ distance: 0.5, restSec: 60 }]),
  ]);
  await pressButton('Done');

  await enterText('Distance (m)', '620');

  expect(await endAndListSets(services)).toMatchObject([{ distance: 0.62 }]);
});

test('Done is refused while a field is invalid', async () => {
  await launchFirstSet([TWO_SQUATS]);
  await enterText('Reps', '12abc');

  await pressButton('Done');

  expect(screen.getByText('Correct “Reps” first')).toBeOnTheScreen();
  expect(screen.queryByText('Rest')).toBeNull();
});

test('a field stays on its set when the rest ends during typing', async () => {
  const services = await focusRepsInFirstRest(TWO_SQUATS);

  await enterText('Reps', '1');
  await advanceTime(services, 60);
  await enterText('Reps', '10');

  expect(await endAndListSets(services)).toMatchObject([{ reps: 10 }]);
});

test('the final rest does not end during typing', async () => {
  const services = await focusRepsInFirstRest(
    buildSingle('push-up', [{ reps: 12, restSec: 60 }]),
  );

  await enterText('Reps', '1');
  await advanceTime(services, 60);
  await enterText('Reps', '10');
  await pressButton('Finish');

  expect(await listStoredSets(services)).toMatchObject([{ reps: 10 }]);
});

test('invalid text stays in its field when the rest ends', async () => {
  const services = await focusRepsInFirstRest(TWO_SQUATS);
  await enterText('Reps', '1o');
  fireEvent(screen.getByLabelText('Reps'), 'blur');

  await advanceTime(services, 60);

  expect(screen.getByLabelText('Reps')).toHaveDisplayValue('1o');
});

test('a rest cannot be skipped while a field is invalid', async () => {
  await focusRepsInFirstRest(TWO_SQUATS);
  await enterText('Reps', '1o');

  await pressButton('Skip');

  expect(screen.getByText('Correct “Reps” first')).toBeOnTheScreen();
  expect(screen.getByText('Rest')).toBeOnTheScreen();
});

test('a field in a rest says that it edits the finished set', async () => {
  await focusRepsInFirstRest(TWO_SQUATS);

  expect(screen.getByText('Editing the set you just did')).toBeOnTheScreen();
});

test('a focused field leaves its set once the next set is finished', async () => {
  const swing = { timeSec: 30, weight: 16, restSec: 20 };
  const services = await launchFirstSet([
    buildSingle('kettlebell-swing', [swing, swing]),
  ]);
  await advanceTime(services, 30);
  fireEvent(screen.getByLabelText('Weight (kg)'), 'focus');

  await advanceTime(services, 50);
  await enterText('Weight (kg)', '20');

  expect(await endAndListSets(services)).toMatchObject([
    { weight: 16 },
    { weight: 20 },
  ]);
});
