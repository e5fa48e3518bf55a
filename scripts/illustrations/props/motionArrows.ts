// Arrows that show a circular or small movement, which key poses alone cannot.
import { MathUtils, type Vector3 } from 'three';
import { getDirection, toVector, type Triple } from '../geometry/math';
import {
  createCone,
  createPolyline,
  type ConeSize,
} from '../geometry/primitives';
import { createPart } from './components';
import type { Prop } from './types';

const SHAFT_RADIUS_CM = 0.9;
const ARROWHEAD: ConeSize = { lengthCm: 7, baseRadiusCm: 3, tipRadiusCm: 0 };
const ARC_SEGMENT_COUNT = 24;

interface ArrowOptions {
  startCm: Triple;
  /** The base of the arrowhead. */
  endCm: Triple;
}

interface ArcArrowOptions {
  centerCm: Triple;
  /** From centerCm to the tail. */
  startOffsetCm: Triple;
  /** From centerCm to the point of the ellipse 90 degrees after the tail. */
  quarterOffsetCm: Triple;
  sweepDeg: number;
}

export function createArrow({ startCm, endCm }: ArrowOptions): Prop {
  return createPathArrow([toVector(startCm), toVector(endCm)]);
}

export function createArcArrow(options: ArcArrowOptions): Prop {
  const stepRad = MathUtils.degToRad(options.sweepDeg) / ARC_SEGMENT_COUNT;
  const startOffset = toVector(options.startOffsetCm);
  const quarterOffset = toVector(options.quarterOffsetCm);
  const points = Array.from({ length: ARC_SEGMENT_COUNT + 1 }, (_, index) =>
    toVector(options.centerCm)
      .addScaledVector(startOffset, Math.cos(index * stepRad))
      .addScaledVector(quarterOffset, Math.sin(index * stepRad)),
  );
  return createPathArrow(points);
}

function createPathArrow(points: Vector3[]): Prop {
  const [previous, end] = points.slice(-2);
  return () => [
    createPart('accent', createPolyline(points, SHAFT_RADIUS_CM)),
    createPart(
      'accent',
      createCone(end, ARROWHEAD, getDirection(previous, end)),
    ),
  ];
}
