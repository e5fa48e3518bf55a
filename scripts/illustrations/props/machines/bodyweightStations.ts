// Frames that support the body. Their pads follow the limbs.
import { toVector, transformPoint, type Triple } from '../../geometry/math';
import { createCylinder } from '../../geometry/primitives';
import { getSoleFrame } from '../../skeleton/leg';
import { createMirroredTubes, createPart, createRoller } from '../components';
import type { Prop } from '../types';
import {
  centerFrame,
  createPad,
  createPadOnColumn,
  getBoneFrame,
} from './pads';
import {
  createBase,
  createColumn,
  createFramePair,
  createFrameTube,
  createHandle,
  createLever,
  createPivot,
  getHandleEnd,
} from './structure';
import { createWeightStack } from './weightStack';

export const ASSISTED_DIP_GRIP_CM: Triple = [28, 88, 6];
export const ASSISTED_PULL_UP_GRIP_CM: Triple = [38, 190, 6];
const DIP_TOWER_HEIGHT_CM = 160;
const HANDLE_RADIUS_CM = 1.9;
const GLUTE_HAM_PAD = { radiusCm: 17, halfLengthCm: 22, roundingCm: 4 };

export function createAssistedDipMachine(): Prop {
  const [x, y] = ASSISTED_DIP_GRIP_CM;
  return createAssistedMachine(DIP_TOWER_HEIGHT_CM, [
    [0, y, 43],
    [x, y, 38],
    [x, y, -8],
  ]);
}

export function createAssistedPullUpMachine(): Prop {
  const [, y, z] = ASSISTED_PULL_UP_GRIP_CM;
  return createAssistedMachine(y, [
    [0, y, 43],
    [24, y, z],
    [52, y, z],
  ]);
}

function createAssistedMachine(heightCm: number, handlePathCm: Triple[]): Prop {
  return ({ legs: [leg] }) => {
    const padYCm = leg.middle.y - 9;
    const carriage: Triple = [0, padYCm - 5, 43];
    return [
      ...createBase(0, 81),
      ...createWeightStack({ offsetCm: [0, 0, 62], heightCm }),
      ...createMirroredTubes('weight', {
        radiusCm: HANDLE_RADIUS_CM,
        pathCm: handlePathCm,
      }),
      createPad({ centerCm: [0, padYCm, -10], halfSizeCm: [21, 4, 21] }),
      createLever([[0, padYCm - 5, -10], carriage]),
      createPivot(carriage),
    ];
  };
}

export function createRomanChair(): Prop {
  return ({ legs: [leg] }) => {
    const thigh = centerFrame(getBoneFrame(leg, 'upper'));
    const beamTop = transformPoint(thigh, [0, 20, 19]);
    const beamBottom = transformPoint(thigh, [0, 97, 19]);
    const ankleRoller = transformPoint(thigh, [0, 78, -9]);
    return [
      ...createBase(beamBottom.z, beamTop.z + 14),
      createFrameTube([beamBottom, beamTop, [0, 3, beamTop.z + 14]]),
      createPad({ centerCm: [0, 19, 13], halfSizeCm: [21, 13, 4.5] }, thigh),
      createPad({ centerCm: [0, 96.5, 6], halfSizeCm: [21, 1.5, 16] }, thigh),
      createFrameTube([transformPoint(thigh, [0, 78, 19]), ankleRoller]),
      createRoller(ankleRoller),
    ];
  };
}

export function createGluteHamDeveloper(): Prop {
  const padCenter = toVector([0, 52, 13]);
  return ({ legs: [leg] }) => {
    const shin = centerFrame(getBoneFrame(leg, 'lower'));
    const footplate = centerFrame(getSoleFrame(leg));
    const rearZCm = footplate.position.z - 2;
    return [
      ...createBase(rearZCm, 30),
      createPart('pad', createCylinder(padCenter, GLUTE_HAM_PAD)),
      createColumn(padCenter),
      createFrameTube([
        [0, 32, padCenter.z],
        [0, 32, rearZCm],
      ]),
      ...createPadOnColumn(
        { centerCm: [0, -2, -10], halfSizeCm: [22, 2, 20] },
        footplate,
      ),
      createRoller(transformPoint(shin, [0, 36, 9])),
      createRoller(transformPoint(shin, [0, 36, -9])),
    ];
  };
}

export function createCaptainsChair(): Prop {
  return ({ pelvis, arms }) => {
    const { x, y: elbowYCm } = arms[0].middle;
    const railYCm = elbowYCm - 12;
    return [
      ...createFramePair([
        [x + 6, 3, 40],
        [x + 6, 3, -34],
        [x, railYCm, -20],
        [0, railYCm, -20],
      ]),
      ...createFramePair([
        [0, 30, -31],
        [x + 5, 30, -31],
        [x + 5, 30, -12],
      ]),
      createPad({ centerCm: [0, 24, -15], halfSizeCm: [16, 28, 3.5] }, pelvis),
      ...arms.flatMap(arm => [
        createFrameTube([
          [x * arm.side, railYCm, -20],
          getHandleEnd(arm, 'littleFinger').setY(railYCm),
        ]),
        createPad({
          centerCm: [x * arm.side, elbowYCm - 8, 7],
          halfSizeCm: [6.5, 3.5, 17],
        }),
        createHandle(arm),
      ]),
    ];
  };
}
