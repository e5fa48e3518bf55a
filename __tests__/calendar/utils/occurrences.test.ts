import { listMonthDays } from '../../../src/calendar/utils/calendarDays';
import {
  findEarliestOccurrence,
  findNextOccurrence,
  listSchedulesOnDay,
} from '../../../src/calendar/utils/occurrences';
import { toInstant } from '../../support/builders';
import { buildSchedule, FRIDAY, MONDAY } from '../../support/scheduleBuilders';

function listJanuaryDays(overrides) {
  const schedules = [buildSchedule(overrides)];
  return listMonthDays('2027-01-01').filter(
    day => listSchedulesOnDay(schedules, day).length > 0,
  );
}

function findNextDate(overrides, localTime) {
  return findNextOccurrence(buildSchedule(overrides), toInstant(localTime))
    ?.localDate;
}

describe('scheduled days', () => {
  test('a schedule without a repeat falls on its start date only', () => {
    expect(listJanuaryDays({ startDate: '2027-01-08' })).toEqual([
      '2027-01-08',
    ]);
  });

  test('a daily schedule falls on every day from its start date', () => {
    expect(
      listJanuaryDays({ repeat: 'daily', startDate: '2027-01-30' }),
    ).toEqual(['2027-01-30', '2027-01-31']);
  });

  test('a weekly schedule falls on its weekdays from its start date', () => {
    expect(
      listJanuaryDays({
        repeat: 'weekly',
        weekdays: [MONDAY, FRIDAY],
        startDate: '2027-01-20',
      }),
    ).toEqual(['2027-01-22', '2027-01-25', '2027-01-29']);
  });
});

describe('the next occurrence', () => {
  const FRIDAYS = { repeat: 'weekly', weekdays: [FRIDAY], timeOfDay: '19:00' };

  test('is today until its time', () => {
    expect(findNextDate(FRIDAYS, '2027-01-08T18:59')).toBe('2027-01-08');
  });

  test('is a week later from its time on', () => {
    expect(findNextDate(FRIDAYS, '2027-01-08T19:00')).toBe('2027-01-15');
  });

  test('is on or after a distant start date', () => {
    expect(
      findNextDate({ ...FRIDAYS, startDate: '2027-06-01' }, '2027-01-08T18:00'),
    ).toBe('2027-06-04');
  });

  test('does not exist once a schedule without a repeat has passed', () => {
    expect(
      findNextDate({ timeOfDay: '19:00' }, '2027-01-08T19:01'),
    ).toBeUndefined();
  });

  test('of several schedules is the earliest', () => {
    const schedules = [
      buildSchedule({ repeat: 'daily', timeOfDay: '07:00' }),
      buildSchedule(FRIDAYS),
    ];

    expect(
      findEarliestOccurrence(schedules, toInstant('2027-01-08T18:00')),
    ).toEqual({
      localDate: '2027-01-08',
      startsAt: toInstant('2027-01-08T19:00'),
    });
  });
});
