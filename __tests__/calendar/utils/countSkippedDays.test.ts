import { listMonthDays } from '../../../src/calendar/utils/calendarDays';
import { countSkippedDays } from '../../../src/calendar/utils/countSkippedDays';

function countJanuarySkips(loggedDays, today) {
  return countSkippedDays({
    monthDays: listMonthDays('2027-01-01'),
    trainedDays: loggedDays.filter(day => day.startsWith('2027-01')),
    firstLoggedDay: loggedDays[0] ?? null,
    today,
  });
}

test('there is no count before the first log', () => {
  expect(countJanuarySkips([], '2027-01-07')).toBeNull();
});

test('neither today nor the days before the first log are skipped', () => {
  expect(countJanuarySkips(['2027-01-04', '2027-01-06'], '2027-01-07')).toBe(1);
});

test('yesterday is skipped if it has no log', () => {
  expect(countJanuarySkips(['2027-01-06'], '2027-01-08')).toBe(1);
});

test('the count starts on the 1st if an earlier month has a log', () => {
  expect(countJanuarySkips(['2026-12-20'], '2027-01-04')).toBe(3);
});

test('a past month is counted to its last day', () => {
  expect(countJanuarySkips(['2027-01-29'], '2027-03-10')).toBe(2);
});

test('a future month has no skipped days', () => {
  expect(countJanuarySkips(['2026-12-01'], '2026-12-20')).toBe(0);
});

test('a month before the first log has no skipped days', () => {
  expect(countJanuarySkips(['2027-02-03'], '2027-02-10')).toBe(0);
});
