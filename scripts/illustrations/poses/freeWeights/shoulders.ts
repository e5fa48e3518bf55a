import type { ArmPose, PosedExercise } from '../../pose/types';
import { createDumbbells } from '../../props/dumbbells';
import { createMat } from '../../props/surroundings';
import { LIGHT_BARBELL, createHornHeldKettlebell } from './equipment';
import { AT_SIDES, AT_THIGHS, DUMBBELLS_AT_THIGHS, OVERHAND } from './grips';
import { BENT_OVER } from './stances';

const ELBOW_ON_WAIST: ArmPose = {
  space: 'local',
  upperDirection: [0.04, -1, 0.08],
  thumbDirection: [0, 1, 0],
};

export const SHOULDER_POSES: PosedExercise[] = [
  {
    slug: 'dumbbell-lateral-raise',
    basePose: 'standing',
    camera: { yawDeg: 24, pitchDeg: 8, cropBelowCm: 40 },
    primaryMuscles: ['shoulders'],
    props: [createDumbbells()],
    keyPoses: [
      { arms: AT_SIDES },
      {
        arms: {
          upperDirection: [1, -0.03, 0.15],
          lowerDirection: [1, -0.08, 0.42],
          thumbDirection: [0, 0.1, 1],
        },
      },
    ],
  },
  {
    slug: 'dumbbell-front-raise',
    basePose: 'standing',
    camera: { yawDeg: 46, pitchDeg: 14, cropBelowCm: 46 },
    primaryMuscles: ['shoulders'],
    props: [createDumbbells()],
    keyPoses: [
      { arms: DUMBBELLS_AT_THIGHS },
      {
        arms: {
          ...OVERHAND,
          upperDirection: [0.1, 0.12, 1],
          lowerDirection: [0.06, 0.2, 1],
          poleDirection: [1, -0.6, 0],
        },
      },
    ],
  },
  {
    slug: 'dumbbell-reverse-fly',
    basePose: 'standing',
    camera: { yawDeg: 20, pitchDeg: 14 },
    primaryMuscles: ['shoulders'],
    props: [createDumbbells()],
    sharedPose: {
      ...BENT_OVER,
      pitchDeg: 76,
      arms: { thumbDirection: [0, 0, 1] },
    },
    keyPoses: [
      {
        arms: {
          upperDirection: [0.05, -1, 0.05],
          lowerDirection: [-0.22, -1, 0.08],
          poleDirection: [1, 0, -0.2],
        },
      },
      {
        arms: {
          upperDirection: [1, 0.08, 0],
          lowerDirection: [1, -0.22, 0.12],
          poleDirection: [0, 1, -0.3],
        },
      },
    ],
  },
  {
    slug: 'barbell-upright-row',
    basePose: 'standing',
    camera: { yawDeg: 20, cropBelowCm: 46 },
    primaryMuscles: ['shoulders'],
    props: [LIGHT_BARBELL],
    keyPoses: [
      { arms: { ...AT_THIGHS, upperDirection: [0, -1, 0.23] } },
      {
        arms: {
          ...OVERHAND,
          targetCm: [19, 125, 18],
          poleDirection: [1, 0.4, 0],
          knuckleDirection: [-0.4, -1, 0.3],
        },
      },
    ],
    waivedChecks: ['barMidfootOffsetCm'],
  },
  {
    slug: 'kettlebell-halo',
    basePose: 'standing',
    camera: { yawDeg: 48, pitchDeg: 4, cropBelowCm: 88 },
    primaryMuscles: ['shoulders'],
    keyPoses: [
      {
        arms: { targetCm: [11, 143, 31], poleDirection: [0.3, -1, 0] },
        props: [createHornHeldKettlebell([0, 1, 0])],
      },
      {
        rightArm: { targetCm: [29, 160, -4], poleDirection: [0.6, -0.6, 1] },
        leftArm: { targetCm: [-16, 177, 4], poleDirection: [0.6, 1, 0.3] },
        props: [createHornHeldKettlebell([-0.4, 0.2, -1])],
      },
      {
        arms: { targetCm: [11, 160, -21], poleDirection: [0.7, 1, 0.6] },
        props: [createHornHeldKettlebell([0, -1, -0.9])],
      },
    ],
    thumbnailPoseIndex: 1,
  },
  {
    slug: 'side-lying-external-rotation',
    basePose: 'sideLying',
    camera: { yawDeg: -22, pitchDeg: 18 },
    primaryMuscles: [{ muscle: 'shoulders', side: 'left' }],
    props: [
      createDumbbells({ side: 'left' }),
      createMat({ startZCm: -26, endZCm: 46, halfWidthCm: 90 }),
    ],
    sharedPose: {
      spineSideBendDeg: -18,
      headRollDeg: -4,
      rightArm: {
        upperDirection: [1, -0.1, 0.1],
        lowerDirection: [-0.35, 1, 0],
        handShape: 'open',
        thumbDirection: [0, 0, -1],
      },
      rightLeg: {
        space: 'local',
        upperDirection: [0.05, -0.8, 0.6],
        lowerDirection: [0.02, -0.7, -0.7],
      },
      leftLeg: {
        space: 'local',
        upperDirection: [-0.18, -0.8, 0.6],
        lowerDirection: [-0.08, -0.7, -0.7],
      },
    },
    keyPoses: [
      { leftArm: { ...ELBOW_ON_WAIST, lowerDirection: [-0.6, 0, 0.8] } },
      { leftArm: { ...ELBOW_ON_WAIST, lowerDirection: [1, 0.15, 0.3] } },
    ],
  },
];
