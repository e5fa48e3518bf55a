import { findRecords } from '../../../src/logs/utils/findRecords';
import { toStoredValue } from '../../../src/settings/utils/units';
import { getBuiltIn } from '../../support/builders';
import { BENCH_PRESS, buildDatedSets } from '../../support/logBuilders';

const MONDAY = '2027-01-04T18:00';
const ASSISTED_PULL_UP = getBuiltIn('assisted-pull-up');
const TIMED_ROW = {
  id: 'row',
  targetMetrics: ['distance', 'time'],
  isAssisted: false,
};

/** The values that one session's `sets` record in `metric`, given its previous best. */
function findRecordValues(exercise, metric, previousBest, ...sets) {
  return findRecords(
    exercise,
    [{ metric, value: previousBest }],
    buildDatedSets(MONDAY, ...sets),
  )
    .filter(record => record.metric === metric)
    .map(record => record.value);
}

test('the first session sets one baseline per metric', () => {
  const sets = buildDatedSets(
    MONDAY,
    { reps: 8, weight: 50 },
    { reps: 5, weight: 60 },
  );
  expect(findRecords(BENCH_PRESS, [], sets)).toMatchObject([
    { metric: 'reps', value: 8, previousValue: null, setLogId: 'set 1' },
    { metric: 'weight', value: 60, previousValue: null, setLogId: 'set 2' },
  ]);
});

test('a session that improves twice has one record, against the best before it', () => {
  const sets = buildDatedSets(MONDAY, { weight: 62.5 }, { weight: 65 });
  expect(
    findRecords(BENCH_PRESS, [{ metric: 'weight', value: 60 }], sets),
  ).toMatchObject([{ value: 65, previousValue: 60 }]);
});

test('the first of two equal sets holds the record', () => {
  const sets = buildDatedSets(MONDAY, { weight: 65 }, { weight: 65 });
  expect(findRecords(BENCH_PRESS, [], sets)).toMatchObject([
    { setLogId: 'set 1' },
  ]);
});

test('each session is compared with the best so far, not with the last session', () => {
  const sets = [60, 50, 55, 65].flatMap((weight, index) =>
    buildDatedSets(`2027-01-0${index + 1}T18:00`, { weight }),
  );
  expect(findRecords(BENCH_PRESS, [], sets)).toMatchObject([
    { value: 60, previousValue: null },
    { value: 65, previousValue: 60 },
  ]);
});

test('a tie is not a record', () => {
  expect(findRecordValues(BENCH_PRESS, 'reps', 8, { reps: 8 })).toEqual([]);
});

test('135 lb logged again is not a record', () => {
  const weight = toStoredValue(135, 'lb');
  expect(findRecordValues(BENCH_PRESS, 'weight', weight, { weight })).toEqual(
    [],
  );
});

test('60 kg entered again as 132.28 lb is not a record', () => {
  const weight = toStoredValue(132.28, 'lb');
  expect(findRecordValues(BENCH_PRESS, 'weight', 60, { weight })).toEqual([]);
});

test('1.5 km entered again as 1640.42 yd is not a record', () => {
  const distance = toStoredValue(1640.42, 'yd');
  expect(findRecordValues(TIMED_ROW, 'distance', 1.5, { distance })).toEqual(
    [],
  );
});

test('a set of 0 reps sets no record', () => {
  expect(
    findRecordValues(BENCH_PRESS, 'weight', 60, { reps: 0, weight: 100 }),
  ).toEqual([]);
});

test.each([
  { weight: 25, expected: [] },
  { weight: 15, expected: [15] },
  { weight: 0, expected: [0] },
  { weight: null, expected: [] },
])(
  'assistance of $weight kg after 20 kg records $expected',
  ({ weight, expected }) => {
    expect(
      findRecordValues(ASSISTED_PULL_UP, 'weight', 20, { reps: 5, weight }),
    ).toEqual(expected);
  },
);

test('more reps are a record for an assisted exercise too', () => {
  expect(findRecordValues(ASSISTED_PULL_UP, 'reps', 5, { reps: 6 })).toEqual([
    6,
  ]);
});

test('a longer time is a record for a timed exercise', () => {
  expect(findRecordValues(TIMED_ROW, 'time', 100, { timeSec: 120 })).toEqual([
    120,
  ]);
});

test('a slower 500 m is not a time record', () => {
  expect(
    findRecordValues(TIMED_ROW, 'time', 100, { timeSec: 120, distance: 0.5 }),
  ).toEqual([]);
});

test('time is no record for an exercise whose target metrics lack it', () => {
  expect(findRecordValues(BENCH_PRESS, 'time', 20, { timeSec: 40 })).toEqual(
    [],
  );
});

test('a longer distance is a record', () => {
  expect(
    findRecordValues(TIMED_ROW, 'distance', 0.5, { distance: 0.501 }),
  ).toEqual([0.501]);
});

test('a time or distance of 0 sets no baseline', () => {
  const sets = buildDatedSets(MONDAY, { timeSec: 0, distance: 0 });
  expect(findRecords(TIMED_ROW, [], sets)).toEqual([]);
});
