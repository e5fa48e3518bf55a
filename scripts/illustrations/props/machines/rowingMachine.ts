// The seat follows the pelvis, the footplates the feet, the handle the hands.
import { toVector, type Triple } from '../../geometry/math';
import {
  createBox,
  createCapsule,
  type BoxSize,
  type BoxSpec,
} from '../../geometry/primitives';
import { getSoleFrame } from '../../skeleton/leg';
import type { Skeleton } from '../../skeleton/skeleton';
import {
  CABLE_RADIUS_CM,
  createBar,
  createMirroredTubes,
  createPart,
  createPlate,
  createTube,
  getGripCenter,
  type TubeSpec,
} from '../components';
import type { Prop, PropPart } from '../types';

const RAIL: BoxSpec = {
  centerCm: [0, 28, 14],
  halfSizeCm: [4, 3, 82],
  roundingCm: 1,
};
const REAR_SUPPORT: TubeSpec = {
  radiusCm: 2.5,
  pathCm: [
    [0, 27, -62],
    [18, 2.5, -66],
  ],
};
const FRONT_SUPPORT: TubeSpec = {
  radiusCm: 2.5,
  pathCm: [
    [0, 27, 112],
    [20, 2.5, 118],
  ],
};
const MONITOR_ARM: TubeSpec = {
  radiusCm: 2.5,
  pathCm: [
    [0, 68, 116],
    [0, 96, 104],
  ],
};
const MONITOR: BoxSpec = {
  centerCm: [0, 101, 103],
  halfSizeCm: [10, 8, 2],
  roundingCm: 1.5,
};
const FOOTPLATE: BoxSpec = {
  centerCm: [0, -1.5, -5],
  halfSizeCm: [7, 1.5, 16],
  roundingCm: 1,
};
const SEAT: BoxSize = { halfSizeCm: [16, 3, 15], roundingCm: 2.5 };
const SEAT_Y_CM = 34.5;
const FLYWHEEL_CENTER_CM: Triple = [0, 46, 112];
const FLYWHEEL_RADIUS_CM = 25;
const CHAIN_START_CM: Triple = [0, 66, 104];
const HANDLE_HALF_WIDTH_CM = 26;

export function createRowingMachine(): Prop {
  return createParts;
}

function createParts(skeleton: Skeleton): PropPart[] {
  const grip = getGripCenter(skeleton);
  const chain = createCapsule(toVector(CHAIN_START_CM), grip, CABLE_RADIUS_CM);
  const seat = createBox({
    ...SEAT,
    centerCm: [0, SEAT_Y_CM, skeleton.pelvis.position.z],
  });
  const footplates = skeleton.legs.map(leg =>
    createPart('pad', createBox(FOOTPLATE, getSoleFrame(leg))),
  );
  return [
    createPart('frame', createBox(RAIL)),
    ...createMirroredTubes('frame', REAR_SUPPORT),
    ...createMirroredTubes('frame', FRONT_SUPPORT),
    createPart('frame', createTube(MONITOR_ARM)),
    createPart('pad', createBox(MONITOR)),
    createPlate(toVector(FLYWHEEL_CENTER_CM), FLYWHEEL_RADIUS_CM),
    createPart('pad', seat),
    ...footplates,
    createPart('steel', chain),
    createBar(grip, HANDLE_HALF_WIDTH_CM),
  ];
}
