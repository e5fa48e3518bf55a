import { format } from 'date-fns/format';
import fc from 'fast-check';
import { createFakeClock } from '../../../dev/fakes/fakeClock';
import { createFakeNotifications } from '../../../dev/fakes/fakeNotifications';
import { createReminderReconciler } from '../../../src/calendar/operations/reconcileReminders';
import {
  deleteSchedule,
  saveSchedule,
} from '../../../src/calendar/repositories/scheduleRepository';
import { listMonthDays } from '../../../src/calendar/utils/calendarDays';
import { listSchedulesOnDay } from '../../../src/calendar/utils/occurrences';
import { deleteWorkout } from '../../../src/workouts/repositories/workoutRepository';
import {
  FRIDAY,
  MONDAY,
  saveScheduledWorkout,
} from '../../support/scheduleBuilders';
import { openTestDatabase } from '../../support/testDatabase';

let database;
let clock;
let notifications;
let reconcileReminders;

function resetServices(localTime) {
  clock = createFakeClock(new Date(localTime));
  notifications = createFakeNotifications(clock);
  reconcileReminders = createReminderReconciler(database, {
    clock,
    notifications,
  });
}

/** Advances the clock with the app closed, and lists when notifications fired. */
function listFiringsUntil(localTime) {
  clock.setTime(new Date(localTime));
  notifications.fireDueNotifications();
  const { fired } = notifications.store.getState();
  return fired.map(({ fireAt }) => format(fireAt, 'yyyy-MM-dd HH:mm'));
}

beforeEach(async () => {
  database = await openTestDatabase();
  resetServices('2027-01-08T18:00');
});

test('reconciling twice leaves one reminder', async () => {
  await saveScheduledWorkout(database, [{ timeOfDay: '19:00' }]);

  await reconcileReminders();
  await reconcileReminders();

  expect(listFiringsUntil('2027-02-01T00:00')).toEqual(['2027-01-08 19:00']);
});

test('daily reminders continue for a year with the app closed', async () => {
  await saveScheduledWorkout(database, [{ repeat: 'daily' }]);

  await reconcileReminders();

  expect(listFiringsUntil('2028-01-08T18:00')).toHaveLength(365);
});

test('dated reminders become a repeating one after the start date', async () => {
  await saveScheduledWorkout(database, [
    { repeat: 'daily', startDate: '2027-02-01' },
  ]);
  await reconcileReminders();

  clock.setTime(new Date('2027-02-02T12:00'));
  await reconcileReminders();

  expect(notifications.store.getState().scheduled).toMatchObject([
    { trigger: { type: 'daily' } },
  ]);
});

test('an edit replaces the previous days and time', async () => {
  const { schedules } = await saveScheduledWorkout(database, [
    { repeat: 'weekly', weekdays: [MONDAY, FRIDAY] },
  ]);
  await reconcileReminders();

  await saveSchedule(database, {
    ...schedules[0],
    weekdays: [MONDAY],
    timeOfDay: '07:30',
  });
  await reconcileReminders();

  expect(listFiringsUntil('2027-01-16T00:00')).toEqual(['2027-01-11 07:30']);
});

test('deleting a schedule cancels only its reminders', async () => {
  const { schedules } = await saveScheduledWorkout(database, [
    { repeat: 'daily' },
    { timeOfDay: '20:00' },
  ]);
  await reconcileReminders();

  await deleteSchedule(database, schedules[0].id);
  await reconcileReminders();

  expect(listFiringsUntil('2027-02-01T00:00')).toEqual(['2027-01-08 20:00']);
});

test('the timer’s notifications stay pending', async () => {
  await notifications.scheduleNotification({
    id: 'timer:1',
    trigger: { type: 'date', fireAt: clock.now() + 30_000 },
  });

  await reconcileReminders();

  expect(await notifications.listScheduledIds()).toEqual(['timer:1']);
});

test('nothing is scheduled without the permission', async () => {
  await saveScheduledWorkout(database, [{ repeat: 'daily' }]);
  notifications.store.setState({ permission: 'denied' });

  await reconcileReminders();

  expect(await notifications.listScheduledIds()).toEqual([]);
});

test('a slow run cannot restore a reminder that a later run cancels', async () => {
  const { schedules } = await saveScheduledWorkout(database, [
    { repeat: 'daily' },
  ]);
  let resolvePermission;
  jest
    .spyOn(notifications, 'getPermission')
    .mockReturnValueOnce(new Promise(resolve => (resolvePermission = resolve)));
  const slowRun = reconcileReminders();
  await new Promise(setImmediate);

  await deleteSchedule(database, schedules[0].id);
  const laterRun = reconcileReminders();
  await new Promise(setImmediate);
  resolvePermission('granted');
  await Promise.all([slowRun, laterRun]);

  expect(await notifications.listScheduledIds()).toEqual([]);
});

test('a refused reminder is reported, and the others are scheduled', async () => {
  await saveScheduledWorkout(database, [
    { timeOfDay: '19:00' },
    { timeOfDay: '20:00' },
  ]);
  jest
    .spyOn(notifications, 'scheduleNotification')
    .mockRejectedValueOnce(new Error('Failed to schedule notification'));

  await expect(reconcileReminders()).rejects.toThrow('Couldn’t set a reminder');

  expect(listFiringsUntil('2027-02-01T00:00')).toEqual(['2027-01-08 20:00']);
});

test('reminders fire on exactly the days that the calendar marks', async () => {
  const monthDays = listMonthDays('2027-01-01');
  const recurrenceArbitrary = fc.record({
    startDate: fc.constantFrom('2026-12-01', ...monthDays),
    repeat: fc.constantFrom('none', 'daily', 'weekly'),
    weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
    timeOfDay: fc.constantFrom('00:01', '12:30', '23:59'),
  });

  await fc.assert(
    fc.asyncProperty(recurrenceArbitrary, async recurrence => {
      resetServices('2027-01-01T00:00');
      const { workout } = await saveScheduledWorkout(database, [recurrence]);
      await reconcileReminders();
      await deleteWorkout(database, workout.id);

      const expected = monthDays
        .filter(day => listSchedulesOnDay([recurrence], day).length > 0)
        .map(day => `${day} ${recurrence.timeOfDay}`);
      expect(listFiringsUntil('2027-02-01T00:00')).toEqual(expected);
    }),
    { seed: 1, numRuns: 200 },
  );
});
