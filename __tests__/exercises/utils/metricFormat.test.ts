import { formatSets } from '../../../src/exercises/utils/metricFormat';
import { DEFAULT_SETTINGS } from '../../../src/settings/models/settings';
import { buildSet } from '../../support/builders';

test.each([
  ['1 rep', [{ reps: 1 }]],
  [
    '2 × 8 reps, 60 kg',
    [
      { reps: 8, weight: 60 },
      { reps: 8, weight: 60 },
    ],
  ],
  ['2 × 1–5 reps', [{ reps: 5 }, { reps: 1 }]],
  ['400 m', [{ distance: 0.4 }]],
  ['2 × 800 m–1.5 km', [{ distance: 0.8 }, { distance: 1.5 }]],
  ['90 s', [{ timeSec: 90 }]],
  ['2:30 min', [{ timeSec: 150 }]],
  ['2 sets', [{}, {}]],
])('formats "%s"', (expected, sets) => {
  expect(formatSets(sets.map(buildSet), DEFAULT_SETTINGS.metric)).toBe(
    expected,
  );
});

test('converts to imperial units', () => {
  const set = buildSet({ distance: 0.09144, weight: 61.23496995 });

  expect(formatSets([set], DEFAULT_SETTINGS.us)).toBe('100 yd, 135 lb');
});

test('rounds a converted distance to whole yards', () => {
  expect(formatSets([buildSet({ distance: 0.4 })], DEFAULT_SETTINGS.us)).toBe(
    '437 yd',
  );
});
