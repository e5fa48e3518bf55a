import { screen } from '@testing-library/react-native';
import { pressButton, relaunchApp } from '../support/appDriver';
import {
  advanceTime,
  getTimer,
  launchPlayer,
  listStoredSessions,
  listStoredSets,
  pressStepButton,
} from '../support/playerDriver';
import { CIRCUIT, SUPERSET, TWO_PLANKS } from '../support/playerFixtures';

/** Each step is a button to press, or the seconds that it lasts. */
async function runWithRestarts(block, steps) {
  const services = await launchPlayer([block]);
  for (const step of steps) {
    await relaunchApp(services);
    // The dialog's Resume opens the paused player, which has its own.
    await pressStepButton('Resume');
    await pressButton('Resume');
    await (step === 'Done' ? pressButton(step) : advanceTime(services, step));
  }
  return listStoredSets(services);
}

async function relaunchAfterFirstSet() {
  const services = await launchPlayer([TWO_PLANKS]);
  await advanceTime(services, 35);
  services.clock.advanceSeconds(3600);
  await relaunchApp(services);
  return services;
}

test('a restart at every step of a superset logs each set once', async () => {
  const sets = await runWithRestarts(SUPERSET, [
    5,
    'Done',
    'Done',
    60,
    'Done',
    'Done',
    60,
  ]);

  expect(sets).toMatchObject([
    { setIndex: 0, reps: 10 },
    { setIndex: 0, reps: 6 },
    { setIndex: 1, reps: 8 },
    { setIndex: 1, reps: 4 },
  ]);
});

test('a restart at every step of a circuit logs each set once', async () => {
  const round = [30, 10, 'Done', 20];

  const sets = await runWithRestarts(CIRCUIT, [5, ...round, ...round]);

  expect(sets).toMatchObject([
    { setIndex: 0, timeSec: 30 },
    { setIndex: 0, reps: 10 },
    { setIndex: 1, timeSec: 30 },
    { setIndex: 1, reps: 10 },
  ]);
});

test('Resume opens the player paused at the last saved step', async () => {
  const services = await relaunchAfterFirstSet();

  await pressButton('Resume');
  await advanceTime(services, 60);

  expect(screen.getByText('Paused')).toBeOnTheScreen();
  expect(getTimer('Time left: 0:10')).toBeOnTheScreen();
});

test('Save opens the summary of the finished sets', async () => {
  await relaunchAfterFirstSet();

  await pressButton('Save');

  expect(await screen.findByLabelText('Sets done: 1 of 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Duration: 0:35')).toBeOnTheScreen();
});

test('Discard deletes the session', async () => {
  const services = await relaunchAfterFirstSet();

  await pressButton('Discard');

  expect(await listStoredSessions(services)).toEqual([]);
});
