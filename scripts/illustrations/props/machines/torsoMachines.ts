// Seated machines for the chest, back and abdomen. Levers follow the hands.
import {
  Y_AXIS,
  mirrorTriple,
  transformPoint,
  type Triple,
} from '../../geometry/math';
import type { Arm } from '../../skeleton/arm';
import type { Skeleton } from '../../skeleton/skeleton';
import { createRoller } from '../components';
import type { Prop, PropPart } from '../types';
import {
  centerFrame,
  createBackrest,
  createChestPad,
  createMachineSeat,
  createPad,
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
  type HandleEnd,
} from './structure';
import { createWeightStack } from './weightStack';

const FLY_PIVOT_Y_CM = 150;

/** A chest or shoulder press. pivotCm is the bearing of the left lever. */
export function createLeverPress({ pivotCm }: { pivotCm: Triple }): Prop {
  const [, heightCm, pivotZCm] = pivotCm;
  return ({ pelvis, arms }) => [
    ...createBase(-56, 20),
    ...createMachineSeat(pelvis),
    ...createBackrest(pelvis),
    ...createWeightStack({ offsetCm: [0, 0, -75], heightCm }),
    ...createFramePair([[0, heightCm, -60], [0, heightCm, pivotZCm], pivotCm]),
    ...createHangingLevers(arms, pivotCm, 'littleFinger'),
  ];
}

export function createPecDeck(): Prop {
  return skeleton => [
    ...createBase(-40, 20),
    ...createBackrest(skeleton.pelvis),
    ...createFlyStation(skeleton, -40),
  ];
}

export function createReversePecDeck(): Prop {
  return skeleton => [
    ...createBase(-10, 78),
    ...createChestPad(skeleton.chest),
    ...createFlyStation(skeleton, 78),
  ];
}

export function createRowMachine(): Prop {
  const pivotCm: Triple = [26, 152, 48];
  return ({ pelvis, chest, arms }) => [
    ...createBase(-10, 76),
    ...createMachineSeat(pelvis),
    ...createChestPad(chest),
    ...createWeightStack({ offsetCm: [0, 0, 98], heightCm: 152 }),
    ...createFramePair([[0, 152, 80], [0, 152, 48], pivotCm]),
    ...createHangingLevers(arms, pivotCm, 'thumb'),
  ];
}

export function createCrunchMachine(): Prop {
  const pivot: Triple = [0, 72, -24];
  return ({ pelvis, chest, arms, legs }) => {
    const yoke = transformPoint(chest, [0, 10, -20]);
    const ankleRoller = transformPoint(
      centerFrame(getBoneFrame(legs[0], 'lower')),
      [0, 35, 9],
    );
    return [
      ...createBase(-36, 48),
      ...createMachineSeat(pelvis),
      ...createWeightStack({ offsetCm: [0, 0, -58], heightCm: 130 }),
      createColumn(pivot),
      createPivot(pivot),
      createPad({ centerCm: [0, 68, -17], halfSizeCm: [15, 10, 3.5] }),
      createPad({ centerCm: [0, -2, -15], halfSizeCm: [15, 16, 3.5] }, chest),
      createLever([pivot, transformPoint(chest, [0, -20, -21]), yoke]),
      createRoller(ankleRoller),
      createColumn(ankleRoller),
      ...arms.flatMap(arm => [
        createLever([
          yoke,
          transformPoint(chest, [22 * arm.side, 10, -16]),
          getHandleEnd(arm, 'thumb'),
        ]),
        createHandle(arm),
      ]),
    ];
  };
}

function createHangingLevers(
  arms: Arm[],
  pivotCm: Triple,
  handleEnd: HandleEnd,
): PropPart[] {
  return arms.flatMap(arm => {
    const pivot = mirrorTriple(pivotCm, arm.side);
    return [
      createPivot(pivot),
      createLever([pivot, getHandleEnd(arm, handleEnd)]),
      createHandle(arm),
    ];
  });
}

function createFlyStation(
  { pelvis, arms }: Skeleton,
  stackZCm: number,
): PropPart[] {
  const heightCm = FLY_PIVOT_Y_CM + 6;
  return [
    ...createMachineSeat(pelvis),
    ...createWeightStack({ offsetCm: [0, 0, stackZCm], heightCm, yawDeg: 90 }),
    ...arms.flatMap(arm => {
      const x = 19 * arm.side;
      const pivot: Triple = [x, FLY_PIVOT_Y_CM, 0];
      const handleTop = getHandleEnd(arm, 'thumb');
      return [
        createFrameTube([
          [x, heightCm, stackZCm],
          [x, heightCm, 0],
        ]),
        createPivot(pivot, Y_AXIS),
        createLever([pivot, handleTop.clone().setY(FLY_PIVOT_Y_CM), handleTop]),
        createHandle(arm),
      ];
    }),
  ];
}
