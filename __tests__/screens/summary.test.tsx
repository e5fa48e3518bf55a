import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { enterText, openTab, pressButton } from '../support/appDriver';
import { buildSingle } from '../support/builders';
import { getSavedWorkout } from '../support/editorDriver';
import {
  advanceTime,
  launchPlayer,
  listStoredSessions,
  pressStepButton,
} from '../support/playerDriver';

let services;

async function completeWorkout(weightText = '60') {
  await advanceTime(services, 45);
  await enterText('Weight (kg)', weightText);
  await pressStepButton('Done');
  await pressButton('Finish');
}

async function startSecondSession() {
  await completeWorkout();
  await pressButton('Close');
  await openTab('Workouts');
  await pressButton('Start Leg day');
}

beforeEach(async () => {
  services = await launchPlayer([
    buildSingle('barbell-bench-press', [{ reps: 10, weight: 60, restSec: 90 }]),
  ]);
});

test('shows the duration, the sets done and the volume', async () => {
  await completeWorkout();

  expect(screen.getByLabelText('Duration: 0:45')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sets done: 1 of 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Volume: 600 kg')).toBeOnTheScreen();
});

test('flags a record with the previous best', async () => {
  await startSecondSession();

  await completeWorkout('65');

  expect(screen.getByText('Was 60 kg')).toBeOnTheScreen();
});

test('the next session shows the result as last time’s', async () => {
  await startSecondSession();

  expect(screen.getByText('Last time 10 reps, 60 kg')).toBeOnTheScreen();
});

test('saves notes as they are typed', async () => {
  await completeWorkout();

  await enterText('Notes', 'Felt strong');

  expect(await listStoredSessions(services)).toMatchObject([
    { notes: 'Felt strong' },
  ]);
});

test('the session detail shows the typed notes', async () => {
  await completeWorkout();
  await enterText('Notes', 'Felt strong');

  await pressButton('Close');
  await pressButton(/1 set$/);

  expect(screen.getByText('Felt strong')).toBeOnTheScreen();
});

test('asks before closing with notes that are too long to save', async () => {
  await completeWorkout();
  await enterText('Notes', 'a'.repeat(2001));

  await pressButton('Close');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('Android Back opens Logs, as Close does', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await completeWorkout();
  const [, handleBackPress] = addEventListener.mock.lastCall;

  await act(async () => handleBackPress());

  expect(await screen.findByRole('tab', { name: 'Logs' })).toBeSelected();
});

test('offers no target update when nothing was changed', async () => {
  await completeWorkout();

  expect(screen.queryByRole('button', { name: 'Update targets' })).toBeNull();
});

test.each([
  ['Update targets', 62.5],
  ['Close', 60],
])(
  'after a set of 62.5 kg, %s leaves a target of %d kg',
  async (buttonName, weight) => {
    await completeWorkout('62,5');

    await pressButton(buttonName);

    const [block] = (await getSavedWorkout(services)).blocks;
    expect(block.items[0].sets).toMatchObject([{ weight }]);
  },
);
