import { SIDES, toVector } from '../geometry/math';
import {
  BAR_RADIUS_CM,
  createMirroredTubes,
  createPlate,
  getGripCenter,
  type TubeSpec,
} from './components';
import { moveParts } from './moveProp';
import type { Prop } from './types';

export const TRAP_BAR_HANDLE_X_CM = 31;
const PLATE = { offsetCm: 62, radiusCm: 22.5 };
const HALF_HEXAGON: TubeSpec = {
  radiusCm: 2,
  pathCm: [
    [0, 0, 36],
    [18, 0, 36],
    [48, 0, 0],
    [18, 0, -36],
    [0, 0, -36],
  ],
};
const HANDLE: TubeSpec = {
  radiusCm: BAR_RADIUS_CM,
  pathCm: [
    [TRAP_BAR_HANDLE_X_CM, 0, 20],
    [TRAP_BAR_HANDLE_X_CM, 0, -20],
  ],
};
const SLEEVE: TubeSpec = {
  radiusCm: 2.6,
  pathCm: [
    [48, 0, 0],
    [76, 0, 0],
  ],
};

/** A level hexagonal bar around the midpoint of the grips. */
export function createTrapBar(): Prop {
  const parts = [
    ...[HALF_HEXAGON, HANDLE, SLEEVE].flatMap(tube =>
      createMirroredTubes('steel', tube),
    ),
    ...SIDES.map(side =>
      createPlate(toVector([PLATE.offsetCm * side, 0, 0]), PLATE.radiusCm),
    ),
  ];
  return skeleton =>
    moveParts(parts, { offsetCm: getGripCenter(skeleton).toArray() });
}
