import {
  changeRepeatRule,
  createScheduleDraft,
  validateSchedule,
} from '../../../src/calendar/utils/scheduleDraft';
import { toInstant } from '../../support/builders';
import { buildSchedule, FRIDAY, MONDAY } from '../../support/scheduleBuilders';

test.each([
  ['2027-01-20', '20:10', '2027-01-20 18:00'],
  ['2027-01-08', '09:00', '2027-01-08 18:00'],
  ['2027-01-02', '09:00', '2027-01-08 18:00'],
  ['2027-01-08', '18:00', '2027-01-08 19:00'],
  ['2027-01-08', '23:10', '2027-01-09 18:00'],
])(
  'a draft for %s, created at %s on 2027-01-08, starts at %s',
  (startDate, time, expected) => {
    const now = toInstant(`2027-01-08T${time}`);

    const draft = createScheduleDraft('id', now, { startDate });

    expect(`${draft.startDate} ${draft.timeOfDay}`).toBe(expected);
  },
);

test('a draft that becomes weekly gets the weekday of its start date', () => {
  const draft = buildSchedule({ startDate: '2027-01-08' });

  expect(changeRepeatRule(draft, 'weekly').weekdays).toEqual([FRIDAY]);
});

test('choosing weekly again keeps the weekdays', () => {
  const draft = buildSchedule({ repeat: 'weekly', weekdays: [MONDAY] });

  expect(changeRepeatRule(draft, 'weekly').weekdays).toEqual([MONDAY]);
});

describe('at 18:00 on 2027-01-08', () => {
  const NOW = toInstant('2027-01-08T18:00');

  test.each([
    [{ workoutId: '' }, { workoutId: 'Choose a workout' }],
    [{ repeat: 'weekly' }, { weekdays: 'Choose at least one day' }],
    [
      { startDate: '2027-01-07' },
      { startDate: 'Choose today or a later date' },
    ],
    [{ timeOfDay: '17:59' }, { timeOfDay: 'Choose a time that hasn’t passed' }],
  ])('a draft with %j is refused', (overrides, expected) => {
    expect(validateSchedule(buildSchedule(overrides), NOW)).toEqual(expected);
  });

  test('a repeating draft may start in the past', () => {
    const draft = buildSchedule({ repeat: 'daily', startDate: '2026-01-01' });

    expect(validateSchedule(draft, NOW)).toEqual({});
  });
});
