// Equipment set-ups that several free-weight exercises share.
import type { Triple } from '../../geometry/math';
import type { Pose } from '../../pose/types';
import { createBarbell } from '../../props/barbell';
import { createBench, createInclineBench } from '../../props/benches';
import {
  createKettlebell,
  createTwoHandKettlebell,
} from '../../props/kettlebells';
import { createMat } from '../../props/surroundings';
import type { Prop } from '../../props/types';

const HORN_GRIP_OFFSET_CM = 6;
const INCLINE_PITCH_DEG = -52;

/** The radius of a full-size plate, and so the height of a bar on the floor. */
export const FLOOR_BAR_HEIGHT_CM = 22.5;
export const HEAVY_BARBELL = createBarbell({
  plateRadiusCm: FLOOR_BAR_HEIGHT_CM,
});
export const MEDIUM_BARBELL = createBarbell({ plateRadiusCm: 17 });
export const LIGHT_BARBELL = createBarbell({ plateRadiusCm: 13 });

export const HANGING_KETTLEBELL = createTwoHandKettlebell({
  bellDirection: [0, -1, 0],
});
// In both positions the bell rests on the back of the right forearm.
export const RACKED_KETTLEBELL = createKettlebell({
  side: 'right',
  bellDirection: [-0.85, -0.52, 0.08],
});
export const OVERHEAD_KETTLEBELL = createKettlebell({
  side: 'right',
  bellDirection: [-0.62, -0.68, -0.4],
});

/** Shows the floor under raised heels. */
export const STANDING_MAT = createMat({ startZCm: -18, endZCm: 32 });

export const FLAT_BENCH = createBench({ startZCm: -88, endZCm: 18 });
export const ON_FLAT_BENCH: Pose = {
  pelvisCm: [0, 54, 0],
  headPitchDeg: -8,
  legs: { targetCm: [27, 0, 48], toeOutDeg: 12, poleDirection: [0.25, 1, 0.6] },
};

export const INCLINE_BENCH = createInclineBench({
  backrestPitchDeg: INCLINE_PITCH_DEG,
});
export const ON_INCLINE_BENCH: Pose = {
  pitchDeg: INCLINE_PITCH_DEG,
  legs: { targetCm: [26, 0, 54], toeOutDeg: 14 },
};

export function createHornHeldKettlebell(bellDirection: Triple): Prop {
  return createTwoHandKettlebell({
    bellDirection,
    gripOffsetCm: HORN_GRIP_OFFSET_CM,
  });
}
