import {
  buildChartPoints,
  getRangeStart,
  selectInitialRange,
} from '../../../src/logs/utils/chartPoints';
import { findRecords } from '../../../src/logs/utils/findRecords';
import { BENCH_PRESS, buildDatedSets } from '../../support/logBuilders';

const NOW = new Date('2027-03-31T12:00').getTime();

function buildWeightPoints(weightsByStart) {
  const sets = Object.entries(weightsByStart).flatMap(([start, weight]) =>
    buildDatedSets(start, { weight }),
  );
  return buildChartPoints(
    BENCH_PRESS,
    'weight',
    sets,
    findRecords(BENCH_PRESS, [], sets),
  );
}

test('marks records, but not the baseline', () => {
  const points = buildWeightPoints({
    '2027-01-04T18:00': 60,
    '2027-01-05T18:00': 65,
    '2027-01-06T18:00': 55,
  });
  expect(points.map(point => point.isRecord)).toEqual([false, true, false]);
});

test('a day with several sessions below the record has one point, its best', () => {
  const points = buildWeightPoints({
    '2027-01-04T18:00': 70,
    '2027-01-05T08:00': 55,
    '2027-01-05T12:00': 65,
    '2027-01-05T18:00': 60,
  });
  expect(points.map(point => point.value)).toEqual([70, 65]);
});

test('a record later on the same day leaves the earlier session its point', () => {
  const points = buildWeightPoints({
    '2027-01-04T18:00': 60,
    '2027-01-04T18:05': 65,
  });
  expect(points.map(point => point.value)).toEqual([60, 65]);
});

test.each([
  ['1M', '2027-02-28'],
  ['3M', '2026-12-31'],
  ['1Y', '2026-03-31'],
  ['All', null],
])('on 31 March 2027, %s starts on %s', (range, expected) => {
  expect(getRangeStart(range, NOW)).toBe(expected);
});

test.each([
  [null, '3M'],
  ['2026-12-31', '3M'],
  ['2026-12-30', '1Y'],
  ['2026-03-30', 'All'],
])(
  'with a previous session on %s, the chart opens on %s',
  (localDate, expected) => {
    expect(selectInitialRange(localDate, NOW)).toBe(expected);
  },
);
