import { screen } from '@testing-library/react-native';
import { listExercisePreferences } from '../../src/exercises/repositories/exerciseRepository';
import {
  launchGeneratedDraft,
  listDraftExercises,
  THREE_MATCHES,
} from '../support/generatorDriver';
import {
  enterText,
  flushUpdates,
  getDatabase,
  pressButton,
} from '../support/appDriver';
import { BUILT_IN_EXERCISES, getBuiltIn } from '../support/builders';
import { getSavedWorkout } from '../support/editorDriver';
import { logSession } from '../support/logBuilders';

async function excludeExercise(name) {
  await pressButton(new RegExp(`^${name}`));
  await pressButton('Exercise options');
  await pressButton('Exclude for good');
  await pressButton('Exclude');
}

test('a draft opens in the editor, named and marked as generated', async () => {
  await launchGeneratedDraft();

  expect(screen.getByLabelText('Workout name')).toHaveDisplayValue(
    'Full-body HIIT',
  );
  expect(screen.getByText('Generated')).toBeOnTheScreen();
});

test('nothing is saved before Save or Start', async () => {
  const services = await launchGeneratedDraft();
  await flushUpdates(500);

  expect(await getSavedWorkout(services)).toBeUndefined();
});

test.each(['Save', 'Start'])(
  '%s stores the workout with its criteria',
  async buttonName => {
    const services = await launchGeneratedDraft();

    await pressButton(buttonName);

    expect(await getSavedWorkout(services)).toMatchObject({
      isGenerated: true,
      generatorParams: { style: 'hiit', durationMinutes: 20 },
    });
  },
);

test('Regenerate keeps only the locked exercise', async () => {
  await launchGeneratedDraft();
  const previousNames = listDraftExercises();
  await pressButton(`Lock ${previousNames[1]}`);

  await pressButton('Regenerate');

  expect(
    listDraftExercises().filter(name => previousNames.includes(name)),
  ).toEqual([previousNames[1]]);
});

test('Regenerate keeps the edits to a locked exercise', async () => {
  await launchGeneratedDraft({ criteria: { style: 'weightTraining' } });
  const [name] = listDraftExercises();
  await pressButton(name);
  await pressButton('Add set');
  await enterText('Set 4 reps', '3');
  await pressButton(`Lock ${name}`);

  await pressButton('Regenerate');

  await pressButton(name);
  expect(screen.getByLabelText('Set 4 reps')).toHaveDisplayValue('3');
});

test('a Regenerate that is pending when the editor closes is ignored', async () => {
  const { billing } = await launchGeneratedDraft();
  const entitlement = await billing.getEntitlement();
  let resolveEntitlement;
  billing.getEntitlement = () =>
    new Promise(resolve => {
      resolveEntitlement = resolve;
    });
  await pressButton('Regenerate');
  await pressButton('Save');

  resolveEntitlement(entitlement);
  await flushUpdates(500);

  expect(screen.queryByText('Workout regenerated')).toBeNull();
});

test('Undo restores the draft before Regenerate', async () => {
  await launchGeneratedDraft();
  const previousNames = listDraftExercises();
  await pressButton('Regenerate');

  await pressButton('Undo');

  expect(listDraftExercises()).toEqual(previousNames);
});

test('a swap changes only its row', async () => {
  await launchGeneratedDraft();
  const [firstName, ...otherNames] = listDraftExercises();

  await pressButton(`Swap ${firstName}`);

  expect(listDraftExercises()).not.toContain(firstName);
  expect(listDraftExercises().slice(1)).toEqual(otherNames);
});

test('a swap without an alternative says so', async () => {
  await launchGeneratedDraft({ criteria: THREE_MATCHES });

  await pressButton('Swap Box jump');

  expect(
    screen.getByText('No other exercise matches your filters.'),
  ).toBeOnTheScreen();
});

test('an excluded exercise is replaced in the draft', async () => {
  await launchGeneratedDraft();
  const [firstName] = listDraftExercises();

  await excludeExercise(firstName);

  expect(listDraftExercises()).not.toContain(firstName);
  expect(listDraftExercises()).toHaveLength(5);
});

test('excluding needs no subscription', async () => {
  const services = await launchGeneratedDraft({ criteria: THREE_MATCHES });
  services.billing.setSubscription('lapsed');

  await excludeExercise('Box jump');

  expect(await listExercisePreferences(await getDatabase(services))).toEqual([
    {
      exerciseId: getBuiltIn('box-jump').id,
      isFavorite: false,
      isExcluded: true,
    },
  ]);
});

describe('a draft that cannot fill the duration', () => {
  const NOTICE = 'Only 3 exercises match, enough for 30 min';
  const criteria = { ...THREE_MATCHES, durationMinutes: 60 };

  test('says so', async () => {
    await launchGeneratedDraft({ criteria });

    expect(screen.getByText(NOTICE)).toBeOnTheScreen();
  });

  test('drops the notice once its duration is edited', async () => {
    await launchGeneratedDraft({ criteria });

    await pressButton('Add round');

    expect(screen.queryByText(NOTICE)).toBeNull();
  });
});

test('a draft takes the weight of the last similar set', async () => {
  const loggedSet = {
    exercise: getBuiltIn('wall-ball'),
    timeSec: 45,
    weight: 9,
  };
  const seed = transaction =>
    logSession(transaction, '2027-01-04T18:00', [loggedSet]);

  await launchGeneratedDraft({
    criteria: { equipment: ['medicine-ball'] },
    seed,
  });

  expect(screen.getByRole('button', { name: /^Wall ball/ })).toHaveTextContent(
    /9\skg/,
  );
});

test.each([
  { hourCount: 47, start: '2027-01-06T19:00', expectedCount: 0 },
  { hourCount: 49, start: '2027-01-06T17:00', expectedCount: 1 },
])(
  '$hourCount hours after back training, a draft of five lifts has $expectedCount for the back',
  async ({ start, expectedCount }) => {
    const seed = transaction =>
      logSession(transaction, start, [
        { exercise: getBuiltIn('pull-up'), reps: 8 },
      ]);

    await launchGeneratedDraft({
      criteria: {
        style: 'weightTraining',
        durationMinutes: 30,
        equipment: ['dumbbell'],
      },
      seed,
    });

    const names = listDraftExercises();
    expect(
      BUILT_IN_EXERCISES.filter(
        ({ name, bodyParts }) =>
          names.includes(name) && bodyParts.includes('back'),
      ),
    ).toHaveLength(expectedCount);
  },
);
