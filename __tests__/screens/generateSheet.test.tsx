import { fireEvent, screen } from '@testing-library/react-native';
import { launchGenerateSheet } from '../support/generatorDriver';
import {
  flushUpdates,
  launchApp,
  pressButton,
  pressControl,
  relaunchApp,
} from '../support/appDriver';

test('the empty workout list offers Generate', async () => {
  await launchApp();

  await pressButton('Generate');

  expect(screen.getByRole('radio', { name: 'HIIT' })).toBeChecked();
});

test('the first equipment choice also selects Bodyweight', async () => {
  await launchGenerateSheet();
  await pressButton(/^Equipment I have/);

  await pressControl('checkbox', 'Kettlebell');

  expect(screen.getByRole('checkbox', { name: 'Bodyweight' })).toBeChecked();
});

test('the match count follows the filters', async () => {
  await launchGenerateSheet({ criteria: { equipment: ['jump-rope'] } });
  await pressButton(/^Equipment I have/);

  await pressControl('checkbox', 'Box');

  expect(screen.getByText('3 exercises match')).toBeOnTheScreen();
});

test('a shortcut selects its body parts', async () => {
  await launchGenerateSheet();
  await pressButton(/^Body parts/);

  await pressControl('checkbox', 'Pull');

  const selectedChips = screen.getAllByRole('checkbox', { checked: true });
  expect(selectedChips.map(chip => chip.props.accessibilityLabel)).toEqual([
    'Pull',
    'Back',
    'Biceps',
  ]);
});

test('a row summarizes its filter', async () => {
  await launchGenerateSheet({
    criteria: { equipment: ['bodyweight', 'band', 'box'] },
  });

  expect(screen.getByText('Bodyweight + 2')).toBeOnTheScreen();
});

test('Reset clears the open filter', async () => {
  await launchGenerateSheet({
    criteria: { includesWarmUp: true },
  });
  await pressButton(/^Level and options/);

  await pressButton('Reset');

  expect(screen.getByRole('switch', { name: /^Warm-up/ })).not.toBeChecked();
});

test('too few matches disable Generate and name the filter to widen', async () => {
  await launchGenerateSheet({ criteria: { equipment: ['jump-rope'] } });

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Not enough exercises match — widen your filters. Try more equipment.',
  );
  expect(screen.getByRole('button', { name: 'Generate' })).toBeDisabled();
});

test('the duration stops at 120 minutes', async () => {
  await launchGenerateSheet({ criteria: { durationMinutes: 119 } });

  await pressButton('One minute more');

  expect(
    screen.getByRole('button', { name: 'One minute more' }),
  ).toBeDisabled();
});

test('the criteria are remembered after a restart', async () => {
  const services = await launchGenerateSheet();
  await pressControl('radio', 'Tabata');
  fireEvent(screen.getByLabelText('Duration'), 'valueChange', 47);
  await flushUpdates(500);

  await relaunchApp(services);
  await pressButton('Generate workout');

  expect(screen.getByRole('radio', { name: 'Tabata' })).toBeChecked();
  expect(screen.getByText('47 min')).toBeOnTheScreen();
});

test('Android Back leaves a filter page, not the sheet', async () => {
  await launchGenerateSheet();
  await pressButton(/^Type/);

  fireEvent(screen.getByTestId('modal'), 'requestClose');

  expect(screen.getByRole('radio', { name: 'HIIT' })).toBeOnTheScreen();
});
