import { SIDES, toVector } from '../geometry/math';
import { createPost } from './benches';
import { createBar } from './components';
import { moveParts } from './moveProp';
import type { Prop } from './types';

const UPRIGHT = { xCm: 56, halfWidthCm: 2.8, aboveBarCm: 14, behindBarCm: 4 };
const SLEEVE = { offsetCm: 71, halfWidthCm: 9, radiusCm: 2.6 };
// Turns each upright's foot to run along z.
const UPRIGHT_YAW_DEG = 90;

interface RackedBarOptions {
  heightCm: number;
  zCm: number;
}

/** An unloaded barbell on two squat stands. */
export function createRackedBar({ heightCm, zCm }: RackedBarOptions): Prop {
  const upright = createPost(0, {
    heightCm: heightCm + UPRIGHT.aboveBarCm,
    halfWidthCm: UPRIGHT.halfWidthCm,
  });
  const ends = SIDES.flatMap(side => [
    ...moveParts(upright, {
      offsetCm: [UPRIGHT.xCm * side, 0, zCm - UPRIGHT.behindBarCm],
      yawDeg: UPRIGHT_YAW_DEG,
    }),
    createBar(
      toVector([SLEEVE.offsetCm * side, heightCm, zCm]),
      SLEEVE.halfWidthCm,
      SLEEVE.radiusCm,
    ),
  ]);
  return () => [
    createBar(toVector([0, heightCm, zCm]), SLEEVE.offsetCm),
    ...ends,
  ];
}
