import { randomUUID } from 'node:crypto';
import { createFakeClock } from '../../../dev/fakes/fakeClock';
import { sessions, setLogs } from '../../../src/database/schema/logs';
import { playerEvents } from '../../../src/database/schema/timer';
import { createSessionStore } from '../../../src/timer/hooks/sessionStore';
import { getStepClockSec } from '../../../src/timer/utils/playerTime';
import {
  deleteWorkout,
  saveWorkout,
} from '../../../src/workouts/repositories/workoutRepository';
import { buildWorkout } from '../../support/builders';
import {
  buildCorrection,
  listRemainingSteps,
  PLANK,
  TWO_PLANKS,
  TWO_SQUATS,
} from '../../support/playerFixtures';
import { openTestDatabase } from '../../support/testDatabase';

const STARTED_AT = new Date(2027, 0, 8, 23, 59, 50).getTime();

let database;
let clock;
let store;
let actions;

async function restartStore() {
  store = createSessionStore({
    database,
    clock,
    random: { createId: randomUUID },
    onSessionLogged: async () => {},
  });
  actions = store.getState().actions;
  await actions.restoreSession();
}

async function startWorkout(blocks) {
  const workout = buildWorkout({ blocks });
  await saveWorkout(database, workout);
  await actions.startSession(workout.id);
  return workout;
}

/** Ticks once after `durationSec`, and waits for any write that this starts. */
async function advanceTime(durationSec) {
  clock.advanceSeconds(durationSec);
  actions.handleTick();
  await new Promise(setImmediate);
}

function failNextWrite() {
  jest
    .spyOn(database, 'runTransaction')
    .mockRejectedValueOnce(new Error('database or disk is full'));
}

function getClockSec() {
  const { session, now } = store.getState();
  return getStepClockSec(session.player, now);
}

beforeEach(async () => {
  database = await openTestDatabase();
  clock = createFakeClock(new Date(STARTED_AT));
  await restartStore();
});

test('a tick writes only if it changes the step', async () => {
  await startWorkout([PLANK]);
  const runTransaction = jest.spyOn(database, 'runTransaction');

  for (let tickCount = 0; tickCount < 100; tickCount++) {
    await advanceTime(0.25);
  }

  expect(runTransaction).toHaveBeenCalledTimes(1);
});

test('a workout that ended during a suspension is logged once, with its true end', async () => {
  await startWorkout([PLANK]);

  await Promise.all([advanceTime(3600), advanceTime(1), actions.saveChanges()]);

  expect(await database.select().from(sessions)).toMatchObject([
    {
      state: 'completed',
      endedAt: STARTED_AT + 35_000,
      localDate: '2027-01-08',
    },
  ]);
  expect(await database.$count(setLogs)).toBe(1);
});

test('a second session cannot start', async () => {
  const workout = await startWorkout([PLANK]);

  await expect(actions.startSession(workout.id)).rejects.toThrow(
    'Another workout is in progress',
  );
});

test('the countdown continues when the clock is set backwards', async () => {
  await startWorkout([PLANK]);
  await advanceTime(15);

  await advanceTime(-3600);
  await advanceTime(2);

  expect(getClockSec()).toBe(18);
});

test('editing the workout does not change its session', async () => {
  const workout = await startWorkout([PLANK]);

  await saveWorkout(database, { ...workout, blocks: [TWO_SQUATS] });
  await restartStore();

  expect(listRemainingSteps(store.getState().session.player)).toEqual([
    'leadIn 5',
    'Plank 1/1',
  ]);
});

test('a session is logged although its workout was deleted', async () => {
  const workout = await startWorkout([PLANK]);

  await deleteWorkout(database, workout.id);
  await advanceTime(35);

  expect(await database.select().from(sessions)).toMatchObject([
    { state: 'completed', workoutId: null, workoutName: 'Leg day' },
  ]);
});

test('a logged session leaves nothing to restore', async () => {
  await startWorkout([PLANK]);
  await actions.dispatchAction({ type: 'skip' });
  await advanceTime(30);

  await restartStore();

  expect(store.getState().session).toBeNull();
  expect(await database.$count(playerEvents)).toBe(0);
});

describe('after a restart', () => {
  test('the session is paused at the last saved step, with no catch-up', async () => {
    await startWorkout([TWO_PLANKS]);
    await advanceTime(45);
    await advanceTime(12);

    await restartStore();
    await advanceTime(3600);

    expect(listRemainingSteps(store.getState().session.player)[0]).toBe(
      'Plank 2/2',
    );
    expect(getClockSec()).toBe(30);
  });

  test('corrections, added sets and postponed blocks are kept', async () => {
    await startWorkout([TWO_SQUATS, PLANK]);
    await advanceTime(5);
    actions.dispatchAction(buildCorrection(1, { weight: 65 }));
    actions.dispatchAction({ type: 'done' });
    actions.dispatchAction({ type: 'addSet', blockIndex: 0 });
    await actions.dispatchAction({ type: 'postponeBlock', blockIndex: 0 });
    const { steps, results } = store.getState().session.player;

    await restartStore();

    expect(store.getState().session.player).toMatchObject({ steps, results });
  });

  test('the time between launches does not count toward the duration', async () => {
    await startWorkout([TWO_PLANKS]);
    for (const durationSec of [35, 10]) {
      await advanceTime(durationSec);
      clock.advanceSeconds(3600);
      await restartStore();
      await actions.dispatchAction({ type: 'resume' });
    }

    await advanceTime(40);

    expect(await database.select().from(sessions)).toMatchObject([
      { state: 'completed', activeDurationSec: 85 },
    ]);
  });
});

describe('after a failed write', () => {
  test('the next write also saves the set that was missed', async () => {
    await startWorkout([TWO_SQUATS]);
    await advanceTime(5);
    failNextWrite();
    await actions.dispatchAction({ type: 'done' });

    await advanceTime(60);
    await restartStore();

    expect(store.getState().session.player.results).toHaveLength(1);
  });

  test('a session that could not start is not in progress', async () => {
    failNextWrite();

    await expect(startWorkout([PLANK])).rejects.toThrow('Couldn’t save');

    expect(store.getState().session).toBeNull();
  });
});
