import type { ArmPose, Highlight, PosedExercise } from '../../pose/types';
import { createBench } from '../../props/benches';
import { createDumbbells } from '../../props/dumbbells';
import { createKettlebell } from '../../props/kettlebells';
import { createLandmine } from '../../props/landmine';
import { moveProp } from '../../props/moveProp';
import { createRackedBar } from '../../props/rackedBar';
import { createMat } from '../../props/surroundings';
import {
  FLOOR_BAR_HEIGHT_CM,
  HEAVY_BARBELL,
  INCLINE_BENCH,
  MEDIUM_BARBELL,
} from './equipment';
import { HANGING_NEUTRAL, OVERHAND } from './grips';
import { BENT_OVER, HIP_WIDTH_FEET, REAR_LEG, SQUAT_FEET } from './stances';

const UPPER_BACK: Highlight[] = ['lats', 'traps'];
const ROW_TOP: ArmPose = {
  space: 'local',
  upperDirection: [0.2, -0.62, -0.75],
  lowerDirection: [0.1, -0.25, 0.95],
  thumbDirection: [0, 1, 0.3],
};
const INVERTED_ROW_BAR = { heightCm: 88, zCm: -14 };

export const ROW_POSES: PosedExercise[] = [
  {
    slug: 'bent-over-barbell-row',
    basePose: 'standing',
    camera: { yawDeg: 128, pitchDeg: 16 },
    primaryMuscles: UPPER_BACK,
    props: [MEDIUM_BARBELL],
    sharedPose: { ...BENT_OVER, arms: OVERHAND },
    keyPoses: [
      { arms: { upperDirection: [0.15, -1, -0.08] } },
      { arms: { targetCm: [28, 84, 6], poleDirection: [0.5, 0.8, -1] } },
    ],
  },
  {
    slug: 'pendlay-row',
    basePose: 'standing',
    camera: { yawDeg: 50, pitchDeg: 20 },
    primaryMuscles: UPPER_BACK,
    props: [HEAVY_BARBELL],
    sharedPose: {
      pelvisCm: [0, 80, -26],
      pitchDeg: 88,
      spineFlexionDeg: -6,
      headPitchDeg: -10,
      legs: HIP_WIDTH_FEET,
      arms: OVERHAND,
    },
    keyPoses: [
      { arms: { targetCm: [31, FLOOR_BAR_HEIGHT_CM, 13], bendDeg: 0 } },
      { arms: { targetCm: [31, 66, 9], poleDirection: [0.8, 1, -0.6] } },
    ],
    thumbnailPoseIndex: 0,
  },
  {
    slug: 't-bar-row',
    basePose: 'standing',
    camera: { yawDeg: 104, pitchDeg: 14 },
    primaryMuscles: UPPER_BACK,
    props: [createLandmine()],
    sharedPose: {
      ...BENT_OVER,
      pelvisCm: [0, 81, -22],
      pitchDeg: 60,
      legs: SQUAT_FEET,
      arms: { thumbDirection: [0, 0.4, 1] },
    },
    keyPoses: [
      { arms: { targetCm: [7, 46, 23] } },
      { arms: { targetCm: [7, 78, 14], poleDirection: [0.7, 0.6, -1] } },
    ],
    thumbnailPoseIndex: 0,
  },
  {
    slug: 'single-arm-dumbbell-row',
    basePose: 'kneeling',
    camera: { yawDeg: 104, pitchDeg: 16 },
    primaryMuscles: UPPER_BACK,
    props: [
      createDumbbells({ side: 'right' }),
      moveProp(createBench({ startZCm: -48, endZCm: 72 }), {
        offsetCm: [12, 0, 0],
      }),
    ],
    sharedPose: {
      pelvisCm: [0, 91, 0],
      pitchDeg: 78,
      headPitchDeg: -8,
      leftLeg: {
        upperDirection: [0.04, -1, 0.14],
        lowerDirection: [0, 0, -1],
        plantarFlexionDeg: 60,
      },
      rightLeg: { targetCm: [28, 0, 4], toeOutDeg: 12 },
      leftArm: { targetCm: [15, 43, 50], handShape: 'flat' },
    },
    keyPoses: [{ rightArm: HANGING_NEUTRAL }, { rightArm: ROW_TOP }],
  },
  {
    slug: 'bent-over-dumbbell-row',
    basePose: 'standing',
    camera: { yawDeg: 114, pitchDeg: 16 },
    primaryMuscles: UPPER_BACK,
    props: [createDumbbells()],
    sharedPose: BENT_OVER,
    keyPoses: [{ arms: HANGING_NEUTRAL }, { arms: ROW_TOP }],
  },
  {
    slug: 'chest-supported-dumbbell-row',
    basePose: 'seated',
    camera: { yawDeg: 112, pitchDeg: 14 },
    primaryMuscles: UPPER_BACK,
    props: [
      createDumbbells(),
      moveProp(INCLINE_BENCH, { offsetCm: [0, 0, 0], yawDeg: 180 }),
    ],
    sharedPose: {
      pelvisCm: [0, 75, 27],
      pitchDeg: 48,
      legs: {
        targetCm: [36, 0, -16],
        heelLiftDeg: 40,
        toeOutDeg: 14,
        poleDirection: [0.6, -0.5, 1],
      },
    },
    keyPoses: [
      { arms: { ...HANGING_NEUTRAL, upperDirection: [0.14, -1, 0] } },
      { arms: ROW_TOP },
    ],
    thumbnailPoseIndex: 0,
  },
  {
    slug: 'kettlebell-row',
    basePose: 'standing',
    camera: { yawDeg: 102, pitchDeg: 14 },
    primaryMuscles: UPPER_BACK,
    props: [createKettlebell({ side: 'right', bellDirection: [0, -1, 0] })],
    sharedPose: {
      pelvisCm: [0, 75, -14],
      pitchDeg: 66,
      headPitchDeg: -10,
      leftLeg: { targetCm: [15, 0, 34], toeOutDeg: 0 },
      rightLeg: { ...REAR_LEG, targetCm: [15, 0, -56], heelLiftDeg: 35 },
      leftArm: {
        upperDirection: [-0.1, -1, -0.4],
        lowerDirection: [-0.75, -0.15, 0.65],
      },
    },
    keyPoses: [
      {
        rightArm: { ...HANGING_NEUTRAL, lowerDirection: [0, -1, 0.15] },
        spineTwistDeg: -6,
      },
      { rightArm: ROW_TOP, spineTwistDeg: -8 },
    ],
    thumbnailPoseIndex: 0,
  },
  {
    slug: 'renegade-row',
    basePose: 'prone',
    camera: { yawDeg: 72, pitchDeg: 16 },
    primaryMuscles: ['lats', 'abs', 'obliques'],
    props: [
      createDumbbells(),
      createMat({ startZCm: -92, endZCm: 70, halfWidthCm: 40 }),
    ],
    sharedPose: {
      pelvisCm: [0, 51, 0],
      pitchDeg: 66,
      legs: { targetCm: [24, 0, -80], heelLiftDeg: 62, bendDeg: 0 },
      arms: { targetCm: [20, 7.4, 38], bendDeg: 2, thumbDirection: [0, 0, 1] },
    },
    keyPoses: [{}, { rightArm: ROW_TOP }],
  },
  {
    slug: 'inverted-row',
    basePose: 'supine',
    camera: { yawDeg: 136, pitchDeg: 3 },
    primaryMuscles: UPPER_BACK,
    props: [createRackedBar(INVERTED_ROW_BAR)],
    sharedPose: {
      legs: {
        space: 'local',
        upperDirection: [0, -1, 0],
        poleDirection: [0, 0, 1],
      },
      arms: {
        ...OVERHAND,
        targetCm: [30, INVERTED_ROW_BAR.heightCm, INVERTED_ROW_BAR.zCm],
        poleDirection: [0.8, -1, 0.2],
      },
    },
    keyPoses: [
      { pelvisCm: [0, 25, 0], pitchDeg: -77.5 },
      { pelvisCm: [0, 52.5, 11], pitchDeg: -58 },
    ],
    thumbnailPoseIndex: 0,
  },
];
