// Finds the depth range in which a part can affect the rays of one tile.
import { Vector3, type Ray } from 'three';
import type { Range } from '../geometry/math';
import type { Part } from './scene';

// Body parts need a wider margin, because blending extends their surface.
const PART_MARGIN_CM = { body: 3.6, prop: 0.6 };
const TOLERANCE_CM = 0.15;
const STEP_RATIO = 0.8;

export function findDepthRange(
  { kind, shape }: Part,
  centerRay: Ray,
  tileRadiusCm: number,
): Range | undefined {
  const marginCm = tileRadiusCm + PART_MARGIN_CM[kind];
  const radiusCm = shape.boundingRadiusCm + marginCm;
  const centerDepthCm = shape.center.dot(centerRay.direction);
  const point = centerRay.at(centerDepthCm, new Vector3());
  if (point.distanceTo(shape.center) > radiusCm) {
    return undefined;
  }
  let start = centerDepthCm - radiusCm;
  let end = centerDepthCm + radiusCm;
  while (start < end) {
    const gapCm = shape.getDistance(centerRay.at(start, point)) - marginCm;
    if (gapCm < TOLERANCE_CM) {
      break;
    }
    start += gapCm * STEP_RATIO;
  }
  if (start >= end) {
    return undefined;
  }
  while (end > start) {
    const gapCm = shape.getDistance(centerRay.at(end, point)) - marginCm;
    if (gapCm < TOLERANCE_CM) {
      break;
    }
    end -= gapCm * STEP_RATIO;
  }
  return { start, end };
}
