import { SIDES } from '../geometry/math';
import { createBox } from '../geometry/primitives';
import { createPart } from './components';
import type { Prop } from './types';

const OPENING = { halfWidthCm: 49, heightCm: 192 };
const FRAME = { halfWidthCm: 4, halfDepthCm: 2.5, roundingCm: 0.8 };

interface DoorwayOptions {
  centerZCm: number;
}

/** A door frame that is perpendicular to the z axis. */
export function createDoorway({ centerZCm }: DoorwayOptions): Prop {
  const { halfWidthCm, halfDepthCm, roundingCm } = FRAME;
  const postXCm = OPENING.halfWidthCm + halfWidthCm;
  const postYCm = OPENING.heightCm / 2 + halfWidthCm;
  const posts = SIDES.map(side =>
    createBox({
      centerCm: [postXCm * side, postYCm, centerZCm],
      halfSizeCm: [halfWidthCm, postYCm, halfDepthCm],
      roundingCm,
    }),
  );
  const lintel = createBox({
    centerCm: [0, OPENING.heightCm + halfWidthCm, centerZCm],
    halfSizeCm: [postXCm, halfWidthCm, halfDepthCm],
    roundingCm,
  });
  return () => [...posts, lintel].map(shape => createPart('frame', shape));
}
