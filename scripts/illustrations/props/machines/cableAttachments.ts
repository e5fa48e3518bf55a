// Each attachment draws its handle and the cable from the pulley to it.
import type { Vector3 } from 'three';
import {
  getDirection,
  translatePoint,
  type SideName,
  type Triple,
} from '../../geometry/math';
import {
  createCylinder,
  createPolyline,
  createSphere,
} from '../../geometry/primitives';
import type { Arm } from '../../skeleton/arm';
import { selectLimb } from '../../skeleton/limb';
import type { Skeleton } from '../../skeleton/skeleton';
import {
  CABLE_RADIUS_CM,
  createBar,
  createPart,
  getGripCenter,
  offsetPoint,
} from '../components';
import type { PropPart } from '../types';
import { createRod, getHandleEnd } from './structure';

export type CableAttachment = (
  skeleton: Skeleton,
  pulley: Vector3,
) => PropPart[];

const STRAIGHT_BAR_HALF_WIDTH_CM = 29;
const LAT_BAR_PATH_CM: Triple[] = [
  [-58, -6, 0],
  [-45, 0, 0],
  [45, 0, 0],
  [58, -6, 0],
];
const STIRRUP = { lengthCm: 13, radiusCm: 1 };
const ROPE = { lengthCm: 26, radiusCm: 1.5, knobRadiusCm: 2.8 };
const ANKLE_STRAP = { radiusCm: 4.8, halfLengthCm: 3, roundingCm: 1 };

export function attachStraightBar(
  skeleton: Skeleton,
  pulley: Vector3,
): PropPart[] {
  const grip = getGripCenter(skeleton);
  return [
    createCable(pulley, grip),
    createBar(grip, STRAIGHT_BAR_HALF_WIDTH_CM),
  ];
}

export function attachLatBar(skeleton: Skeleton, pulley: Vector3): PropPart[] {
  const grip = getGripCenter(skeleton);
  return [
    createCable(pulley, grip),
    createRod(LAT_BAR_PATH_CM.map(offsetCm => offsetPoint(grip, offsetCm))),
  ];
}

export function attachRope(skeleton: Skeleton, pulley: Vector3): PropPart[] {
  const clip = getClipPoint(getGripCenter(skeleton), pulley, ROPE.lengthCm);
  const strands = skeleton.arms.flatMap(arm => {
    const knob = getClipPoint(arm.grip, clip, -2 * ROPE.knobRadiusCm);
    return [
      createPart('weight', createPolyline([clip, knob], ROPE.radiusCm)),
      createPart('weight', createSphere(knob, ROPE.knobRadiusCm)),
    ];
  });
  return [createCable(pulley, clip), ...strands];
}

export function attachDoubleHandle(
  skeleton: Skeleton,
  pulley: Vector3,
): PropPart[] {
  const clip = getClipPoint(getGripCenter(skeleton), pulley, STIRRUP.lengthCm);
  return [
    createCable(pulley, clip),
    ...skeleton.arms.map(arm => createStirrup(arm, clip)),
  ];
}

export function createHandleAttachment(side: SideName): CableAttachment {
  return ({ arms }, pulley) => {
    const arm = selectLimb(arms, side);
    const clip = getClipPoint(arm.grip, pulley, STIRRUP.lengthCm);
    return [createCable(pulley, clip), createStirrup(arm, clip)];
  };
}

export function attachRightAnkleStrap(
  { legs: [, leg] }: Skeleton,
  pulley: Vector3,
): PropPart[] {
  const center = translatePoint(
    leg.end,
    leg.lowerDirection,
    -ANKLE_STRAP.halfLengthCm,
  );
  return [
    createCable(pulley, center),
    createPart('pad', createCylinder(center, ANKLE_STRAP, leg.lowerDirection)),
  ];
}

export function createCable(start: Vector3, end: Vector3): PropPart {
  return createRod([start, end], CABLE_RADIUS_CM);
}

function createStirrup(arm: Arm, clip: Vector3): PropPart {
  return createRod(
    [clip, getHandleEnd(arm, 'thumb'), getHandleEnd(arm, 'littleFinger'), clip],
    STIRRUP.radiusCm,
  );
}

function getClipPoint(
  grip: Vector3,
  pulley: Vector3,
  distanceCm: number,
): Vector3 {
  return translatePoint(grip, getDirection(grip, pulley), distanceCm);
}
