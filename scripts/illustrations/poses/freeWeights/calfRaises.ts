import type { Pose, PosedExercise } from '../../pose/types';
import { createDumbbells } from '../../props/dumbbells';
import { MEDIUM_BARBELL, STANDING_MAT } from './equipment';
import { AT_SIDES, BACK_RACK } from './grips';

const HEELS_RAISED: Pose = {
  pelvisCm: [0, 102, 10],
  legs: { heelLiftDeg: 52 },
};

export const CALF_RAISE_POSES: PosedExercise[] = [
  {
    slug: 'dumbbell-calf-raise',
    basePose: 'standing',
    camera: { yawDeg: 126 },
    primaryMuscles: ['calves'],
    props: [createDumbbells(), STANDING_MAT],
    sharedPose: { arms: AT_SIDES },
    keyPoses: [{}, HEELS_RAISED],
  },
  {
    slug: 'barbell-calf-raise',
    basePose: 'standing',
    camera: { yawDeg: 134 },
    primaryMuscles: ['calves'],
    props: [MEDIUM_BARBELL, STANDING_MAT],
    sharedPose: { pitchDeg: 8, arms: BACK_RACK },
    keyPoses: [{ pelvisCm: [0, 94, 3] }, HEELS_RAISED],
  },
];
