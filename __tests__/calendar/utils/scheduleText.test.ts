import {
  formatOccurrence,
  formatRepeatRule,
} from '../../../src/calendar/utils/scheduleText';
import { toInstant } from '../../support/builders';
import {
  buildSchedule,
  FRIDAY,
  MONDAY,
  SUNDAY,
} from '../../support/scheduleBuilders';

test.each([
  ['2027-01-08', 'Today, 12:30'],
  ['2027-01-09', 'Tomorrow, 12:30'],
  ['2027-01-14', 'Thu, 12:30'],
  ['2027-01-15', '15 Jan, 12:30'],
  ['2028-01-03', '3 Jan 2028, 12:30'],
])('on 2027-01-08, an occurrence on %s reads "%s"', (localDate, expected) => {
  const occurrence = { localDate, startsAt: toInstant(`${localDate}T12:30`) };

  expect(formatOccurrence(occurrence, '2027-01-08')).toBe(expected);
});

test.each([
  ['none', [], 'Once'],
  ['daily', [], 'Every day'],
  ['weekly', [FRIDAY], 'Every Friday'],
  ['weekly', [SUNDAY, MONDAY], 'Mon, Sun'],
  ['weekly', [0, 1, 2, 3, 4, 5, 6], 'Every day'],
])('repeat %s with weekdays %j reads "%s"', (repeat, weekdays, expected) => {
  expect(formatRepeatRule(buildSchedule({ repeat, weekdays }), MONDAY)).toBe(
    expected,
  );
});

test('Sunday is listed first where the week starts on it', () => {
  const schedule = buildSchedule({
    repeat: 'weekly',
    weekdays: [MONDAY, SUNDAY],
  });

  expect(formatRepeatRule(schedule, SUNDAY)).toBe('Sun, Mon');
});
