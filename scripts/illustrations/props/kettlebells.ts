import type { Vector3 } from 'three';
import {
  getDirection,
  orthonormalizeVector,
  toVector,
  translatePoint,
  type SideName,
  type Triple,
} from '../geometry/math';
import {
  createPolyline,
  createSphere,
  createUnion,
} from '../geometry/primitives';
import { getHandleAxis } from '../skeleton/arm';
import { selectLimb } from '../skeleton/limb';
import { createPart, getGripCenter } from './components';
import type { Prop, PropPart } from './types';

const BELL_OFFSET_CM = 21;
const BELL_RADIUS_CM = 11.5;
const HANDLE_RADIUS_CM = 1.8;
const BLEND_CM = 2;
// Each point is [offset along the handle, distance towards the bell].
const HANDLE_PATH_CM = [
  [-8, 15],
  [-11.5, 6],
  [-11, 2],
  [-8, 0],
  [8, 0],
  [11, 2],
  [11.5, 6],
  [8, 15],
];

interface OneHandOptions {
  side: SideName;
  /** World direction from the handle to the bell. Defaults to the forearm's. */
  bellDirection?: Triple;
}

interface TwoHandOptions extends Omit<OneHandOptions, 'side'> {
  /** 0 holds the top of the handle; 7 holds the horns, as in a goblet squat. */
  gripOffsetCm?: number;
}

export function createKettlebell({
  side,
  bellDirection,
}: OneHandOptions): Prop {
  return ({ arms }) => {
    const arm = selectLimb(arms, side);
    const axis = bellDirection
      ? toVector(bellDirection).normalize()
      : arm.lowerDirection;
    return [createKettlebellPart(arm.grip, axis, getHandleAxis(arm))];
  };
}

export function createTwoHandKettlebell({
  bellDirection,
  gripOffsetCm = 0,
}: TwoHandOptions = {}): Prop {
  return skeleton => {
    const [left, right] = skeleton.arms;
    const axis = bellDirection
      ? toVector(bellDirection)
      : left.lowerDirection.clone().add(right.lowerDirection);
    axis.normalize();
    const top = translatePoint(getGripCenter(skeleton), axis, -gripOffsetCm);
    const handleAxis = getDirection(right.grip, left.grip);
    return [createKettlebellPart(top, axis, handleAxis)];
  };
}

function createKettlebellPart(
  top: Vector3,
  bellAxis: Vector3,
  handleAxis: Vector3,
): PropPart {
  const lateral = orthonormalizeVector(handleAxis, bellAxis);
  const bell = createSphere(
    translatePoint(top, bellAxis, BELL_OFFSET_CM),
    BELL_RADIUS_CM,
  );
  const path = HANDLE_PATH_CM.map(([lateralCm, axialCm]) =>
    translatePoint(top, lateral, lateralCm).addScaledVector(bellAxis, axialCm),
  );
  const handle = createPolyline(path, HANDLE_RADIUS_CM);
  return createPart('weight', createUnion([bell, handle], BLEND_CM));
}
