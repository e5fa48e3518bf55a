import { getMidpoint, type Triple } from '../geometry/math';
import { createMirroredTubes, createRoller, offsetPoint } from './components';
import type { Prop } from './types';

const ANKLE_TO_ROLLER_CM: Triple = [0, 9, 5];
const BRACKET = { xCm: 24, halfLengthCm: 11, radiusCm: 2 };

/** A padded roller, fixed to the floor, over the ankles of a kneeling figure. */
export function createAnkleAnchor(): Prop {
  return ({ legs: [left, right] }) => {
    const center = offsetPoint(
      getMidpoint(left.end, right.end),
      ANKLE_TO_ROLLER_CM,
    );
    const { xCm, halfLengthCm, radiusCm } = BRACKET;
    return [
      createRoller(center),
      ...createMirroredTubes('steel', {
        radiusCm,
        pathCm: [
          [xCm, radiusCm, center.z - halfLengthCm],
          [xCm, center.y, center.z],
          [xCm, radiusCm, center.z + halfLengthCm],
        ],
      }),
    ];
  };
}
