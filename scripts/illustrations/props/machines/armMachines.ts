// Seated machines whose levers pivot in line with the elbows or shoulders.
import { Vector3 } from 'three';
import { Z_AXIS, toVector, translatePoint } from '../../geometry/math';
import { createCylinder } from '../../geometry/primitives';
import type { Arm } from '../../skeleton/arm';
import { createPart, createPlate } from '../components';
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
  createFrameTube,
  createLever,
  createPivot,
  createRod,
} from './structure';
import { STACK_HALF_SPAN_CM, createWeightStack } from './weightStack';

const CAM = { xCm: 33, radiusCm: 10 };
const STACK_Z_CM = 82;
const ARM_ROLLER = { radiusCm: 5.5, halfLengthCm: 11, roundingCm: 2 };
const SHOULDER_PIVOT_Z_CM = -24;

/** A preacher curl or triceps extension machine, with its cam on the left. */
export function createElbowMachine({
  padLengthCm,
}: {
  padLengthCm: number;
}): Prop {
  return ({ pelvis, arms: [arm] }) => {
    const cam = arm.middle.clone().setX(CAM.xCm);
    const leverEnd = arm.grip.clone().setX(CAM.xCm);
    return [
      ...createBase(-10, 34),
      ...createMachineSeat(pelvis),
      ...createPadOnColumn(
        {
          centerCm: [0, 34 - padLengthCm / 2, -9],
          halfSizeCm: [26, padLengthCm / 2, 3.5],
        },
        centerFrame(getBoneFrame(arm, 'upper')),
      ),
      ...createWeightStack({
        offsetCm: [CAM.xCm, 0, STACK_Z_CM],
        heightCm: 125,
      }),
      createFrameTube([cam, cam.clone().setZ(STACK_Z_CM - STACK_HALF_SPAN_CM)]),
      createPlate(cam, CAM.radiusCm),
      createLever([cam, leverEnd]),
      createRod([leverEnd, leverEnd.clone().setX(-28)]),
    ];
  };
}

export function createLateralRaiseMachine(): Prop {
  return ({ pelvis, arms }) => [
    ...createBase(-38, 20),
    ...createMachineSeat(pelvis),
    ...createBackrest(pelvis, 56),
    ...createWeightStack({ offsetCm: [0, 0, -38], heightCm: 140, yawDeg: 90 }),
    ...arms.flatMap(createShoulderLever),
  ];
}

function createShoulderLever({ root, upperDirection, side }: Arm): PropPart[] {
  const outward = new Vector3(
    -upperDirection.y,
    upperDirection.x,
    0,
  ).multiplyScalar(side);
  const roller = translatePoint(root, upperDirection, 26).addScaledVector(
    outward,
    10,
  );
  const pivot = root.clone().setZ(SHOULDER_PIVOT_Z_CM);
  return [
    createFrameTube([pivot, pivot.clone().setZ(-38)]),
    createPivot(pivot, Z_AXIS),
    createLever([pivot, roller.clone().setZ(SHOULDER_PIVOT_Z_CM), roller]),
    createPart('pad', createCylinder(roller, ARM_ROLLER, toVector(Z_AXIS))),
  ];
}
