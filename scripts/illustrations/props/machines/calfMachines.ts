import {
  SIDES,
  getDirection,
  toVector,
  translatePoint,
} from '../../geometry/math';
import { createBar, createPlate, offsetPoint } from '../components';
import type { Prop, PropPart } from '../types';
import {
  centerFrame,
  createMachineSeat,
  createPad,
  getBoneFrame,
} from './pads';
import {
  createBase,
  createFramePair,
  createHandle,
  createLever,
  createPivot,
  getHandleEnd,
} from './structure';
import { createWeightStack } from './weightStack';

export const CALF_STEP_HEIGHT_CM = 14;

/** A narrow step for a foot target at [x, CALF_STEP_HEIGHT_CM, zCm]. */
export function createCalfStep({ zCm }: { zCm: number }): Prop {
  return () => createStepParts(zCm);
}

export function createStandingCalfMachine(): Prop {
  const pivot = toVector([0, 164, 52]);
  return ({ chest }) => [
    ...createBase(16, 90),
    ...createStepParts(12),
    ...createWeightStack({ offsetCm: [0, 0, 71], heightCm: 172 }),
    createPivot(pivot),
    ...SIDES.flatMap(side => {
      const pad = createPad(
        { centerCm: [16 * side, 10, 1], halfSizeCm: [6, 4.5, 13] },
        chest,
      );
      return [
        pad,
        createLever([pad.shape.center, pivot.clone().setX(16 * side), pivot]),
      ];
    }),
  ];
}

export function createSeatedCalfMachine(): Prop {
  const pivot = toVector([0, 30, 5]);
  return ({ pelvis, arms, legs: [leg] }) => {
    const pad = createPad(
      { centerCm: [0, 35, 11], halfSizeCm: [21, 8, 4] },
      centerFrame(getBoneFrame(leg, 'upper')),
    );
    const postBase = offsetPoint(pad.shape.center, [0, -36, 6]);
    const horn = translatePoint(pivot, getDirection(pivot, postBase), 80);
    return [
      ...createBase(-10, 54),
      ...createStepParts(50),
      ...createMachineSeat(pelvis, 32),
      pad,
      createPivot(pivot),
      createLever([pivot, horn]),
      createLever([postBase, pad.shape.center]),
      createBar(horn, 22, 2.4),
      ...SIDES.map(side => createPlate(horn.clone().setX(10 * side), 16)),
      ...arms.flatMap(arm => [
        createHandle(arm),
        createLever([getHandleEnd(arm, 'thumb'), pad.shape.center]),
      ]),
    ];
  };
}

function createStepParts(zCm: number): PropPart[] {
  const centerYCm = CALF_STEP_HEIGHT_CM - 2.5;
  return [
    createPad({ centerCm: [0, centerYCm, zCm + 4], halfSizeCm: [27, 2.5, 7] }),
    ...createFramePair([
      [22, centerYCm - 1, zCm + 4],
      [22, 3, zCm + 4],
    ]),
  ];
}
