import { applyLastWeight } from '../../src/generator/utils/applyLastWeight';
import { buildSet } from '../support/builders';

function getWeight(target, loggedSets) {
  return applyLastWeight([buildSet(target)], loggedSets.map(buildSet))[0]
    .weight;
}

test('takes the weight of the newest set with similar reps', () => {
  const loggedSets = [
    { reps: 3, weight: 100 },
    { reps: 8, weight: 80 },
    { reps: 10, weight: 70 },
  ];
  expect(getWeight({ reps: 10 }, loggedSets)).toBe(80);
});

test('takes the weight of a set with a similar time', () => {
  expect(getWeight({ timeSec: 40 }, [{ timeSec: 45, weight: 16 }])).toBe(16);
});

test.each([{ reps: 7 }, { reps: 13 }, { timeSec: 30 }])(
  'leaves the weight of 10 reps empty after a set of %j',
  values => {
    expect(getWeight({ reps: 10 }, [{ ...values, weight: 60 }])).toBeNull();
  },
);

test('keeps a weight that is already set', () => {
  expect(getWeight({ reps: 10, weight: 50 }, [{ reps: 10, weight: 60 }])).toBe(
    50,
  );
});
