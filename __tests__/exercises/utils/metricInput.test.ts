import fc from 'fast-check';
import {
  formatMetricInput,
  parseMetricInput,
} from '../../../src/exercises/utils/metricInput';

test.each([
  ['62.5', 62.5],
  ['62,5', 62.5],
  ['.5', 0.5],
  ['  60 ', 60],
  ['60.', 60],
  ['0,125', 0.125],
  ['６０', 60],
  ['1000', 1000],
  ['', null],
])('reads the weight "%s" as %s', (text, value) => {
  expect(parseMetricInput(text, 'weight', 'kg')).toEqual({ value });
});

test.each([
  ['-5', 'Enter 0 or more'],
  ['1e3', 'Enter a number'],
  ['12abc', 'Enter a number'],
  ['1,000', 'The comma is unclear: enter 1000 or 1'],
  ['1000.5', 'The limit is 1,000 kg'],
])('rejects the weight "%s"', (text, error) => {
  expect(parseMetricInput(text, 'weight', 'kg')).toEqual({ error });
});

test.each([
  ['90', 90],
  ['1:30', 90],
  [':45', 45],
  [' 1:02:05 ', 3725],
])('reads the time "%s" as %s s', (text, value) => {
  expect(parseMetricInput(text, 'time', 's')).toEqual({ value });
});

test.each(['1:5', '1:75', '1.5'])('rejects the time "%s"', text => {
  expect(parseMetricInput(text, 'time', 's')).toEqual({
    error: 'Enter seconds (90) or minutes and seconds (1:30)',
  });
});

test('rejects fractional reps', () => {
  expect(parseMetricInput('8.5', 'reps', 'reps')).toEqual({
    error: 'Enter a whole number',
  });
});

test('reads a blank rest as 0', () => {
  expect(parseMetricInput('', 'rest', 's')).toEqual({ value: 0 });
});

test.each([
  ['10000', 'reps', 'reps', '9,999 reps'],
  ['2205', 'weight', 'lb', '2,204.62 lb'],
  ['24:00:01', 'time', 's', '24 hours'],
  ['1001', 'distance', 'km', '1,000 km'],
  ['601', 'rest', 's', '600 s'],
])('names the limit for "%s" as %s', (text, metric, unit, limit) => {
  expect(parseMetricInput(text, metric, unit)).toEqual({
    error: `The limit is ${limit}`,
  });
});

test('stores 700 m as exactly 0.7 km', () => {
  expect(parseMetricInput('700', 'distance', 'm')).toEqual({ value: 0.7 });
});

test('a weight typed in lb reads the same after it is stored', () => {
  const property = fc.property(
    fc.integer({ min: 0, max: 220_462 }),
    hundredths => {
      const text = String(hundredths / 100);
      const { value } = parseMetricInput(text, 'weight', 'lb');

      expect(formatMetricInput(value, 'lb')).toBe(text);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
