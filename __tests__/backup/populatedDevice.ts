import { randomUUID } from 'node:crypto';
import { saveSchedule } from '../../src/calendar/repositories/scheduleRepository';
import {
  saveExercise,
  updateExercisePreference,
} from '../../src/exercises/repositories/exerciseRepository';
import { DEFAULT_CRITERIA } from '../../src/generator/models/criteria';
import { setExerciseTracked } from '../../src/logs/repositories/trackedExerciseRepository';
import { saveWorkoutShare } from '../../src/sharing/repositories/shareRepository';
import { insertActiveSession } from '../../src/timer/repositories/activeSessionRepository';
import { createPlayer } from '../../src/timer/utils/stepTransitions';
import { saveDraft } from '../../src/workouts/repositories/draftRepository';
import { saveWorkout } from '../../src/workouts/repositories/workoutRepository';
import {
  buildCustomExercise,
  buildSingle,
  buildWorkout,
} from '../support/builders';
import { BENCH_PRESS, logSession } from '../support/logBuilders';
import { createDevice } from './testDevice';

export const SLED_PUSH = buildCustomExercise({
  id: '00000000-0000-4000-8000-00000000000e',
  photoFileName: 'sled.jpg',
});
export const LEG_DAY = buildWorkout({
  id: '00000000-0000-4000-8000-00000000000f',
  blocks: [buildSingle(SLED_PUSH)],
});
export const US_SETTINGS = {
  weightUnit: 'lb',
  distanceUnit: 'mi',
  voice: false,
};

export function storeJson(device, key, value) {
  return device.keyValueStorage.setItem(key, JSON.stringify(value));
}

/** Has a little of everything that a backup holds. */
export async function createPopulatedDevice() {
  const device = await createDevice();
  const { database } = device;
  await device.photoStore.writePhoto('sled.jpg', Buffer.from('sled photo'));
  await saveExercise(database, SLED_PUSH);
  await updateExercisePreference(database, SLED_PUSH.id, { isFavorite: true });
  await setExerciseTracked(
    database,
    { exerciseId: BENCH_PRESS.id, metric: 'weight' },
    true,
  );
  await saveWorkout(database, LEG_DAY);
  await saveSchedule(database, {
    id: randomUUID(),
    workoutId: LEG_DAY.id,
    startDate: '2027-01-04',
    repeat: 'daily',
    weekdays: [],
    timeOfDay: '07:30',
    remind: true,
  });
  await logSession(database, '2027-01-04T18:00', [{ reps: 5, weight: 60 }]);
  await logSession(database, '2027-01-06T18:00', [{ reps: 5, weight: 65 }], {
    workoutId: LEG_DAY.id,
  });
  await storeJson(device, 'settings', US_SETTINGS);
  await storeJson(device, 'generatorCriteria', DEFAULT_CRITERIA);
  return device;
}

/** Adds what refers to the user's data but is in no backup. */
export async function addDraftsAndShareCode(device) {
  await saveDraft(device.database, { ...LEG_DAY, name: 'Leg day, edited' });
  await storeJson(device, 'exerciseDraft', SLED_PUSH);
  await saveWorkoutShare(device.database, {
    workoutId: LEG_DAY.id,
    code: 'K7P2QX',
    ownerEmail: 'ana@example.com',
    snapshot: '{}',
  });
}

export async function addAccount(device) {
  await device.keyValueStorage.setItem('accountEmail', 'ana@example.com');
  await device.tokenStorage.writeToken('secret-token');
}

export function addActiveSession(device) {
  return insertActiveSession(device.database, {
    id: randomUUID(),
    workoutId: LEG_DAY.id,
    workoutName: LEG_DAY.name,
    localDate: '2027-01-08',
    player: createPlayer(LEG_DAY.blocks, device.clock.now()),
  });
}
