/** @jest-environment ./__tests__/support/timeZoneEnvironment.js */
import { randomUUID } from 'node:crypto';
import { createFakeClock } from '../../dev/fakes/fakeClock';
import { createFakeNotifications } from '../../dev/fakes/fakeNotifications';
import { createReminderReconciler } from '../../src/calendar/operations/reconcileReminders';
import {
  getMonthStart,
  listMonthDays,
} from '../../src/calendar/utils/calendarDays';
import { countSkippedDays } from '../../src/calendar/utils/countSkippedDays';
import {
  findFirstLoggedDay,
  listTrainedDays,
} from '../../src/logs/repositories/sessionSummaryRepository';
import { createSessionStore } from '../../src/timer/hooks/sessionStore';
import { saveWorkout } from '../../src/workouts/repositories/workoutRepository';
import { buildSingle, buildWorkout } from '../support/builders';
import { saveScheduledWorkout } from '../support/scheduleBuilders';
import { openTestDatabase } from '../support/testDatabase';

const LOS_ANGELES = 'America/Los_Angeles';
const AUCKLAND = 'Pacific/Auckland';

let database;

/** Runs a 30-minute workout on the timer, from `localTime` to its end. */
async function runSession(localTime) {
  const workout = buildWorkout({
    blocks: [buildSingle('plank', [{ timeSec: 1800 }])],
  });
  await saveWorkout(database, workout);
  const clock = createFakeClock(new Date(localTime));
  const { actions } = createSessionStore({
    database,
    clock,
    random: { createId: randomUUID },
    onSessionLogged: async () => {},
  }).getState();
  await actions.startSession(workout.id);
  clock.advanceSeconds(1900);
  actions.handleTick();
  await actions.saveChanges();
}

async function readMonth(monthStart, today) {
  const monthDays = listMonthDays(monthStart);
  const trainedDays = await listTrainedDays(
    database,
    monthStart,
    monthDays.at(-1),
  );
  const firstLoggedDay = await findFirstLoggedDay(database);
  const history = { monthDays, trainedDays, firstLoggedDay, today };
  return { trainedDays, skippedCount: countSkippedDays(history) };
}

beforeEach(async () => {
  database = await openTestDatabase();
});

describe.each([
  [LOS_ANGELES, '2027-01-08T08:55:00.000Z'],
  [AUCKLAND, '2027-01-07T11:55:00.000Z'],
])('in %s', (timeZone, expectedInstant) => {
  beforeEach(() => setTimeZone(timeZone));

  test('local times have the offset of that zone', () => {
    expect(new Date('2027-01-08T00:55').toISOString()).toBe(expectedInstant);
  });

  test('a session at 00:55 counts for that day', async () => {
    await runSession('2027-01-08T00:55');

    expect(await readMonth('2027-01-01', '2027-01-09')).toEqual({
      trainedDays: ['2027-01-08'],
      skippedCount: 0,
    });
  });

  test('a session across midnight counts only for the day it started', async () => {
    await runSession('2027-01-08T23:50');

    expect(await readMonth('2027-01-01', '2027-01-10')).toEqual({
      trainedDays: ['2027-01-08'],
      skippedCount: 1,
    });
  });

  test('29 February can be trained', async () => {
    await runSession('2028-02-29T23:00');

    expect(await readMonth('2028-02-01', '2028-03-05')).toEqual({
      trainedDays: ['2028-02-29'],
      skippedCount: 0,
    });
  });

  test('29 February can be skipped', async () => {
    await runSession('2028-02-28T12:00');

    expect(await readMonth('2028-02-01', '2028-03-05')).toEqual({
      trainedDays: ['2028-02-28'],
      skippedCount: 1,
    });
  });

  test('a session across New Year counts for December and not January', async () => {
    await runSession('2026-12-31T23:50');

    expect(await readMonth('2026-12-01', '2027-01-03')).toEqual({
      trainedDays: ['2026-12-31'],
      skippedCount: 0,
    });
    expect(await readMonth('2027-01-01', '2027-01-03')).toEqual({
      trainedDays: [],
      skippedCount: 2,
    });
  });
});

describe.each([
  {
    timeZone: LOS_ANGELES,
    hourCount: 23,
    days: ['2027-03-13', '2027-03-14', '2027-03-15'],
  },
  {
    timeZone: LOS_ANGELES,
    hourCount: 25,
    days: ['2027-11-06', '2027-11-07', '2027-11-08'],
  },
  {
    timeZone: AUCKLAND,
    hourCount: 23,
    days: ['2027-09-25', '2027-09-26', '2027-09-27'],
  },
  {
    timeZone: AUCKLAND,
    hourCount: 25,
    days: ['2027-04-03', '2027-04-04', '2027-04-05'],
  },
])('the day of $hourCount hours in $timeZone', ({ timeZone, days }) => {
  const [dayBefore, changeDay, dayAfter] = days;

  beforeEach(() => setTimeZone(timeZone));

  test('is one trained day with a session at each end', async () => {
    await runSession(`${changeDay}T00:10`);
    await runSession(`${changeDay}T23:20`);

    expect(await readMonth(getMonthStart(changeDay), dayAfter)).toEqual({
      trainedDays: [changeDay],
      skippedCount: 0,
    });
  });

  test('is one skipped day without a session', async () => {
    await runSession(`${dayBefore}T12:00`);

    expect(await readMonth(getMonthStart(changeDay), dayAfter)).toEqual({
      trainedDays: [dayBefore],
      skippedCount: 1,
    });
  });
});

describe.each([
  [AUCKLAND, LOS_ANGELES, '2027-01-21T03:00Z'],
  [LOS_ANGELES, AUCKLAND, '2027-01-20T06:00Z'],
])(
  'after a change from %s to %s',
  (oldTimeZone, newTimeZone, expectedInstant) => {
    beforeEach(() => setTimeZone(oldTimeZone));

    test('a session keeps its day', async () => {
      await runSession('2027-01-08T12:00');

      setTimeZone(newTimeZone);

      expect(await readMonth('2027-01-01', '2027-01-09')).toEqual({
        trainedDays: ['2027-01-08'],
        skippedCount: 0,
      });
    });

    test('a reminder moves to its local time in the new zone', async () => {
      const clock = createFakeClock(new Date('2027-01-08T12:00'));
      const notifications = createFakeNotifications(clock);
      const reconcileReminders = createReminderReconciler(database, {
        clock,
        notifications,
      });
      await saveScheduledWorkout(database, [
        { startDate: '2027-01-20', timeOfDay: '19:00' },
      ]);
      await reconcileReminders();

      setTimeZone(newTimeZone);
      await reconcileReminders();

      expect(notifications.store.getState().scheduled).toMatchObject([
        { fireAt: Date.parse(expectedInstant) },
      ]);
    });
  },
);
