// Sled machines. Seats follow the pelvis and footplates the right foot.
import {
  SIDES,
  transformPoint,
  type Frame,
  type Triple,
} from '../../geometry/math';
import { getSoleFrame } from '../../skeleton/leg';
import type { Skeleton } from '../../skeleton/skeleton';
import { createBar, createMirroredTubes, createPlate } from '../components';
import type { Prop, PropPart } from '../types';
import {
  centerFrame,
  createBackrest,
  createMachineSeat,
  createPad,
  createPadOnColumn,
} from './pads';
import {
  createBase,
  createFramePair,
  createFrameTube,
  createLever,
  createPivot,
  createSeatHandle,
} from './structure';
import { createWeightStack } from './weightStack';

const RAIL_RADIUS_CM = 2;
const FOOTPLATE = { centerCm: [0, -2, -7], halfSizeCm: [30, 2, 23] } as const;

/** footOffsetCm is the distance of the feet below their usual position. */
export function createLegPress({ footOffsetCm = 0 } = {}): Prop {
  return skeleton => {
    const { pelvis, arms } = skeleton;
    const sole = getFootplateFrame(skeleton);
    const sled = {
      ...sole,
      position: transformPoint(sole, [0, 0, footOffsetCm]),
    };
    return [
      ...createBase(-40, 0),
      ...createFramePair([
        [22, 3, 0],
        [22, 3, 116],
        [22, 124, 116],
        [0, 124, 116],
      ]),
      ...createRails([22, 4, -4], [22, 124, 116]),
      createPad({ centerCm: [0, -15, -8], halfSizeCm: [18, 3.5, 10] }, pelvis),
      ...createBackrest(pelvis, 82),
      ...arms.flatMap(createSeatHandle),
      createPad(FOOTPLATE, sled),
      createPad({ centerCm: [0, -22, -33], halfSizeCm: [25, 22, 3] }, sled),
      createFrameTube([
        transformPoint(sled, [0, -28, -33]),
        transformPoint(sled, [0, -28, -14]),
      ]),
      ...createLoadedAxle(sled, [31, -28, -14]),
    ];
  };
}

export function createSeatedLegPress(): Prop {
  const pivot: Triple = [0, 7, 84];
  return skeleton => {
    const footplate = getFootplateFrame(skeleton);
    return [
      ...createBase(-30, 84),
      ...createMachineSeat(skeleton.pelvis, 30),
      ...createBackrest(skeleton.pelvis),
      ...skeleton.arms.flatMap(createSeatHandle),
      ...createWeightStack({ offsetCm: [42, 0, 30], heightCm: 130 }),
      createPad(FOOTPLATE, footplate),
      createPivot(pivot),
      createLever([
        pivot,
        transformPoint(footplate, [0, -7, -30]),
        transformPoint(footplate, [0, -5, -5]),
      ]),
    ];
  };
}

/** The rails fit a pelvis at pitchDeg -35 that slides through [0, 88, -14]. */
export function createHackSquatMachine(): Prop {
  return skeleton => {
    const { pelvis, arms } = skeleton;
    return [
      ...createFramePair([
        [0, 3, 62],
        [20, 3, 62],
        [20, 3, -83],
        [20, 143, -83],
        [0, 143, -83],
      ]),
      ...createRails([20, 4, 14], [20, 143, -83]),
      ...createPadOnColumn(FOOTPLATE, getFootplateFrame(skeleton)),
      createPad({ centerCm: [0, 34, -17], halfSizeCm: [20, 44, 5] }, pelvis),
      ...createLoadedAxle(pelvis, [36, 30, -32]),
      ...SIDES.map(side =>
        createPad(
          { centerCm: [16 * side, 56, -3], halfSizeCm: [6, 4.5, 13] },
          pelvis,
        ),
      ),
      ...arms.flatMap(createSeatHandle),
    ];
  };
}

/** -y points away from the soles and +z towards the toes. */
function getFootplateFrame({ legs: [, rightLeg] }: Skeleton): Frame {
  return centerFrame(getSoleFrame(rightLeg));
}

function createRails(startCm: Triple, endCm: Triple): PropPart[] {
  return createMirroredTubes('weight', {
    radiusCm: RAIL_RADIUS_CM,
    pathCm: [startCm, endCm],
  });
}

function createLoadedAxle(frame: Frame, [x, y, z]: Triple): PropPart[] {
  return [
    createBar(transformPoint(frame, [0, y, z]), x + 11, 2.5),
    ...SIDES.map(side =>
      createPlate(transformPoint(frame, [x * side, y, z]), 18),
    ),
  ];
}
