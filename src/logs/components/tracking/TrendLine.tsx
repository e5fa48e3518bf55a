import type { ReactElement } from 'react';
import Svg, { Circle, Polyline } from 'react-native-svg';

const WIDTH = 64;
const HEIGHT = 22;
const DOT_RADIUS = 3;

interface TrendLineProps {
  /** At least two values, oldest first. */
  values: readonly number[];
  color: string;
}

function toOffset(fraction: number, length: number): number {
  return DOT_RADIUS + fraction * (length - 2 * DOT_RADIUS);
}

export function TrendLine({ values, color }: TrendLineProps): ReactElement {
  const highest = Math.max(...values);
  const span = highest - Math.min(...values);
  const points = values.map((value, index) => [
    toOffset(index / (values.length - 1), WIDTH),
    toOffset(span === 0 ? 0.5 : (highest - value) / span, HEIGHT),
  ]);
  const [lastX, lastY] = points[points.length - 1];
  return (
    <Svg width={WIDTH} height={HEIGHT}>
      <Polyline
        points={points.join(' ')}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={lastX} cy={lastY} r={DOT_RADIUS} fill={color} />
    </Svg>
  );
}
