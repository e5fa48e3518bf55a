import { openDatabaseAsync } from 'expo-sqlite';
import { openSqlConnection } from '../../src/services/sqlite';

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: jest.fn(async () => ({})),
}));

test('a second connection reuses the native handle', async () => {
  await openSqlConnection();
  await openSqlConnection();

  expect(openDatabaseAsync.mock.calls).toEqual([['repertoire.db']]);
});
