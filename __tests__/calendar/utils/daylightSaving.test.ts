/** @jest-environment ./__tests__/support/timeZoneEnvironment.js */
import { listNextOccurrences } from '../../../src/calendar/utils/occurrences';
import { toInstant } from '../../support/builders';
import { buildSchedule } from '../../support/scheduleBuilders';

const LOS_ANGELES = 'America/Los_Angeles';
const AUCKLAND = 'Pacific/Auckland';

/** The first two occurrences of a daily schedule, in UTC. */
function listDailyInstants(startDate, timeOfDay) {
  const schedule = buildSchedule({ repeat: 'daily', startDate, timeOfDay });
  return listNextOccurrences(schedule, toInstant('2027-01-01T00:00'), 2).map(
    ({ startsAt }) => new Date(startsAt).toISOString().slice(0, 16),
  );
}

test.each([
  [LOS_ANGELES, '2027-03-13', ['2027-03-14T02:00', '2027-03-15T01:00']],
  [LOS_ANGELES, '2027-11-06', ['2027-11-07T01:00', '2027-11-08T02:00']],
  [AUCKLAND, '2027-09-25', ['2027-09-25T06:00', '2027-09-26T05:00']],
  [AUCKLAND, '2027-04-03', ['2027-04-03T05:00', '2027-04-04T06:00']],
])(
  'in %s, 18:00 stays 18:00 across the offset change after %s',
  (timeZone, day, expected) => {
    setTimeZone(timeZone);

    expect(listDailyInstants(day, '18:00')).toEqual(expected);
  },
);

test.each([
  [LOS_ANGELES, '2027-03-14', ['2027-03-14T10:30', '2027-03-15T09:30']],
  [AUCKLAND, '2027-09-26', ['2027-09-25T14:30', '2027-09-26T13:30']],
])(
  'in %s, the skipped 02:30 of %s occurs at 03:30',
  (timeZone, day, expected) => {
    setTimeZone(timeZone);

    expect(listDailyInstants(day, '02:30')).toEqual(expected);
  },
);

test.each([
  [
    LOS_ANGELES,
    '01:30',
    '2027-11-07',
    ['2027-11-07T08:30', '2027-11-08T09:30'],
  ],
  [AUCKLAND, '02:30', '2027-04-04', ['2027-04-03T13:30', '2027-04-04T14:30']],
])(
  'in %s, the repeated %s of %s occurs once',
  (timeZone, time, day, expected) => {
    setTimeZone(timeZone);

    expect(listDailyInstants(day, time)).toEqual(expected);
  },
);
