import { createPickedFile } from '../../dev/fakes/fakeFiles';
import { deleteAllData } from '../../src/backup/operations/deleteAllData';
import { exportBackup } from '../../src/backup/operations/exportBackup';
import { openBackup } from '../../src/backup/operations/openBackup';
import { restoreBackup } from '../../src/backup/operations/restoreBackup';
import { readPreferences } from '../../src/backup/operations/storedPreferences';
import { openTestDatabase } from '../support/testDatabase';
import { createTestServices } from '../support/testServices';

const ignoreProgress = async () => undefined;

/** The services of one phone, with its open `database`. */
export async function createDevice(services = createTestServices()) {
  const database = await openTestDatabase(await services.openSqlConnection());
  return { ...services, database };
}

export function exportData(device, reportProgress = ignoreProgress) {
  return exportBackup(device.database, device, reportProgress);
}

export async function exportZip(device) {
  return (await exportData(device)).zipBytes;
}

export function openZip(zipBytes) {
  return openBackup(createPickedFile(zipBytes), ignoreProgress);
}

export async function restoreZip(
  device,
  zipBytes,
  reportProgress = ignoreProgress,
) {
  const opened = await openZip(zipBytes);
  return restoreBackup(device.database, device, opened, reportProgress);
}

export function deleteData(device) {
  const signOut = () => device.tokenStorage.deleteToken();
  return deleteAllData(device.database, device, signOut, ignoreProgress);
}

export async function executeSql(device, sql) {
  return (await device.openSqlConnection()).executeStatement(sql, []);
}

export async function listTableNames(device) {
  const sql =
    "SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name";
  return (await executeSql(device, sql)).flat();
}

export async function readTable(device, tableName) {
  const sql = `SELECT name FROM pragma_table_info('${tableName}')`;
  const columnNames = (await executeSql(device, sql)).flat();
  const rows = await executeSql(device, `SELECT * FROM ${tableName}`);
  return rows.map(row =>
    Object.fromEntries(columnNames.map((name, index) => [name, row[index]])),
  );
}

/**
 * Every table, photo and setting. A restore assigns new photo file names and
 * set log ids, so each is replaced by what it refers to.
 */
export async function readDeviceState(device) {
  const tables = {};
  for (const tableName of await listTableNames(device)) {
    tables[tableName] = await readTable(device, tableName);
  }
  for (const row of tables.exercises.filter(row => row.photo_file_name)) {
    row.photo_file_name = [
      ...(await device.photoStore.readPhoto(row.photo_file_name)),
    ];
  }
  for (const record of tables.personal_records) {
    record.set_log_id = tables.set_logs.find(
      set => set.id === record.set_log_id,
    );
  }
  tables.set_logs.forEach(set => delete set.id);
  return {
    rows: Object.entries(tables)
      .flatMap(([name, rows]) =>
        rows.map(row => `${name} ${JSON.stringify(row)}`),
      )
      .sort(),
    photoCount: (await device.photoStore.listFileNames()).length,
    preferences: await readPreferences(device),
  };
}
