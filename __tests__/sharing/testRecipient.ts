import { randomUUID } from 'node:crypto';
import { createFakePhotoStore } from '../../dev/fakes/fakePhotoStore';
import { listCustomExercises } from '../../src/exercises/repositories/exerciseRepository';
import { loadImportPlan } from '../../src/sharing/operations/loadImportPlan';
import { saveImport } from '../../src/sharing/operations/saveImport';
import { saveImportRecords } from '../../src/sharing/repositories/importRepository';
import { findWorkout } from '../../src/workouts/repositories/workoutRepository';
import { openTestDatabase } from '../support/testDatabase';

/** A device that imports codes from `shareApi`, without the screens. */
export async function createRecipient(shareApi) {
  const database = await openTestDatabase();
  const services = {
    shareApi,
    photoStore: createFakePhotoStore(),
    random: { createId: randomUUID },
    clock: { now: () => 1000 },
  };
  const previewCode = (code, previousPlan) =>
    loadImportPlan(services, database, code, previousPlan);

  async function importCode(code, selectedUpdates = {}) {
    const writeRecords = jest.fn(records =>
      database.runTransaction(transaction =>
        saveImportRecords(transaction, records),
      ),
    );
    const plan = await previewCode(code);
    const result = await saveImport(services, {
      plan,
      selectedUpdates,
      writeRecords,
    });
    const [records] = writeRecords.mock.lastCall;
    return {
      ...result,
      workout: await findWorkout(database, records.workout.id),
    };
  }

  return {
    ...services,
    database,
    previewCode,
    importCode,
    listCustomExercises: () => listCustomExercises(database),
  };
}
