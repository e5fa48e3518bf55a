import { describeChart, formatChange } from '../../../src/logs/utils/chartText';
import { DEFAULT_SETTINGS } from '../../../src/settings/models/settings';
import { getBuiltIn } from '../../support/builders';
import { BENCH_PRESS, buildChartPoint } from '../../support/logBuilders';

test.each([
  ['2027-01-07T08:00', 60, '+5 kg in 1 day'],
  ['2026-12-28T18:00', 67.5, '−2.5 kg in 10 days'],
  ['2026-10-08T18:00', 55, '+10 kg in 3 months'],
  ['2024-01-07T18:00', 65, 'No change in 3 years'],
])('from %s at %d kg to 65 kg reads "%s"', (start, value, expected) => {
  const points = [
    buildChartPoint(start, value),
    buildChartPoint('2027-01-07T18:00', 65),
  ];
  expect(
    formatChange(
      { rules: BENCH_PRESS, metric: 'weight', points },
      DEFAULT_SETTINGS.metric,
    ),
  ).toBe(expected);
});

test('the summary of an assisted exercise names the lowest weight as the best', () => {
  const points = [
    buildChartPoint('2026-12-28T18:00', 30),
    buildChartPoint('2027-01-04T18:00', 20, true),
    buildChartPoint('2027-01-07T18:00', 25),
  ];
  const series = {
    rules: getBuiltIn('assisted-pull-up'),
    metric: 'weight',
    points,
  };
  expect(describeChart(series, DEFAULT_SETTINGS.metric, '2027-01-08')).toBe(
    'Least assistance chart, 3 points, falling from 30 kg on 28 Dec 2026 to 25 kg on 7 Jan. Best: 20 kg on 4 Jan. 1 personal record.',
  );
});
