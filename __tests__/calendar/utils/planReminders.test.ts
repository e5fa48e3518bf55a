import { planReminders } from '../../../src/calendar/utils/planReminders';
import { toInstant } from '../../support/builders';
import { buildSchedule, FRIDAY, MONDAY } from '../../support/scheduleBuilders';

const NOW = toInstant('2027-01-08T18:00');
const DAILY_FROM_FEBRUARY = { repeat: 'daily', startDate: '2027-02-01' };

function planSchedules(...scheduleOverrides) {
  return planReminders(scheduleOverrides.map(buildSchedule), NOW);
}

function planTriggers(...scheduleOverrides) {
  return planSchedules(...scheduleOverrides).map(({ trigger }) => trigger);
}

function buildDateTrigger(localTime) {
  return { type: 'date', fireAt: toInstant(localTime) };
}

test('a schedule without a repeat gets one dated trigger', () => {
  expect(planTriggers({ timeOfDay: '19:00' })).toEqual([
    buildDateTrigger('2027-01-08T19:00'),
  ]);
});

test('a schedule that has passed gets no trigger', () => {
  expect(planTriggers({ timeOfDay: '18:00' })).toEqual([]);
});

test('a schedule with its reminder off gets no trigger', () => {
  expect(planTriggers({ repeat: 'daily', remind: false })).toEqual([]);
});

test('a daily schedule gets one repeating trigger', () => {
  expect(planTriggers({ repeat: 'daily', timeOfDay: '07:05' })).toEqual([
    { type: 'daily', hour: 7, minute: 5 },
  ]);
});

test('a weekly schedule gets one repeating trigger per weekday', () => {
  expect(
    planTriggers({ repeat: 'weekly', weekdays: [MONDAY, FRIDAY] }),
  ).toEqual([
    { type: 'weekly', weekday: FRIDAY, hour: 19, minute: 0 },
    { type: 'weekly', weekday: MONDAY, hour: 19, minute: 0 },
  ]);
});

describe('a daily schedule that starts tomorrow', () => {
  const FROM_TOMORROW = { repeat: 'daily', startDate: '2027-01-09' };

  test('gets a repeating trigger once its time has passed today', () => {
    expect(planTriggers({ ...FROM_TOMORROW, timeOfDay: '07:00' })).toEqual([
      { type: 'daily', hour: 7, minute: 0 },
    ]);
  });

  test('gets dated triggers while a repeating one would fire today', () => {
    const [firstTrigger] = planTriggers({
      ...FROM_TOMORROW,
      timeOfDay: '19:00',
    });

    expect(firstTrigger).toEqual(buildDateTrigger('2027-01-09T19:00'));
  });
});

test('only the nearest 50 reminders of all schedules are kept', () => {
  const triggers = planTriggers(
    { ...DAILY_FROM_FEBRUARY, timeOfDay: '19:00' },
    { ...DAILY_FROM_FEBRUARY, timeOfDay: '07:00' },
  );

  expect(triggers).toHaveLength(50);
  expect(triggers.at(0)).toEqual(buildDateTrigger('2027-02-01T07:00'));
  expect(triggers.at(-1)).toEqual(buildDateTrigger('2027-02-25T19:00'));
});

test('the 50th reminder asks the user to open the app', () => {
  const bodies = planSchedules(DAILY_FROM_FEBRUARY).map(({ body }) => body);

  expect(bodies.slice(48)).toEqual([
    'Time to train. Tap to open your workout.',
    'Time to train. Open Repertoire to keep your reminders coming.',
  ]);
});
