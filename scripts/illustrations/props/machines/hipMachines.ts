import { Y_AXIS, transformPoint, type Triple } from '../../geometry/math';
import { getSoleFrame, type Leg } from '../../skeleton/leg';
import { createPlate, createRoller, offsetPoint } from '../components';
import type { Prop, PropPart } from '../types';
import {
  createBackrest,
  createMachineSeat,
  createPad,
  createPadOnColumn,
  getBoneFrame,
} from './pads';
import {
  createBase,
  createColumn,
  createLever,
  createPivot,
  createRod,
  createSeatHandle,
} from './structure';
import { createWeightStack } from './weightStack';

/** The figure leans forward and holds the tower, so that the glutes show. */
export function createAbductionMachine(): Prop {
  return ({ pelvis, legs }) => [
    ...createBase(-14, 68),
    ...createMachineSeat(pelvis, 30),
    ...createPadOnColumn({ centerCm: [0, 100, -16], halfSizeCm: [13, 12, 3] }),
    ...createWeightStack({ offsetCm: [0, 0, 69], heightCm: 125, yawDeg: 90 }),
    ...legs.flatMap(leg => createLegCarrier(leg, 'outer')),
  ];
}

export function createAdductionMachine(): Prop {
  return ({ pelvis, arms, legs }) => [
    ...createBase(-50, 14),
    ...createMachineSeat(pelvis, 30),
    ...createBackrest(pelvis),
    ...createWeightStack({ offsetCm: [0, 0, -50], heightCm: 125, yawDeg: 90 }),
    ...arms.flatMap(createSeatHandle),
    ...legs.flatMap(leg => createLegCarrier(leg, 'inner')),
  ];
}

/** The footplate's surface is at y = 8. */
export function createHipThrustMachine(): Prop {
  const leverPivot: Triple = [30, 8, -80];
  const backPivot: Triple = [0, 33, -44];
  return ({ pelvis }) => {
    const hipPad = transformPoint(pelvis, [0, 8, 15]);
    const plate = hipPad.clone().setX(40);
    return [
      ...createBase(-80, 60),
      createPad({ centerCm: [0, 5.5, 52], halfSizeCm: [30, 2.5, 20] }),
      createPad(
        { centerCm: [0, 42, -14.5], halfSizeCm: [22, 15, 3.5] },
        pelvis,
      ),
      createColumn(backPivot),
      createPivot(backPivot),
      createRoller(hipPad, 26),
      createRod([hipPad, offsetPoint(plate, [12, 0, 0])]),
      createPlate(plate, 19),
      createPivot(leverPivot),
      createLever([leverPivot, hipPad.clone().setX(30)]),
    ];
  };
}

function createLegCarrier(leg: Leg, padSurface: 'inner' | 'outer'): PropPart[] {
  // The x axis of a leg's bone frame points to the figure's right.
  const padXCm = (padSurface === 'inner' ? 8.5 : -8.5) * leg.side;
  const thigh = getBoneFrame(leg, 'upper');
  const sole = getSoleFrame(leg);
  const pivot = transformPoint(thigh, [0, 6, -21]);
  const elbow = transformPoint(thigh, [padXCm, 40, -21]);
  const pad = createPad(
    { centerCm: [padXCm, 41, -3], halfSizeCm: [3, 9, 11] },
    thigh,
  );
  return [
    pad,
    createPivot(pivot, Y_AXIS),
    createLever([pivot, elbow]),
    createLever([
      pad.shape.center,
      elbow,
      transformPoint(sole, [-padXCm, -2, -10]),
    ]),
    createPad({ centerCm: [0, -2, -5], halfSizeCm: [8, 1.8, 10] }, sole),
  ];
}
