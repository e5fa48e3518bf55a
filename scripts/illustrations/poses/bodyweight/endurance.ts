import type { Highlight, Pose, PosedExercise } from '../../pose/types';
import { createMarkerCone } from '../../props/markerCone';
import {
  createBackpack,
  createSlope,
  createTrekkingPoles,
} from '../../props/hikingGear';
import { createWaves } from '../../props/waves';
import {
  REAR_FOOT,
  createArm,
  createHeelContact,
  createLeg,
  createOpenArm,
} from './limbs';
import { alternateSides } from './swapSides';

const STRIDE_MUSCLES: Highlight[] = ['quads', 'glutes', 'calves'];
const SLOPE_DEG = 14;

const SPRINT: Pose = {
  pelvisCm: [0, 86, 0],
  pitchDeg: 30,
  headPitchDeg: -18,
  rightLeg: createLeg(72, -28, 5),
  leftLeg: { ...REAR_FOOT, targetCm: [8, 0, -48], heelLiftDeg: 56 },
  leftArm: createArm(50, 140),
  rightArm: createArm(-78, 0),
};

export const ENDURANCE_POSES: PosedExercise[] = [
  {
    slug: 'running',
    basePose: 'running',
    camera: { yawDeg: 74 },
    primaryMuscles: STRIDE_MUSCLES,
    keyPoses: alternateSides({
      isAirborne: true,
      rightLeg: createLeg(52, -8, 5),
      leftLeg: createLeg(-26, -72, 35),
      leftArm: createArm(30, 128),
      rightArm: createArm(-48, 42),
    }),
    thumbnailPoseIndex: 0,
  },
  {
    slug: 'walking',
    basePose: 'running',
    camera: { yawDeg: 70 },
    primaryMuscles: STRIDE_MUSCLES,
    sharedPose: { pelvisCm: [0, 90, 0], pitchDeg: 2, headPitchDeg: -2 },
    keyPoses: alternateSides({
      rightLeg: { ...createHeelContact([8, 0, 29], 20), bendDeg: 5 },
      leftLeg: { targetCm: [8, 0, -27], heelLiftDeg: 30 },
      leftArm: createOpenArm(18, 42),
      rightArm: createOpenArm(-22, -8),
    }),
    thumbnailPoseIndex: 0,
  },
  {
    slug: 'hiking',
    basePose: 'running',
    camera: { yawDeg: 80 },
    primaryMuscles: STRIDE_MUSCLES,
    props: [
      createSlope(SLOPE_DEG),
      createTrekkingPoles(SLOPE_DEG),
      createBackpack(),
    ],
    sharedPose: { pelvisCm: [0, 104, 72], pitchDeg: 13 },
    keyPoses: alternateSides({
      rightLeg: { targetCm: [10, 28, 112], surfacePitchDeg: -SLOPE_DEG },
      leftLeg: {
        targetCm: [10, 12, 48],
        surfacePitchDeg: -SLOPE_DEG,
        heelLiftDeg: 30,
        bendDeg: 8,
      },
      leftArm: createArm(42, 100),
      rightArm: createArm(-12, 70),
    }),
    thumbnailPoseIndex: 0,
  },
  {
    slug: 'shuttle-run',
    basePose: 'running',
    camera: { yawDeg: 70, pitchDeg: 8 },
    primaryMuscles: STRIDE_MUSCLES,
    props: [createMarkerCone([-20, 0, -84]), createMarkerCone([-20, 0, 108])],
    keyPoses: [
      SPRINT,
      {
        pelvisCm: [0, 54, 22],
        pitchDeg: 62,
        spineFlexionDeg: 10,
        spineTwistDeg: 22,
        headPitchDeg: -30,
        leftLeg: { targetCm: [20, 0, 62], toeOutDeg: 12 },
        rightLeg: { ...REAR_FOOT, targetCm: [12, 0, -46] },
        rightArm: { targetCm: [18, 13, 78], handShape: 'open' },
        leftArm: createArm(-95, -40),
      },
    ],
  },
  {
    slug: 'swimming',
    basePose: 'hanging',
    camera: { yawDeg: 100, pitchDeg: 18 },
    primaryMuscles: ['lats', 'shoulders'],
    props: [createWaves({ heightCm: 58 })],
    sharedPose: {
      pelvisCm: [0, 56, 0],
      pitchDeg: 86,
      arms: { handShape: 'open' },
    },
    keyPoses: [
      {
        spineTwistDeg: -38,
        headYawDeg: -40,
        leftArm: createOpenArm(90),
        rightArm: {
          upperDirection: [0.3, 1, -0.15],
          lowerDirection: [0.3, -0.35, 1],
        },
        rightLeg: createLeg(-76, -84, 65),
        leftLeg: createLeg(-90, -110, 65),
      },
      {
        spineTwistDeg: 30,
        headYawDeg: -24,
        rightArm: createOpenArm(72, 50),
        leftArm: {
          upperDirection: [0.3, 1, -0.5],
          lowerDirection: [0.3, -0.3, -1],
        },
        rightLeg: createLeg(-90, -118, 65),
        leftLeg: createLeg(-76, -78, 65),
      },
    ],
    thumbnailPoseIndex: 0,
  },
];
