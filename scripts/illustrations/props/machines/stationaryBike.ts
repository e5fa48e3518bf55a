// The pedals and cranks follow the feet; the handlebar follows the hands.
import { toVector, type Triple } from '../../geometry/math';
import {
  createBox,
  createCapsule,
  createPolyline,
  type BoxSpec,
} from '../../geometry/primitives';
import { getSoleFrame, type Leg } from '../../skeleton/leg';
import type { Skeleton } from '../../skeleton/skeleton';
import {
  BAR_RADIUS_CM,
  createBar,
  createMirroredTubes,
  createPart,
  createPlate,
  createTube,
  getGripCenter,
  type TubeSpec,
} from '../components';
import type { Prop, PropPart } from '../types';

const TUBE_RADIUS_CM = 3;
const CRANK_CENTER_CM: Triple = [0, 30, 0];
const CRANK_OFFSET_X_CM = 6;
const CHAINRING_RADIUS_CM = 10;
const STEM_BASE_CM: Triple = [0, 84, 40];
const FLYWHEEL_CENTER_CM: Triple = [0, 32, 52];
const FLYWHEEL_RADIUS_CM = 23;
const HANDLEBAR_HALF_WIDTH_CM = 27;

const SEAT_TUBE: TubeSpec = {
  radiusCm: TUBE_RADIUS_CM,
  pathCm: [[0, 3, -42], CRANK_CENTER_CM, [0, 91, -27]],
};
const DOWN_TUBE: TubeSpec = {
  radiusCm: TUBE_RADIUS_CM,
  pathCm: [CRANK_CENTER_CM, STEM_BASE_CM],
};
const FORK: TubeSpec = {
  radiusCm: 2,
  pathCm: [STEM_BASE_CM, [6, 60, 46], [6, 3, 58]],
};
const BASE: TubeSpec = {
  radiusCm: TUBE_RADIUS_CM,
  pathCm: [
    [24, 3, -42],
    [0, 3, -42],
    [0, 3, 58],
    [24, 3, 58],
  ],
};
const SADDLE: BoxSpec = {
  centerCm: [0, 93, -29],
  halfSizeCm: [5.5, 3, 14],
  roundingCm: 3,
};
const PEDAL: BoxSpec = {
  centerCm: [0, -1.5, 0],
  halfSizeCm: [6, 1.5, 5.5],
  roundingCm: 1,
};

export function createStationaryBike(): Prop {
  return createParts;
}

function createParts(skeleton: Skeleton): PropPart[] {
  const grip = getGripCenter(skeleton);
  const stem = createCapsule(toVector(STEM_BASE_CM), grip, TUBE_RADIUS_CM);
  return [
    ...createMirroredTubes('frame', BASE),
    ...createMirroredTubes('frame', FORK),
    createPart('frame', createTube(SEAT_TUBE)),
    createPart('frame', createTube(DOWN_TUBE)),
    createPart('frame', stem),
    createPart('pad', createBox(SADDLE)),
    createPlate(toVector(FLYWHEEL_CENTER_CM), FLYWHEEL_RADIUS_CM),
    createPlate(toVector(CRANK_CENTER_CM), CHAINRING_RADIUS_CM),
    createBar(grip, HANDLEBAR_HALF_WIDTH_CM),
    ...skeleton.legs.flatMap(createPedal),
  ];
}

function createPedal(leg: Leg): PropPart[] {
  const pedal = createBox(PEDAL, getSoleFrame(leg));
  const crankXCm = CRANK_OFFSET_X_CM * leg.side;
  const path = [
    toVector(CRANK_CENTER_CM).setX(crankXCm),
    pedal.center.clone().setX(crankXCm),
    pedal.center,
  ];
  return [
    createPart('steel', createPolyline(path, BAR_RADIUS_CM)),
    createPart('weight', pedal),
  ];
}
