import {
  selectMainBest,
  summarizeResult,
} from '../../../src/exercises/utils/resultSummary';
import { buildSet } from '../../support/builders';

const UNITS = { weightUnit: 'kg', distanceUnit: 'km' } as const;

test('prefers the best weight to the best reps', () => {
  expect(selectMainBest([{ metric: 'reps' }, { metric: 'weight' }])).toEqual({
    metric: 'weight',
  });
});

test('makes sets and reps the figure, and the weight a further value', () => {
  const sets = [
    buildSet({ reps: 8, weight: 60 }),
    buildSet({ reps: 6, weight: 60 }),
  ];

  expect(summarizeResult(sets, UNITS)).toEqual({
    metric: 'reps',
    quantity: { value: '2 × 6–8', unit: 'reps' },
    otherValues: ['60 kg'],
  });
});

test('counts sets that have no values', () => {
  expect(summarizeResult([buildSet()], UNITS).quantity).toEqual({
    value: '1',
    unit: 'set',
  });
});
