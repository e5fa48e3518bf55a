import { CubicBezierCurve3, type Vector3 } from 'three';
import { translatePoint } from '../geometry/math';
import { createSegments } from '../geometry/primitives';
import { createPart } from './components';
import type { PropPart } from './types';

const CURVE_SEGMENT_COUNT = 40;
// A cubic Bezier curve reaches 3/4 of the offset of its two control points.
const CONTROL_TO_APEX_RATIO = 4 / 3;

/** Each segment is a separate part, so that tile culling skips most of them. */
export function createCordArc(
  start: Vector3,
  end: Vector3,
  apexOffset: Vector3,
  radiusCm: number,
): PropPart[] {
  const curve = new CubicBezierCurve3(
    start,
    translatePoint(start, apexOffset, CONTROL_TO_APEX_RATIO),
    translatePoint(end, apexOffset, CONTROL_TO_APEX_RATIO),
    end,
  );
  const segments = createSegments(
    curve.getPoints(CURVE_SEGMENT_COUNT),
    radiusCm,
  );
  return segments.map(segment => createPart('accent', segment));
}
