// Leg extension and leg curl machines: a roller on a lever at the knee's axis.
import { transformPoint } from '../../geometry/math';
import type { Leg } from '../../skeleton/leg';
import type { Skeleton } from '../../skeleton/skeleton';
import { createPlate, createRoller } from '../components';
import type { Prop, PropPart } from '../types';
import {
  centerFrame,
  createBackrest,
  createMachineSeat,
  createPadOnColumn,
  getBoneFrame,
} from './pads';
import {
  createBase,
  createColumn,
  createFrameTube,
  createHandle,
  createLever,
  createSeatHandle,
  getHandleEnd,
} from './structure';
import { createWeightStack } from './weightStack';

const CAM_RADIUS_CM = 9;
const ROLLER_OFFSET_CM = { front: 9, back: -9.5 };

interface ShinLeverOptions {
  surface: keyof typeof ROLLER_OFFSET_CM;
  camXCm: number;
  rollerXCm?: number;
  rollerHalfLengthCm?: number;
}

export function createLegExtensionMachine(): Prop {
  return skeleton => [
    ...createSeatedStation(skeleton, 48),
    ...createShinLever(skeleton.legs[0], { surface: 'front', camXCm: 25 }),
  ];
}

export function createSeatedLegCurlMachine(): Prop {
  return skeleton => {
    const [leg] = skeleton.legs;
    const thighRoller = transformPoint(
      centerFrame(getBoneFrame(leg, 'upper')),
      [0, 35, 12.5],
    );
    return [
      ...createSeatedStation(skeleton, 30),
      ...createShinLever(leg, { surface: 'back', camXCm: 26 }),
      createRoller(thighRoller),
      createFrameTube([
        thighRoller,
        thighRoller.clone().setX(26),
        leg.middle.clone().setX(26),
      ]),
    ];
  };
}

export function createLyingLegCurlMachine(): Prop {
  return ({ pelvis, arms, legs: [leg] }) => [
    ...createBase(-44, 52),
    ...createWeightStack({ offsetCm: [44, 0, 8], heightCm: 112 }),
    ...createPadOnColumn(
      { centerCm: [0, 26, 15], halfSizeCm: [15, 28, 3.5] },
      pelvis,
    ),
    ...createPadOnColumn(
      { centerCm: [0, 19, 12.5], halfSizeCm: [19, 20, 3.5] },
      centerFrame(getBoneFrame(leg, 'upper')),
    ),
    ...createShinLever(leg, { surface: 'back', camXCm: 25 }),
    ...arms.flatMap(arm => [
      createHandle(arm),
      createFrameTube([getHandleEnd(arm, 'littleFinger'), [0, 30, 24]], 2),
    ]),
  ];
}

/** The right leg works, and the left foot stands on a platform at y = 8. */
export function createStandingLegCurlMachine(): Prop {
  return ({ arms, legs: [, leg] }) => [
    ...createPadOnColumn({ centerCm: [14, 4, 6], halfSizeCm: [12, 4, 20] }),
    ...createWeightStack({ offsetCm: [0, 0, 68], heightCm: 135 }),
    createFrameTube([
      [0, 3, 0],
      [0, 3, 50],
      [0, 72, 49],
      [0, 72, 17],
    ]),
    createRoller(
      transformPoint(centerFrame(getBoneFrame(leg, 'upper')), [0, 29, 14]),
    ),
    ...createShinLever(leg, {
      surface: 'back',
      camXCm: -28,
      rollerXCm: -14,
      rollerHalfLengthCm: 10,
    }),
    ...arms.flatMap(arm => [
      createHandle(arm),
      createLever([getHandleEnd(arm, 'thumb'), arm.grip.clone().setX(0)]),
    ]),
  ];
}

function createSeatedStation(
  { pelvis, arms }: Skeleton,
  seatLengthCm: number,
): PropPart[] {
  return [
    ...createBase(-38, 44),
    ...createMachineSeat(pelvis, seatLengthCm),
    ...createBackrest(pelvis, 64),
    ...createWeightStack({ offsetCm: [0, 0, -60], heightCm: 125 }),
    ...arms.flatMap(createSeatHandle),
  ];
}

function createShinLever(
  leg: Leg,
  { surface, camXCm, rollerXCm = 0, rollerHalfLengthCm = 21 }: ShinLeverOptions,
): PropPart[] {
  const roller = transformPoint(getBoneFrame(leg, 'lower'), [
    0,
    36,
    ROLLER_OFFSET_CM[surface],
  ]).setX(rollerXCm);
  const cam = leg.middle.clone().setX(camXCm);
  return [
    createRoller(roller, rollerHalfLengthCm),
    createLever([cam, roller.clone().setX(cam.x), roller]),
    createPlate(cam, CAM_RADIUS_CM),
    createColumn(cam),
  ];
}
