import {
  SIDES,
  getDirection,
  toVector,
  translatePoint,
  type Triple,
} from '../geometry/math';
import {
  createBox,
  createCapsule,
  createCylinder,
  createPolyline,
  type BoxSpec,
} from '../geometry/primitives';
import { getHandleAxis } from '../skeleton/arm';
import {
  BAR_RADIUS_CM,
  createPart,
  getGripCenter,
  offsetPoint,
} from './components';
import type { Prop } from './types';

const PIVOT_Z_CM = -112;
const PIVOT_CM: Triple = [0, 6, PIVOT_Z_CM];
const BASE: BoxSpec = {
  centerCm: [0, 2.5, PIVOT_Z_CM],
  halfSizeCm: [13, 2.5, 11],
  roundingCm: 1.5,
};
const GRIP_TO_BAR_CM: Triple = [0, -10, 2];
const SHAFT_RADIUS_CM = 2;
const HANDLE_HALF_LENGTH_CM = 7;
const PIVOT_TO_PLATE_CM = 163;
const PIVOT_TO_TIP_CM = 180;
const PLATE = { radiusCm: 17, halfLengthCm: 4.5, roundingCm: 1.4 };

/** A barbell that pivots on the floor behind the figure, with a V handle. */
export function createLandmine(): Prop {
  const pivot = toVector(PIVOT_CM);
  return skeleton => {
    const hook = offsetPoint(getGripCenter(skeleton), GRIP_TO_BAR_CM);
    const axis = getDirection(pivot, hook);
    const tip = translatePoint(pivot, axis, PIVOT_TO_TIP_CM);
    const plate = translatePoint(pivot, axis, PIVOT_TO_PLATE_CM);
    const handles = skeleton.arms.map(arm => {
      const ends = SIDES.map(side =>
        translatePoint(
          arm.grip,
          getHandleAxis(arm),
          HANDLE_HALF_LENGTH_CM * side,
        ),
      );
      return createPolyline([hook, ...ends, hook], BAR_RADIUS_CM);
    });
    return [
      createPart('frame', createBox(BASE)),
      createPart('steel', createCapsule(pivot, tip, SHAFT_RADIUS_CM)),
      createPart('weight', createCylinder(plate, PLATE, axis)),
      ...handles.map(handle => createPart('weight', handle)),
    ];
  };
}
