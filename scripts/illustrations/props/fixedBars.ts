import { Vector3 } from 'three';
import { SIDES } from '../geometry/math';
import { createBox, type BoxSize } from '../geometry/primitives';
import { createBar, createMirroredTubes, createPart } from './components';
import type { Prop } from './types';

const PULL_UP_BAR = { halfWidthCm: 62, radiusCm: 1.8 };
const BRACKET: BoxSize = { halfSizeCm: [2.6, 11, 2.6], roundingCm: 1.5 };
const BRACKET_OFFSET_CM = { x: 58, y: 6 };
const DIP_BAR_RADIUS_CM = 2.1;
const DIP_BAR_X_CM = 28;

interface DipBarOptions {
  heightCm: number;
  halfLengthCm?: number;
}

/** A bar along x at z = 0. */
export function createPullUpBar({ heightCm }: { heightCm: number }): Prop {
  const { halfWidthCm, radiusCm } = PULL_UP_BAR;
  const { x, y } = BRACKET_OFFSET_CM;
  return () => [
    createBar(new Vector3(0, heightCm, 0), halfWidthCm, radiusCm),
    ...SIDES.map(side =>
      createPart(
        'frame',
        createBox({ ...BRACKET, centerCm: [x * side, heightCm + y, 0] }),
      ),
    ),
  ];
}

/** Parallel bars along z; the grip target is [DIP_BAR_X_CM, heightCm, 0]. */
export function createDipBars({
  heightCm,
  halfLengthCm = 36,
}: DipBarOptions): Prop {
  return () =>
    createMirroredTubes('pad', {
      radiusCm: DIP_BAR_RADIUS_CM,
      pathCm: [
        [DIP_BAR_X_CM, DIP_BAR_RADIUS_CM, -halfLengthCm],
        [DIP_BAR_X_CM, heightCm, -halfLengthCm],
        [DIP_BAR_X_CM, heightCm, halfLengthCm],
        [DIP_BAR_X_CM, DIP_BAR_RADIUS_CM, halfLengthCm],
      ],
    });
}
