import { SIDES, mirrorTriple, type Triple } from '../geometry/math';
import { createPolyline } from '../geometry/primitives';
import {
  BAR_RADIUS_CM,
  createBar,
  createPart,
  createPlate,
  getGripCenter,
  offsetPoint,
} from './components';
import type { Prop } from './types';

const PLATE = { offsetCm: 47, radiusCm: 11.5 };
const SLEEVE = { offsetCm: 52, halfWidthCm: 5, radiusCm: 2.4 };
// The left half of the shaft. It crosses its axis at the grip, x = 17.
const SHAFT_PATH_CM: readonly Triple[] = [
  [0, -2, 0],
  [4, -2, 0],
  [10, 2.5, 0],
  [26, -3, 0],
  [32, 0, 0],
  [PLATE.offsetCm, 0, 0],
];

/** A short cambered (EZ) bar through the midpoint of the grips. */
export function createCurlBar(): Prop {
  return skeleton => {
    const center = getGripCenter(skeleton);
    return SIDES.flatMap(side => {
      const shaft = SHAFT_PATH_CM.map(point =>
        offsetPoint(center, mirrorTriple(point, side)),
      );
      const plate = offsetPoint(center, [PLATE.offsetCm * side, 0, 0]);
      const sleeve = offsetPoint(center, [SLEEVE.offsetCm * side, 0, 0]);
      return [
        createPart('steel', createPolyline(shaft, BAR_RADIUS_CM)),
        createPlate(plate, PLATE.radiusCm),
        createBar(sleeve, SLEEVE.halfWidthCm, SLEEVE.radiusCm),
      ];
    });
  };
}
