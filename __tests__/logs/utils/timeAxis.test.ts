import {
  createTimeLabels,
  getTimePosition,
} from '../../../src/logs/utils/timeAxis';
import { buildChartPoint } from '../../support/logBuilders';

function listPositions(...starts) {
  const points = starts.map(start => buildChartPoint(start));
  return points.map(point => getTimePosition(points, point.startedAt));
}

test('spaces points by date', () => {
  expect(
    listPositions('2027-01-01T18:00', '2027-01-02T18:00', '2027-01-11T18:00'),
  ).toEqual([0, 0.1, 1]);
});

test('centres a lone point', () => {
  expect(listPositions('2027-01-01T18:00')).toEqual([0.5]);
});

test.each([
  ['2027-01-07T18:00', ['7 Jan']],
  ['2027-01-07T08:30', ['7 Jan, 08:30', '18:00']],
  ['2027-01-06T18:00', ['6 Jan', '7 Jan']],
  ['2026-12-28T18:00', ['28 Dec', '2 Jan', '7 Jan']],
  ['2026-10-08T18:00', ['Nov', 'Dec', 'Jan']],
  ['2026-01-08T18:00', ['Feb', 'May', 'Aug', 'Nov']],
  ['2025-09-08T18:00', ['Oct ’25', 'Feb ’26', 'Jun ’26', 'Oct ’26']],
  ['2019-06-01T18:00', ['2020', '2022', '2024', '2026']],
])('labels the span from %s to 7 January 2027 with %j', (start, expected) => {
  const points = [buildChartPoint(start), buildChartPoint('2027-01-07T18:00')];
  expect(
    createTimeLabels(points, '2027-01-08').map(label => label.text),
  ).toEqual(expected);
});
