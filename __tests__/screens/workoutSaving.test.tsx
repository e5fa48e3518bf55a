import { screen } from '@testing-library/react-native';
import {
  enterText,
  flushUpdates,
  launchApp,
  pressButton,
  relaunchApp,
  setDatabaseReadOnly,
} from '../support/appDriver';
import { buildBlock, buildItem, buildSingle } from '../support/builders';
import { getSavedWorkout, launchEditor } from '../support/editorDriver';

/** Types a name into a saved workout, and lets the draft be stored. */
async function renameWorkout(name) {
  const services = await launchEditor([buildSingle('dip')]);
  await enterText('Workout name', name);
  await flushUpdates(500);
  return services;
}

test('a workout needs a name', async () => {
  await renameWorkout('  ');

  await pressButton('Save');

  expect(screen.getByText('Enter a name')).toBeOnTheScreen();
});

test('a workout needs an exercise', async () => {
  await launchApp();
  await pressButton('New workout');

  await pressButton('Save');

  expect(screen.getByText('Add at least one exercise')).toBeOnTheScreen();
});

test('a name of 61 characters is reported as it is typed', async () => {
  await renameWorkout('a'.repeat(61));

  expect(
    screen.getByText('A name can have up to 60 characters'),
  ).toBeOnTheScreen();
});

test.each(['Save', 'Start', 'Schedule', 'Share'])(
  '%s saves the changes',
  async buttonName => {
    const services = await renameWorkout(' Arms ');

    await pressButton(buttonName);

    expect((await getSavedWorkout(services)).name).toBe('Arms');
  },
);

describe('invalid text', () => {
  const buildSuperset = (...slugs) =>
    buildBlock(
      'superset',
      slugs.map(slug => buildItem(slug)),
    );

  beforeEach(async () => {
    await launchEditor([
      buildSuperset('dip', 'pull-up'),
      buildSuperset('crunch', 'push-up'),
    ]);
    await pressButton('Dip');
    await enterText('Block 1 rest after both', '900');
  });

  test.each(['Add exercise', 'Make a superset or circuit', 'Exercise options'])(
    'must be corrected before %s',
    async buttonName => {
      await pressButton(buttonName);

      expect(
        screen.getByText('Correct “Block 1 rest after both” first'),
      ).toBeOnTheScreen();
    },
  );

  test('blocks Save after the same field of another block is corrected', async () => {
    await enterText('Block 2 rest after both', '900');
    await enterText('Block 2 rest after both', '90');

    await pressButton('Save');

    expect(
      screen.getByText('Correct “Block 1 rest after both” first'),
    ).toBeOnTheScreen();
  });
});

describe('a failed save', () => {
  beforeEach(async () => {
    const services = await renameWorkout('Arms');
    await setDatabaseReadOnly(services, true);
    await pressButton('Save');
  });

  test('shows a message', () => {
    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  });

  test('keeps the input', () => {
    expect(screen.getByLabelText('Workout name')).toHaveDisplayValue('Arms');
  });
});

test('Keep editing returns to the unsaved changes', async () => {
  await renameWorkout('Arms');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Workout name')).toHaveDisplayValue('Arms');
});

test('an unsaved draft survives the app being killed', async () => {
  const services = await renameWorkout('Arms');

  await relaunchApp(services);
  await pressButton('Continue');

  expect(screen.getByLabelText('Workout name')).toHaveDisplayValue('Arms');
});

test.each([
  ['saved', ['Save']],
  ['discarded', ['Back', 'Discard']],
  ['deleted', ['Workout options', 'Delete', 'Delete']],
])('a %s draft is not offered at the next launch', async (_, buttonNames) => {
  const services = await renameWorkout('Arms');
  for (const buttonName of buttonNames) {
    await pressButton(buttonName);
  }
  await flushUpdates(500);

  await relaunchApp(services);

  expect(screen.queryByText(/has unsaved changes/)).toBeNull();
});
