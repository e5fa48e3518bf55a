import fc from 'fast-check';
import { personalRecords, sessions } from '../../../src/database/schema/logs';
import {
  listBests,
  recomputeRecords,
} from '../../../src/logs/repositories/recordRepository';
import { deleteSession } from '../../../src/logs/repositories/sessionRepository';
import { getBuiltIn } from '../../support/builders';
import { BENCH_PRESS, logSession } from '../../support/logBuilders';
import { openTestDatabase } from '../../support/testDatabase';

const EXERCISES = [
  BENCH_PRESS,
  ...['assisted-pull-up', 'plank'].map(getBuiltIn),
];

// Small ranges make ties in value and in start time frequent.
const setArbitrary = fc.record({
  exercise: fc.constantFrom(...EXERCISES),
  reps: fc.constantFrom(null, 0, 5, 6, 7, 8),
  weight: fc.constantFrom(null, 0, 55, 60, 60.003, 60.006, 65),
  timeSec: fc.constantFrom(null, 0, 30, 45, 60),
  distance: fc.constantFrom(null, null, 0.5, 1),
});

// A save logs a new id or edits an existing one, and any day can be a back-date.
const actionsArbitrary = fc.array(
  fc.record({
    kind: fc.constantFrom('save', 'save', 'save', 'delete'),
    id: fc.constantFrom(...'abcdefgh'),
    day: fc.integer({ min: 1, max: 6 }),
    sets: fc.array(setArbitrary, { maxLength: 4 }),
  }),
  { minLength: 1, maxLength: 20, size: 'max' },
);

let database;

beforeAll(async () => {
  database = await openTestDatabase();
});

/** Applies `actions` to an empty history, and returns the sets that remain. */
async function applyActions(actions) {
  await database.delete(sessions);
  const setsBySessionId = new Map();
  for (const { kind, id, day, sets } of actions) {
    if (kind === 'save') {
      await logSession(database, `2027-01-0${day}T18:00`, sets, { id });
      setsBySessionId.set(id, sets);
    } else {
      await deleteSession(database, id);
      setsBySessionId.delete(id);
    }
  }
  return [...setsBySessionId.values()].flat();
}

function listStoredRecords() {
  const { sessionId, exerciseId, metric } = personalRecords;
  return database
    .select()
    .from(personalRecords)
    .orderBy(sessionId, exerciseId, metric);
}

test('stored records equal a recomputation after any logging, editing, back-dating and deleting', async () => {
  await fc.assert(
    fc.asyncProperty(actionsArbitrary, async actions => {
      await applyActions(actions);
      const storedRecords = await listStoredRecords();
      await recomputeRecords(
        database,
        EXERCISES.map(exercise => exercise.id),
      );
      expect(storedRecords).toEqual(await listStoredRecords());
    }),
    { seed: 7, numRuns: 80 },
  );
});

test('the stored best in reps is the maximum over the remaining sets', async () => {
  await fc.assert(
    fc.asyncProperty(actionsArbitrary, async actions => {
      const sets = await applyActions(actions);
      const reps = sets
        .filter(set => set.exercise === BENCH_PRESS)
        .map(set => set.reps);
      const bests = await listBests(database, [BENCH_PRESS.id]);
      expect(bests.find(best => best.metric === 'reps')?.value ?? 0).toBe(
        Math.max(0, ...reps),
      );
    }),
    { seed: 8, numRuns: 25 },
  );
});
