import fc from 'fast-check';
import { METRICS } from '../../../src/exercises/models/metrics';
import { createValueAxis } from '../../../src/logs/utils/valueAxis';
import { DEFAULT_SETTINGS } from '../../../src/settings/models/settings';
import { toStoredValue } from '../../../src/settings/utils/units';

test.each([
  ['weight', [55, 57.5, 65], ['55', '60', '65']],
  ['weight', [60], ['56', '58', '60', '62', '64']],
  ['weight', [97.5, 100], ['90', '95', '100', '105']],
  ['weight', [0], ['0', '1']],
  ['reps', [8, 9], ['8', '9']],
  ['time', [45, 120], ['0:30', '1:00', '1:30', '2:00']],
  ['distance', [0.4, 0.5], ['400', '450', '500']],
  ['distance', [0.5, 1.5], ['0.5', '1', '1.5']],
])('labels %s values %j with %j', (metric, values, expected) => {
  expect(
    createValueAxis(metric, values, DEFAULT_SETTINGS.metric).labels,
  ).toEqual(expected);
});

test('has round labels in pounds', () => {
  const values = [115, 130].map(pounds => toStoredValue(pounds, 'lb'));
  expect(createValueAxis('weight', values, DEFAULT_SETTINGS.us).labels).toEqual(
    ['115', '120', '125', '130'],
  );
});

test('places every value within the axis', () => {
  const values = fc.array(
    fc.nat(8000).map(eighths => eighths / 8),
    { minLength: 1 },
  );
  const units = fc.constantFrom(...Object.values(DEFAULT_SETTINGS));
  fc.assert(
    fc.property(
      fc.constantFrom(...METRICS),
      values,
      units,
      (metric, storedValues, settings) => {
        const axis = createValueAxis(metric, storedValues, settings);
        const positions = storedValues.map(axis.getPosition);
        expect(Math.min(...positions)).toBeGreaterThanOrEqual(0);
        expect(Math.max(...positions)).toBeLessThanOrEqual(1);
      },
    ),
    { seed: 7, numRuns: 500 },
  );
});
