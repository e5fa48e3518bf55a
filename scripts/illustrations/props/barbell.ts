import type { Vector3 } from 'three';
import { SIDES } from '../geometry/math';
import { createCylinder } from '../geometry/primitives';
import {
  createBar,
  createPart,
  createPlate,
  getGripCenter,
  offsetPoint,
} from './components';
import type { Prop, PropPart } from './types';

const HALF_WIDTH_CM = 66;
const PLATE_OFFSET_CM = 67;
const SLEEVE_OFFSET_CM = 72;
const SLEEVE = { radiusCm: 2.6, halfLengthCm: 12, roundingCm: 0.8 };

/** A bar parallel to the x axis, through the midpoint of the grips. */
export function createBarbell({ plateRadiusCm = 20 } = {}): Prop {
  return skeleton =>
    createLoadedBar(getGripCenter(skeleton), plateRadiusCm).map(part => ({
      ...part,
      isBarbell: true,
    }));
}

export function createLoadedBar(
  center: Vector3,
  plateRadiusCm: number,
): PropPart[] {
  const ends = SIDES.flatMap(side => {
    const sleeve = offsetPoint(center, [SLEEVE_OFFSET_CM * side, 0, 0]);
    const plate = offsetPoint(center, [PLATE_OFFSET_CM * side, 0, 0]);
    return [
      createPart('steel', createCylinder(sleeve, SLEEVE)),
      createPlate(plate, plateRadiusCm),
    ];
  });
  return [createBar(center, HALF_WIDTH_CM), ...ends];
}
