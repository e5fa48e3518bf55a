import { createMat, createPlyoBox } from '../../props/surroundings';
import type { Prop } from '../../props/types';

export const PLANK_MAT = createMat({
  startZCm: -92,
  endZCm: 88,
  halfWidthCm: 40,
});
export const BENT_KNEE_MAT = createMat({ startZCm: -86, endZCm: 74 });
export const SUPINE_MAT = createMat({
  startZCm: -88,
  endZCm: 98,
  halfWidthCm: 36,
});
export const PRONE_MAT = createMat({ startZCm: -104, endZCm: 88 });
export const ALL_FOURS_MAT = createMat({ startZCm: -68, endZCm: 72 });
export const KNEELING_MAT = createMat({
  startZCm: -62,
  endZCm: 108,
  halfWidthCm: 38,
});
export const STANDING_MAT = createMat({
  startZCm: -32,
  endZCm: 40,
  halfWidthCm: 40,
});
export const SIDESTEP_MAT = createMat({
  startZCm: -30,
  endZCm: 36,
  halfWidthCm: 76,
});

/** Unlike a mat, a pad stays in the thumbnail crop, so a jump looks airborne. */
export function createLandingPad(lengthCm: number): Prop {
  return createPlyoBox({ centerCm: [0, -2, 4], sizeCm: [64, 4, lengthCm] });
}
