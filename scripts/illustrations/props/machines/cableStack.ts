import { Vector3 } from 'three';
import { toVector, type Triple } from '../../geometry/math';
import {
  createBox,
  createCapsule,
  createCylinder,
  createPolyline,
  type BoxSize,
} from '../../geometry/primitives';
import type { Skeleton } from '../../skeleton/skeleton';
import {
  BAR_RADIUS_CM,
  CABLE_RADIUS_CM,
  createBar,
  createPart,
  createTube,
  getGripCenter,
  offsetPoint,
} from '../components';
import type { Prop, PropPart } from '../types';

const UPRIGHT = { radiusCm: 2.8, baseYCm: 2.6, offsetZCm: 12 };
const PULLEY = { radiusCm: 6, halfLengthCm: 3.4, roundingCm: 0.8 };
const PULLEY_OFFSET_CM: Triple = [0, 0, 5];
const STACK = { plateCount: 6, baseYCm: 10, spacingCm: 7.4, offsetZCm: -4 };
const STACK_PLATE: BoxSize = { halfSizeCm: [13, 2.9, 9], roundingCm: 1.2 };
const STACK_CABLE = { bottomYCm: 50, topInsetCm: 3 };
const HANDLE = {
  defaultHalfWidthCm: 20,
  maxStraightHalfWidthCm: 40,
  bentEndWidthCm: 13,
  bentEndDropCm: 6,
};

interface Options {
  zCm: number;
  heightCm: number;
  pulleyCm: Triple;
  barHalfWidthCm?: number;
}

export function createCableStack(options: Options): Prop {
  return skeleton => createParts(options, skeleton);
}

function createParts(prop: Options, skeleton: Skeleton): PropPart[] {
  const grip = getGripCenter(skeleton);
  const cableStart = toVector(prop.pulleyCm);
  const pulleyCenter = offsetPoint(cableStart, PULLEY_OFFSET_CM);
  return [
    createUpright(prop),
    ...createWeightStack(prop),
    createPart('weight', createCylinder(pulleyCenter, PULLEY)),
    createPart('steel', createCapsule(cableStart, grip, CABLE_RADIUS_CM)),
    createHandle(grip, prop.barHalfWidthCm ?? HANDLE.defaultHalfWidthCm),
  ];
}

function createUpright({
  zCm: z,
  heightCm: height,
  pulleyCm: pulley,
}: Options): PropPart {
  const { radiusCm, baseYCm, offsetZCm } = UPRIGHT;
  const pulleyZCm = toVector(pulley).z;
  const pathCm: Triple[] = [
    [0, baseYCm, pulleyZCm],
    [0, baseYCm, z + offsetZCm],
    [0, height, z + offsetZCm],
    [0, height, pulleyZCm],
  ];
  return createPart('frame', createTube({ pathCm, radiusCm }));
}

function createWeightStack({ zCm: z, heightCm: height }: Options): PropPart[] {
  const stackZCm = z + STACK.offsetZCm;
  const bottom = new Vector3(0, STACK_CABLE.bottomYCm, stackZCm);
  const top = new Vector3(0, height - STACK_CABLE.topInsetCm, stackZCm);
  const cable = createCapsule(bottom, top, CABLE_RADIUS_CM);
  const parts = [createPart('steel', cable)];
  for (let index = 0; index < STACK.plateCount; index++) {
    const yCm = STACK.baseYCm + index * STACK.spacingCm;
    const plate = createBox({ ...STACK_PLATE, centerCm: [0, yCm, stackZCm] });
    parts.push(createPart('weight', plate));
  }
  return parts;
}

function createHandle(grip: Vector3, halfWidthCm: number): PropPart {
  if (halfWidthCm <= HANDLE.maxStraightHalfWidthCm) {
    return createBar(grip, halfWidthCm);
  }
  const bendXCm = halfWidthCm - HANDLE.bentEndWidthCm;
  const path = [
    offsetPoint(grip, [-halfWidthCm, -HANDLE.bentEndDropCm, 0]),
    offsetPoint(grip, [-bendXCm, 0, 0]),
    offsetPoint(grip, [bendXCm, 0, 0]),
    offsetPoint(grip, [halfWidthCm, -HANDLE.bentEndDropCm, 0]),
  ];
  return createPart('steel', createPolyline(path, BAR_RADIUS_CM));
}
