import { screen } from '@testing-library/react-native';
import { saveWorkout } from '../../src/workouts/repositories/workoutRepository';
import {
  enterText,
  launchApp,
  openTab,
  pickFromWheels,
  pressButton,
} from '../support/appDriver';
import { buildSingle, buildWorkout } from '../support/builders';
import { launchLogs } from '../support/logsDriver';

const HISTORY = { '2026-12-31T18:00': 60, '2027-01-04T18:00': 65 };
const FIRST_WEIGHT = 'Barbell bench press, Set 1 weight';

const getGroup = name => screen.getByRole('group', { name });

async function openSessionEditor(day = /Mon 4 Jan/) {
  await launchLogs(HISTORY);
  await pressButton(day);
  await pressButton('Edit session');
}

describe('the session list', () => {
  test('leads to the workouts while it is empty', async () => {
    await launchLogs();
    await pressButton('Go to workouts');
    expect(screen.getByText('No workouts yet')).toBeOnTheScreen();
  });

  test('groups sessions by month, newest first', async () => {
    await launchLogs(HISTORY);
    const [first, second] = screen.getAllByRole('heading', { name: /20\d\d/ });
    expect(first).toHaveTextContent('January 2027');
    expect(second).toHaveTextContent('December 2026');
  });

  test('opens a session with its record set marked', async () => {
    await launchLogs(HISTORY);
    await pressButton(/Mon 4 Jan · 1 set · 1 PR/);
    expect(getGroup('Set 1: 5 reps, 65 kg, personal record')).toBeOnTheScreen();
  });

  test('loses a deleted session, and the record that depended on it', async () => {
    await launchLogs(HISTORY);
    await pressButton(/Thu 31 Dec/);
    await pressButton('Delete session');
    await pressButton('Delete');
    expect(screen.getByText('Mon 4 Jan · 1 set')).toBeOnTheScreen();
    expect(screen.queryByText('December 2026')).toBeNull();
  });
});

describe('the session editor', () => {
  test('saves a corrected weight', async () => {
    await openSessionEditor();
    await enterText(FIRST_WEIGHT, '57,5');
    await pressButton('Save');
    expect(getGroup('Set 1: 5 reps, 57.5 kg')).toBeOnTheScreen();
  });

  test('adds a set as a copy of the last', async () => {
    await openSessionEditor();
    await pressButton('Add set to Barbell bench press');
    await pressButton('Save');
    expect(getGroup('Set 2: 5 reps, 65 kg')).toBeOnTheScreen();
  });

  test('removes the chosen set', async () => {
    await openSessionEditor();
    await pressButton('Add set to Barbell bench press');
    await enterText('Barbell bench press, Set 2 weight', '50');
    await pressButton('Remove set 1 of Barbell bench press');
    await pressButton('Save');
    expect(getGroup('Set 1: 5 reps, 50 kg')).toBeOnTheScreen();
  });

  test('saves the notes', async () => {
    await openSessionEditor();
    await enterText('Notes', 'Paused reps');
    await pressButton('Save');
    expect(screen.getByText('Paused reps')).toBeOnTheScreen();
  });

  test('saves a new start time and duration', async () => {
    await openSessionEditor();
    await pickFromWheels(/Start time/, { Hour: '23', Minute: '30' });
    await pickFromWheels(/Duration/, { Hours: '1', Minutes: '5' });
    await pressButton('Save');
    expect(screen.getByText('23:30 – 00:35')).toBeOnTheScreen();
  });

  test('moves the 31st to the last day of a shorter month', async () => {
    await openSessionEditor(/Thu 31 Dec/);
    await pickFromWheels(/Date/, { Year: '2024', Month: 'Feb' });
    await pressButton('Save');
    expect(
      screen.getByRole('heading', { name: 'Thu 29 Feb 2024' }),
    ).toBeOnTheScreen();
  });

  test('flags a date in the future', async () => {
    await openSessionEditor();
    await pickFromWheels(/Date/, { Day: '9' });
    expect(
      screen.getByText('Choose today or an earlier day'),
    ).toBeOnTheScreen();
  });

  test('refuses to save while a number is invalid', async () => {
    await openSessionEditor();
    await enterText(FIRST_WEIGHT, '12abc');
    await pressButton('Save');
    expect(
      screen.getByText(`Correct “${FIRST_WEIGHT}” first`),
    ).toBeOnTheScreen();
  });

  test('asks before dropping edits', async () => {
    await openSessionEditor();
    await enterText('Notes', 'Paused reps');
    await pressButton('Back');
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('logging a past workout', () => {
  test('fills in the sets of a saved workout', async () => {
    const blocks = [
      buildSingle('deadlift', [
        { reps: 5, weight: 100 },
        { reps: 3, weight: 120 },
      ]),
    ];
    await launchApp({
      seed: transaction => saveWorkout(transaction, buildWorkout({ blocks })),
    });
    await openTab('Logs');
    await pressButton('Log a past workout');
    await pressButton('Fill in from a workout');
    await pressButton(/Leg day/);
    await pressButton('Save');
    expect(getGroup('Volume: 860 kg')).toBeOnTheScreen();
  });

  test('needs an exercise', async () => {
    await launchLogs();
    await pressButton('Log a past workout');
    await enterText('Name', 'Hotel gym');
    await pressButton('Save');
    expect(
      screen.getAllByText('Add at least one exercise')[0],
    ).toBeOnTheScreen();
  });
});
