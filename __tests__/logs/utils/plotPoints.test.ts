import {
  downsamplePoints,
  findNearestPoint,
} from '../../../src/logs/utils/plotPoints';

function buildLevelPoints(count) {
  return Array.from({ length: count }, (_, index) => ({
    x: index / (count - 1),
    y: 0.5,
    isRecord: false,
  }));
}

describe('downsamplePoints', () => {
  test('keeps all of 100 points', () => {
    expect(downsamplePoints(buildLevelPoints(100))).toHaveLength(100);
  });

  test('keeps at most 122 of 1,000 points', () => {
    const points = buildLevelPoints(1000).map((point, index) => ({
      ...point,
      y: (index % 7) / 6,
      isRecord: index % 5 === 0,
    }));
    expect(downsamplePoints(points).length).toBeLessThanOrEqual(122);
  });

  test.each([
    ['the last point', 999, {}],
    ['a peak', 333, { y: 1 }],
    ['a dip', 333, { y: 0 }],
    ['a record', 333, { isRecord: true }],
  ])('keeps %s', (_name, index, changes) => {
    const points = buildLevelPoints(1000);
    Object.assign(points[index], changes);
    expect(downsamplePoints(points)).toContain(points[index]);
  });
});

describe('findNearestPoint', () => {
  const points = [
    { x: 0, y: 0 },
    { x: 0.999, y: 0.5 },
    { x: 1, y: 1 },
  ];

  test('chooses by time, whatever the height of the touch', () => {
    expect(findNearestPoint(points, 0.4, 1)).toEqual({ x: 0, y: 0 });
  });

  test('chooses by height between two points of one day', () => {
    expect(findNearestPoint(points, 1, 0.4)).toEqual({ x: 0.999, y: 0.5 });
  });
});
