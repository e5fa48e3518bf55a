import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { insertSampleData } from '../../dev/sampleData/insertSampleData';
import { REPEAT_RULES } from '../../src/calendar/models/schedule';
import { saveSchedule } from '../../src/calendar/repositories/scheduleRepository';
import { METRICS } from '../../src/exercises/models/metrics';
import {
  saveExercise,
  updateExercisePreference,
} from '../../src/exercises/repositories/exerciseRepository';
import { DEFAULT_CRITERIA } from '../../src/generator/models/criteria';
import { setExerciseTracked } from '../../src/logs/repositories/trackedExerciseRepository';
import { nameSchema } from '../../src/utils/textSchemas';
import { COLOR_TAGS } from '../../src/workouts/models/workout';
import { saveWorkout } from '../../src/workouts/repositories/workoutRepository';
import {
  buildBlock,
  buildCustomExercise,
  buildItem,
  buildWorkout,
  getBuiltIn,
} from '../support/builders';
import { BENCH_PRESS, logSession } from '../support/logBuilders';
import { storeJson } from './populatedDevice';
import {
  createDevice,
  deleteData,
  exportZip,
  readDeviceState,
  restoreZip,
} from './testDevice';

const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 20 }),
  fc.constantFrom('=1+1', 'a, "b"\r\nc', ']}', 'Björn’s 💪'),
);
const nameArbitrary = textArbitrary
  .map(text => text.trim())
  .filter(name => nameSchema.safeParse(name).success);
const SET_VALUE_ARBITRARIES = {
  reps: fc.option(fc.nat(9999)),
  weight: fc.option(fc.double({ min: 0, max: 1000, noNaN: true })),
  timeSec: fc.option(fc.nat(86_400)),
  distance: fc.option(fc.nat(1_000_000).map(yards => yards * 0.0009144)),
};
const targetArbitrary = fc.record({
  ...SET_VALUE_ARBITRARIES,
  restSec: fc.nat(600),
});

const customExerciseArbitrary = fc.record({
  exercise: fc
    .record({
      name: nameArbitrary,
      notes: fc.option(textArbitrary),
      isAssisted: fc.boolean(),
      deletedAt: fc.option(fc.nat(), { freq: 2 }),
    })
    .map(buildCustomExercise),
  photo: fc.option(fc.uint8Array({ minLength: 1 })),
});

function createBlockArbitrary(exerciseArbitrary) {
  const kindArbitrary = fc.constantFrom('single', 'superset', 'circuit');
  return fc
    .tuple(kindArbitrary, exerciseArbitrary, exerciseArbitrary, targetArbitrary)
    .map(([kind, first, second, target]) => {
      const items =
        kind === 'single'
          ? [buildItem(first, [target, { reps: 1 }])]
          : [buildItem(first), buildItem(second, [target])];
      return buildBlock(kind, items, { rounds: kind === 'circuit' ? 3 : 1 });
    });
}

function createDataArbitrary(customExercises) {
  const exercise = fc.constantFrom(
    BENCH_PRESS,
    getBuiltIn('plank'),
    ...customExercises.map(custom => custom.exercise),
  );
  const schedule = fc.record({
    repeat: fc.constantFrom(...REPEAT_RULES),
    weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
    startDate: fc.constantFrom('2024-02-29', '2027-12-31'),
    timeOfDay: fc.constantFrom('00:00', '23:59'),
    remind: fc.boolean(),
  });
  const workout = fc.record({
    name: nameArbitrary,
    color: fc.constantFrom(...COLOR_TAGS),
    generatorParams: fc.constantFrom(null, DEFAULT_CRITERIA),
    blocks: fc.array(createBlockArbitrary(exercise), {
      minLength: 1,
      maxLength: 4,
    }),
    schedules: fc.array(schedule, { maxLength: 2 }),
  });
  const session = fc.record({
    start: fc.nat(30).map(day => Date.UTC(2026, 11, day)),
    workoutIndex: fc.nat(3),
    workoutName: nameArbitrary,
    notes: fc.option(textArbitrary),
    sets: fc.array(fc.record({ exercise, ...SET_VALUE_ARBITRARIES })),
  });
  return fc.record({
    customExercises: fc.constant(customExercises),
    preferences: fc.array(
      fc.record({
        exercise,
        isFavorite: fc.boolean(),
        isExcluded: fc.boolean(),
      }),
    ),
    tracked: fc.array(
      fc.record({ exercise, metric: fc.constantFrom(...METRICS) }),
    ),
    workouts: fc.array(workout.map(buildWorkout), { maxLength: 3 }),
    sessions: fc.array(session),
    criteria: fc.constantFrom(null, DEFAULT_CRITERIA),
    settings: fc.record({
      weightUnit: fc.constantFrom('kg', 'lb'),
      distanceUnit: fc.constantFrom('km', 'mi'),
      voice: fc.boolean(),
    }),
  });
}

async function storeData(device, data) {
  const { database } = device;
  for (const { exercise, photo } of data.customExercises) {
    const photoFileName = photo && `${exercise.id}.jpg`;
    await saveExercise(database, { ...exercise, photoFileName });
    if (photo) {
      await device.photoStore.writePhoto(photoFileName, photo);
    }
  }
  for (const { exercise, ...flags } of data.preferences) {
    await updateExercisePreference(database, exercise.id, flags);
  }
  for (const { exercise, metric } of data.tracked) {
    await setExerciseTracked(
      database,
      { exerciseId: exercise.id, metric },
      true,
    );
  }
  for (const { schedules, ...workout } of data.workouts) {
    await saveWorkout(database, workout);
    for (const schedule of schedules) {
      await saveSchedule(database, {
        ...schedule,
        id: randomUUID(),
        workoutId: workout.id,
      });
    }
  }
  for (const { start, sets, workoutIndex, ...fields } of data.sessions) {
    const workoutId = data.workouts[workoutIndex]?.id ?? null;
    await logSession(database, start, sets, { ...fields, workoutId });
  }
  await storeJson(device, 'settings', data.settings);
  await storeJson(device, 'generatorCriteria', data.criteria);
}

test('export, delete all and restore give back the same data and photos', async () => {
  const dataArbitrary = fc
    .array(customExerciseArbitrary, { maxLength: 4 })
    .chain(createDataArbitrary);

  await fc.assert(
    fc.asyncProperty(dataArbitrary, async data => {
      const device = await createDevice();
      await storeData(device, data);
      const stateBefore = await readDeviceState(device);

      const zipBytes = await exportZip(device);
      await deleteData(device);
      await restoreZip(device, zipBytes);

      expect(await readDeviceState(device)).toEqual(stateBefore);
    }),
    { seed: 2027, numRuns: 30 },
  );
});

test('a history that spans several chunks restores on another phone', async () => {
  const [source, target] = [await createDevice(), await createDevice()];
  await insertSampleData(source.database, {
    now: source.clock.now(),
    workoutCount: 6,
    setLogCount: 3000,
  });

  await restoreZip(target, await exportZip(source));

  expect(await readDeviceState(target)).toEqual(await readDeviceState(source));
});
