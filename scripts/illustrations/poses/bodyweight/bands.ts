import type { PosedExercise } from '../../pose/types';
import { createBand } from '../../props/bands';

export const BAND_POSES: PosedExercise[] = [
  {
    slug: 'band-pull-apart',
    basePose: 'standing',
    camera: { yawDeg: 26, pitchDeg: 12, cropBelowCm: 56 },
    primaryMuscles: ['shoulders', 'traps'],
    props: [
      createBand({ anchors: ['leftHand', 'rightHand'], restLengthCm: 60 }),
    ],
    sharedPose: { arms: { poleDirection: [0, -1, -0.3] } },
    keyPoses: [
      { arms: { upperDirection: [0.08, -0.05, 1] } },
      { arms: { upperDirection: [1, -0.08, 0.27] } },
    ],
  },
];
