import { describeDeletion } from '../../../src/exercises/utils/describeDeletion';

test('says how to restore an unused exercise', () => {
  expect(describeDeletion([])).toBe(
    'Your logs keep it, and you can restore it from My exercises.',
  );
});

test.each([
  [['A'], '“A”, which'],
  [['A', 'B', 'C'], '“A”, “B” and “C”, which'],
  [
    ['A', 'B', 'C', 'D', 'E', 'F'],
    '“A”, “B”, “C”, “D”, “E” and other workouts, which',
  ],
])('names the workouts %j', (workoutNames, expected) => {
  expect(describeDeletion(workoutNames)).toContain(`It’s used in ${expected}`);
});
