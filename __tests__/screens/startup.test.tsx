import { screen } from '@testing-library/react-native';
import { flushUpdates, launchApp, pressButton } from '../support/appDriver';
import { createTestServices } from '../support/testServices';

test('opens with five tabs', async () => {
  await launchApp();

  const tabNames = screen
    .getAllByRole('tab')
    .map(tab => tab.props.accessibilityLabel);
  expect(tabNames).toEqual([
    'Workouts',
    'Exercises',
    'Calendar',
    'Logs',
    'Settings',
  ]);
});

test('reports a database that fails to open', async () => {
  const services = createTestServices();
  jest
    .spyOn(services, 'openSqlConnection')
    .mockRejectedValue(new Error('disk I/O error'));

  await launchApp({ services });

  expect(screen.getByText('Couldn’t open your data')).toBeVisible();
});

test('opens after Retry once the database is available', async () => {
  const services = createTestServices();
  jest
    .spyOn(services, 'openSqlConnection')
    .mockRejectedValueOnce(new Error('disk I/O error'));
  await launchApp({ services });

  await pressButton('Retry');

  expect(await screen.findByRole('tab', { name: 'Workouts' })).toBeSelected();
});

test('asks for an update when the database is from a newer release', async () => {
  const services = createTestServices();
  const connection = await services.openSqlConnection();
  await connection.executeScript('PRAGMA user_version = 999');

  await launchApp({ services });

  expect(screen.getByText('Update Repertoire')).toBeVisible();
});

test('keeps the exercise library loaded for a screen that opens an hour later', async () => {
  const services = await launchApp();
  await flushUpdates(3_600_000);
  const connection = await services.openSqlConnection();
  const executeStatement = jest.spyOn(connection, 'executeStatement');

  await pressButton('New workout');

  expect(screen.getByText('No exercises yet')).toBeVisible();
  expect(executeStatement).not.toHaveBeenCalledWith(
    expect.stringContaining('"instructions"'),
    expect.anything(),
  );
});
