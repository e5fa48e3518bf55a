// 45-degree leg press. The seat follows the pelvis; the sled follows the feet.
import { SIDES, transformPoint, type Triple } from '../../geometry/math';
import { createBox, type BoxSpec } from '../../geometry/primitives';
import { getSoleFrame } from '../../skeleton/leg';
import type { Skeleton } from '../../skeleton/skeleton';
import { LONG_BACKREST } from '../benches';
import {
  createBar,
  createMirroredTubes,
  createPart,
  createPlate,
  offsetPoint,
  type TubeSpec,
} from '../components';
import type { Prop, PropPart } from '../types';

const RAIL: TubeSpec = {
  radiusCm: 2.2,
  pathCm: [
    [22, 4, -4],
    [22, 128, 120],
  ],
};
const BASE: TubeSpec = {
  radiusCm: 3,
  pathCm: [
    [8, 52, -48],
    [22, 3, -62],
    [22, 3, 120],
    [22, 128, 120],
  ],
};

// Relative to the pelvis.
const SEAT: BoxSpec = {
  centerCm: [0, -15, -1],
  halfSizeCm: [20, 3.5, 17],
  roundingCm: 2.5,
};

// Relative to the soles: -y points up the rails and +z towards the toes.
const FOOTPLATE: BoxSpec = {
  centerCm: [0, -2, -7],
  halfSizeCm: [30, 2, 25],
  roundingCm: 1.5,
};
const CARRIAGE: BoxSpec = {
  centerCm: [0, -24, -34],
  halfSizeCm: [25, 24, 4],
  roundingCm: 2,
};
const AXLE_MOUNT: BoxSpec = {
  centerCm: [0, -30, -22],
  halfSizeCm: [18, 4, 11],
  roundingCm: 2,
};
const AXLE_CENTER_CM: Triple = [0, -30, -15];
const AXLE = { halfWidthCm: 42, radiusCm: 2.5 };
const PLATE = { offsetCm: 31, radiusCm: 19 };

export function createLegPress(): Prop {
  return createParts;
}

function createParts(skeleton: Skeleton): PropPart[] {
  return [
    ...createMirroredTubes('frame', BASE),
    ...createMirroredTubes('weight', RAIL),
    createPart('pad', createBox(SEAT, skeleton.pelvis)),
    createPart('pad', createBox(LONG_BACKREST, skeleton.pelvis)),
    ...createSled(skeleton),
  ];
}

function createSled({ legs }: Skeleton): PropPart[] {
  const sole = getSoleFrame(legs[0]);
  const frame = { ...sole, position: sole.position.clone().setX(0) };
  const axleCenter = transformPoint(frame, AXLE_CENTER_CM);
  const plates = SIDES.map(side => {
    const center = offsetPoint(axleCenter, [PLATE.offsetCm * side, 0, 0]);
    return createPlate(center, PLATE.radiusCm);
  });
  return [
    createPart('pad', createBox(FOOTPLATE, frame)),
    createPart('frame', createBox(CARRIAGE, frame)),
    createPart('frame', createBox(AXLE_MOUNT, frame)),
    createBar(axleCenter, AXLE.halfWidthCm, AXLE.radiusCm),
    ...plates,
  ];
}
