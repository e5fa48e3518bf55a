import type { PosedExercise } from '../../pose/types';
import { createPullUpBar } from '../../props/fixedBars';

export const HANGING_POSES: PosedExercise[] = [
  {
    slug: 'pull-up',
    basePose: 'hanging',
    camera: { yawDeg: 158, pitchDeg: 3 },
    primaryMuscles: ['lats'],
    props: [createPullUpBar({ heightCm: 225 })],
    sharedPose: {
      arms: {
        targetCm: [34, 225, 0],
        poleDirection: [0.7, -1, 0.4],
        thumbDirection: [-1, 0, 0],
      },
    },
    keyPoses: [
      { pelvisCm: [0, 115, -2], arms: { bendDeg: 10 } },
      { pelvisCm: [0, 173, -6], pitchDeg: -12, headPitchDeg: -5 },
    ],
  },
];
