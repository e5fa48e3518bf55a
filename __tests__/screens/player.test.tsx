import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { AppText } from '../../src/components/AppText';
import {
  flushUpdates,
  pressButton,
  setDatabaseReadOnly,
} from '../support/appDriver';
import { buildSingle, getBuiltIn } from '../support/builders';
import {
  advanceTime,
  endAndListSets,
  getTimer,
  launchFirstSet,
  launchPlayer,
  listStoredSessions,
  listStoredSets,
  pressStepButton,
} from '../support/playerDriver';
import { PLANK, SUPERSET, TWO_SQUATS } from '../support/playerFixtures';

// Every part of the player but its clocks and its ring renders an AppText.
jest.mock('../../src/components/AppText', () => ({
  AppText: jest.fn(jest.requireActual('../../src/components/AppText').AppText),
}));

test('a tick within a step re-renders only the clocks and the ring', async () => {
  const services = await launchFirstSet([PLANK]);
  await flushUpdates(1000);
  AppText.mockClear();

  await advanceTime(services, 3);

  expect(getTimer('Time left: 0:27')).toBeOnTheScreen();
  expect(AppText).not.toHaveBeenCalled();
});

test('a rest shows the next exercise', async () => {
  await launchFirstSet([
    buildSingle('push-up', [{ reps: 5, restSec: 30 }]),
    PLANK,
  ]);

  await pressButton('Done');

  expect(screen.getByText('Next: Plank')).toBeOnTheScreen();
});

test('+15 s extends a rest', async () => {
  await launchFirstSet([TWO_SQUATS]);
  await pressStepButton('Done');

  await pressButton('+15 s');

  expect(getTimer('Time left: 1:15')).toBeOnTheScreen();
});

test('instructions open with one tap', async () => {
  await launchFirstSet([PLANK]);

  await pressButton('Plank, instructions');

  expect(
    screen.getByText(getBuiltIn('plank').instructions[0]),
  ).toBeOnTheScreen();
});

test('Add set raises the set count', async () => {
  await launchFirstSet([TWO_SQUATS]);

  await pressButton('Adjust workout');
  await pressButton('Add set');

  expect(screen.getByText('Set 1 of 3')).toBeOnTheScreen();
});

test('between two exercises, the menu names the one that each option changes', async () => {
  await launchFirstSet([
    buildSingle('push-up', [{ reps: 5, restSec: 30 }]),
    PLANK,
    TWO_SQUATS,
  ]);
  await pressButton('Done');

  await pressButton('Adjust workout');

  expect(screen.getByRole('button', { name: 'Add set' })).toHaveTextContent(
    /Push-up/,
  );
  expect(screen.getByRole('button', { name: 'Do later' })).toHaveTextContent(
    /Plank/,
  );
});

test('Do later moves on to the next block', async () => {
  await launchFirstSet([TWO_SQUATS, PLANK]);

  await pressButton('Adjust workout');
  await pressButton('Do later');

  expect(screen.getByText('Next: Plank')).toBeOnTheScreen();
});

describe('a double tap on Done', () => {
  test('logs one set when no rest follows', async () => {
    const services = await launchFirstSet([SUPERSET]);

    await pressButton('Done');
    await pressButton('Done');

    expect(await endAndListSets(services)).toMatchObject([{ reps: 10 }]);
  });

  test('does not press a control of the rest', async () => {
    await launchFirstSet([TWO_SQUATS]);

    await pressButton('Done');
    await pressButton('Skip');

    expect(getTimer('Time left: 1:00')).toBeOnTheScreen();
  });
});

describe('End', () => {
  test('Keep going continues where the dialog paused', async () => {
    const services = await launchFirstSet([PLANK]);
    await pressButton('End');
    await advanceTime(services, 60);

    await pressButton('Keep going');
    await advanceTime(services, 1);

    expect(getTimer('Time left: 0:29')).toBeOnTheScreen();
  });

  test('Discard stores nothing and returns to the workouts', async () => {
    const services = await launchFirstSet([TWO_SQUATS]);
    await pressButton('Done');

    await pressButton('End');
    await pressButton('Discard');

    expect(await listStoredSessions(services)).toEqual([]);
    expect(screen.getByRole('tab', { name: 'Workouts' })).toBeSelected();
  });

  test('says why there is no Save before the first set', async () => {
    await launchPlayer([PLANK]);

    await pressButton('End');

    expect(screen.getByText(/there is nothing to save/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });

  test('skipping every set says that nothing was logged', async () => {
    const services = await launchFirstSet([PLANK]);

    await pressButton('Skip');

    expect(screen.getByText(/nothing was logged/)).toBeOnTheScreen();
    expect(await listStoredSessions(services)).toEqual([]);
  });

  test('the hardware Back button opens the dialog', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await launchFirstSet([PLANK]);
    const [, handleBackPress] = addEventListener.mock.lastCall;

    await act(async () => handleBackPress());

    expect(screen.getByText('End workout?')).toBeOnTheScreen();
  });
});

describe('a failed write', () => {
  test('is shown while the workout continues', async () => {
    const services = await launchFirstSet([TWO_SQUATS]);
    await setDatabaseReadOnly(services, true);

    await pressButton('Done');

    expect(screen.getByText(/^Couldn’t save\./)).toBeOnTheScreen();
    expect(getTimer('Time left: 1:00')).toBeOnTheScreen();
  });

  test('at the end keeps the sets until Retry succeeds', async () => {
    const services = await launchFirstSet([PLANK]);
    await setDatabaseReadOnly(services, true);
    await advanceTime(services, 30);
    await setDatabaseReadOnly(services, false);

    await pressButton('Retry');

    expect(await listStoredSets(services)).toMatchObject([{ timeSec: 30 }]);
  });
});
