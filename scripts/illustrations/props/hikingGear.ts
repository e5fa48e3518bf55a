import { MathUtils, Vector3 } from 'three';
import {
  createPitchedFrame,
  getDirection,
  translatePoint,
} from '../geometry/math';
import { createBox, createCapsule, type BoxSpec } from '../geometry/primitives';
import { createPart } from './components';
import type { Prop } from './types';

const GROUND: BoxSpec = {
  centerCm: [0, -2, 82],
  halfSizeCm: [38, 2, 72],
  roundingCm: 1.5,
};
const POLE = { radiusCm: 1.1, aboveGripCm: 8, tipBehindGripCm: 22, tipXCm: 30 };
// Both boxes are in the chest frame.
const PACK: BoxSpec = {
  centerCm: [0, -17, -20],
  halfSizeCm: [15, 22, 10],
  roundingCm: 7,
};
const PACK_LID: BoxSpec = {
  centerCm: [0, 5, -20],
  halfSizeCm: [16, 5, 10.5],
  roundingCm: 4.5,
};

/** Ground that rises from the origin along +z. */
export function createSlope(slopeDeg: number): Prop {
  const frame = createPitchedFrame([0, 0, 0], -slopeDeg);
  return () => [createPart('mat', createBox(GROUND, frame))];
}

/** One pole from each fist to the ground of createSlope(slopeDeg). */
export function createTrekkingPoles(slopeDeg: number): Prop {
  const gradient = Math.tan(MathUtils.degToRad(slopeDeg));
  return ({ arms }) =>
    arms.map(({ grip, side }) => {
      const tipZCm = grip.z - POLE.tipBehindGripCm;
      const tip = new Vector3(POLE.tipXCm * side, tipZCm * gradient, tipZCm);
      const top = translatePoint(
        grip,
        getDirection(tip, grip),
        POLE.aboveGripCm,
      );
      return createPart('accent', createCapsule(tip, top, POLE.radiusCm));
    });
}

export function createBackpack(): Prop {
  return ({ chest }) => [
    createPart('pad', createBox(PACK, chest)),
    createPart('weight', createBox(PACK_LID, chest)),
  ];
}
