import { SIDES } from '../../geometry/math';
import { createLoadedBar } from '../barbell';
import { getGripCenter } from '../components';
import type { Prop, PropPart } from '../types';
import { createPad } from './pads';
import { createFramePair, createFrameTube, createRod } from './structure';

const RAIL_X_CM = 55;
const RAIL_RADIUS_CM = 1.2;
const UPRIGHT_OFFSET_CM = 13;
const PLATE_RADIUS_CM = 16;
const CATCH = { lowestYCm: 50, spacingCm: 18, radiusCm: 1.2 };

/** The rails pass through the bar, so the grips' z must match in all poses. */
export function createSmithMachine({ heightCm }: { heightCm: number }): Prop {
  return skeleton => {
    const bar = getGripCenter(skeleton);
    const uprightZCm = bar.z - UPRIGHT_OFFSET_CM;
    const rails = SIDES.map(side => RAIL_X_CM * side).flatMap(x => [
      createRod(
        [
          [x, 3, bar.z],
          [x, heightCm, bar.z],
        ],
        RAIL_RADIUS_CM,
      ),
      createPad({ centerCm: [x, bar.y, bar.z], halfSizeCm: [3.5, 8, 3.5] }),
      ...createCatches(x, uprightZCm, heightCm),
    ]);
    return [
      ...createFramePair([
        [RAIL_X_CM, 3, bar.z - 38],
        [RAIL_X_CM, 3, bar.z + 30],
      ]),
      ...createFramePair([
        [RAIL_X_CM, 3, uprightZCm],
        [RAIL_X_CM, heightCm, uprightZCm],
        [RAIL_X_CM, heightCm, bar.z],
        [0, heightCm, bar.z],
      ]),
      ...rails,
      ...createLoadedBar(bar, PLATE_RADIUS_CM),
    ];
  };
}

function createCatches(xCm: number, zCm: number, heightCm: number): PropPart[] {
  const count = Math.floor((heightCm - CATCH.lowestYCm) / CATCH.spacingCm);
  return Array.from({ length: count }, (_, index) => {
    const yCm = CATCH.lowestYCm + index * CATCH.spacingCm;
    return createFrameTube(
      [
        [xCm, yCm, zCm],
        [xCm, yCm + 3, zCm + 8],
      ],
      CATCH.radiusCm,
    );
  });
}
