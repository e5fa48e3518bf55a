import type { KeyPose, PosedExercise } from '../../pose/types';
import { createDumbbells } from '../../props/dumbbells';
import { MEDIUM_BARBELL } from './equipment';
import { AT_SIDES, AT_THIGHS } from './grips';

const SHRUG: KeyPose[] = [
  { shoulderElevationCm: -3 },
  { shoulderElevationCm: 5.5 },
];

export const SHRUG_POSES: PosedExercise[] = [
  {
    slug: 'barbell-shrug',
    basePose: 'standing',
    camera: { yawDeg: 158, pitchDeg: 8, cropBelowCm: 40 },
    primaryMuscles: ['traps'],
    props: [MEDIUM_BARBELL],
    sharedPose: { arms: { ...AT_THIGHS, upperDirection: [0.18, -1, 0.21] } },
    keyPoses: SHRUG,
  },
  {
    slug: 'dumbbell-shrug',
    basePose: 'standing',
    camera: { yawDeg: 154, pitchDeg: 8, cropBelowCm: 48 },
    primaryMuscles: ['traps'],
    props: [createDumbbells()],
    sharedPose: { arms: AT_SIDES },
    keyPoses: SHRUG,
  },
];
