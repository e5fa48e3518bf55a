import { SIDES } from '../../geometry/math';
import type { ArmPose, Pose, PosedExercise } from '../../pose/types';
import { createSeat } from '../../props/benches';
import { createDumbbells } from '../../props/dumbbells';
import { createArcArrow, createArrow } from '../../props/motionArrows';
import {
  MEDIUM_BARBELL,
  OVERHEAD_KETTLEBELL,
  RACKED_KETTLEBELL,
} from './equipment';
import {
  BARBELL_OVERHEAD,
  HAND_ON_HIP,
  KETTLEBELL_RACK,
  OVERHAND,
  PRESS_RACK,
  UNDERHAND,
  VERTICAL_ARM,
} from './grips';
import { HIP_WIDTH_FEET } from './stances';

const BACKREST_PITCH_DEG = -8;
const UPRIGHT_BENCH = createSeat({ backrestPitchDeg: BACKREST_PITCH_DEG });
const ON_UPRIGHT_BENCH: Pose = {
  pitchDeg: BACKREST_PITCH_DEG,
  legs: { targetCm: [25, 0, 54], toeOutDeg: 14 },
};
const DUMBBELLS_AT_EARS: ArmPose = {
  ...OVERHAND,
  upperDirection: [1, -0.45, 0.35],
  lowerDirection: [-0.05, 1, 0],
};
const DUMBBELLS_OVERHEAD: ArmPose = {
  ...VERTICAL_ARM,
  upperDirection: [0.2, 1, 0.05],
  lowerDirection: [-0.12, 1, 0],
};

export const OVERHEAD_PRESS_POSES: PosedExercise[] = [
  {
    slug: 'barbell-overhead-press',
    basePose: 'standing',
    camera: { yawDeg: 36, cropBelowCm: 66 },
    primaryMuscles: ['shoulders'],
    props: [MEDIUM_BARBELL],
    keyPoses: [{ pitchDeg: -3, arms: PRESS_RACK }, { arms: BARBELL_OVERHEAD }],
  },
  {
    slug: 'seated-barbell-overhead-press',
    basePose: 'seated',
    camera: { yawDeg: 40 },
    primaryMuscles: ['shoulders'],
    props: [MEDIUM_BARBELL, UPRIGHT_BENCH],
    sharedPose: ON_UPRIGHT_BENCH,
    keyPoses: [{ arms: PRESS_RACK }, { arms: BARBELL_OVERHEAD }],
  },
  {
    slug: 'dumbbell-shoulder-press',
    basePose: 'standing',
    camera: { yawDeg: 20, cropBelowCm: 66 },
    primaryMuscles: ['shoulders'],
    props: [createDumbbells()],
    keyPoses: [{ arms: DUMBBELLS_AT_EARS }, { arms: DUMBBELLS_OVERHEAD }],
    thumbnailPoseIndex: 0,
  },
  {
    slug: 'seated-dumbbell-shoulder-press',
    basePose: 'seated',
    camera: { yawDeg: 34 },
    primaryMuscles: ['shoulders'],
    props: [createDumbbells(), UPRIGHT_BENCH],
    sharedPose: ON_UPRIGHT_BENCH,
    keyPoses: [{ arms: DUMBBELLS_AT_EARS }, { arms: DUMBBELLS_OVERHEAD }],
    thumbnailPoseIndex: 0,
  },
  {
    slug: 'arnold-press',
    basePose: 'standing',
    camera: { yawDeg: 18, pitchDeg: 10, cropBelowCm: 76 },
    primaryMuscles: ['shoulders'],
    props: [createDumbbells()],
    keyPoses: [
      {
        arms: {
          ...UNDERHAND,
          upperDirection: [-0.08, -0.8, 0.6],
          lowerDirection: [0, 1, 0.06],
        },
      },
      {
        arms: {
          upperDirection: [0.85, -0.1, 0.55],
          lowerDirection: [0, 1, 0],
          thumbDirection: [-0.9, 0, -0.7],
        },
        props: SIDES.map(side =>
          createArcArrow({
            centerCm: [44 * side, 186, 16],
            startOffsetCm: [-14 * side, 0, 0],
            quarterOffsetCm: [0, -3, 14],
            sweepDeg: 215,
          }),
        ),
      },
      { arms: DUMBBELLS_OVERHEAD },
    ],
    thumbnailPoseIndex: 1,
  },
  {
    slug: 'push-press',
    basePose: 'standing',
    camera: { yawDeg: 34, pitchDeg: 10 },
    primaryMuscles: ['shoulders'],
    props: [MEDIUM_BARBELL],
    keyPoses: [
      {
        pelvisCm: [0, 81, -6],
        legs: HIP_WIDTH_FEET,
        arms: PRESS_RACK,
        props: [createArrow({ startCm: [-48, 90, 0], endCm: [-48, 60, 0] })],
      },
      {
        pelvisCm: [0, 97, 0],
        headPitchDeg: -10,
        legs: { ...HIP_WIDTH_FEET, heelLiftDeg: 24, bendDeg: 22 },
        arms: {
          ...PRESS_RACK,
          targetCm: [30, 36, 12],
          poleDirection: [1, -0.6, 0.5],
        },
        props: [createArrow({ startCm: [-48, 55, 0], endCm: [-48, 105, 0] })],
      },
      { arms: BARBELL_OVERHEAD },
    ],
    thumbnailPoseIndex: 1,
  },
  {
    slug: 'kettlebell-overhead-press',
    basePose: 'standing',
    camera: { yawDeg: 20, pitchDeg: 10, cropBelowCm: 66 },
    primaryMuscles: [{ muscle: 'shoulders', side: 'right' }],
    sharedPose: { leftArm: HAND_ON_HIP },
    keyPoses: [
      { rightArm: KETTLEBELL_RACK, props: [RACKED_KETTLEBELL] },
      { rightArm: VERTICAL_ARM, props: [OVERHEAD_KETTLEBELL] },
    ],
  },
];
