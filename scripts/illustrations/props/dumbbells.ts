import type { Vector3 } from 'three';
import {
  SIDES,
  Y_AXIS,
  toVector,
  translatePoint,
  type SideName,
  type Triple,
} from '../geometry/math';
import { createCapsule, createCylinder } from '../geometry/primitives';
import { getHandleAxis } from '../skeleton/arm';
import { selectLimb } from '../skeleton/limb';
import { BAR_RADIUS_CM, createPart, getGripCenter } from './components';
import type { Prop, PropPart } from './types';

const HEAD_OFFSET_CM = 10.8;
const HEAD = { radiusCm: 7.4, halfLengthCm: 3.7, roundingCm: 1.5 };

interface TwoHandOptions {
  /** World direction from the free head to the held head. Defaults to up. */
  axisDirection?: Triple;
  /** Distance of the hands from the middle of the handle. */
  gripOffsetCm?: number;
}

/** One dumbbell in each hand, or only in the hand on side. */
export function createDumbbells({ side }: { side?: SideName } = {}): Prop {
  return ({ arms }) =>
    (side ? [selectLimb(arms, side)] : arms).flatMap(arm =>
      createDumbbellParts(arm.grip, getHandleAxis(arm)),
    );
}

/** One dumbbell cupped under a head: goblet, overhead and pullover holds. */
export function createTwoHandDumbbell({
  axisDirection = Y_AXIS,
  gripOffsetCm = 4,
}: TwoHandOptions = {}): Prop {
  const axis = toVector(axisDirection).normalize();
  return skeleton =>
    createDumbbellParts(
      translatePoint(getGripCenter(skeleton), axis, -gripOffsetCm),
      axis,
    );
}

function createDumbbellParts(center: Vector3, axis: Vector3): PropPart[] {
  const [start, end] = SIDES.map(side =>
    translatePoint(center, axis, HEAD_OFFSET_CM * side),
  );
  return [
    createPart('steel', createCapsule(start, end, BAR_RADIUS_CM)),
    createPart('weight', createCylinder(start, HEAD, axis)),
    createPart('weight', createCylinder(end, HEAD, axis)),
  ];
}
