import type { PosedExercise } from '../../pose/types';
import { createRowingMachine } from '../../props/machines/rowingMachine';
import { createStationaryBike } from '../../props/machines/stationaryBike';
import { createTreadmill } from '../../props/machines/treadmill';

export const CARDIO_POSES: PosedExercise[] = [
  {
    slug: 'rowing-machine',
    basePose: 'seated',
    camera: { yawDeg: 102, pitchDeg: 10 },
    primaryMuscles: ['lats', 'quads'],
    props: [createRowingMachine()],
    sharedPose: {
      legs: {
        targetCm: [12, 32, 62],
        toeOutDeg: 0,
        surfacePitchDeg: -45,
        poleDirection: [0, 1, 0],
      },
      arms: { thumbDirection: [-1, 0, 0] },
    },
    keyPoses: [
      {
        pelvisCm: [0, 47.5, 8],
        pitchDeg: 22,
        spineFlexionDeg: 6,
        headPitchDeg: -24,
        legs: { heelLiftDeg: 14 },
        arms: { upperDirection: [0.04, -0.27, 1], poleDirection: [1, -0.5, 0] },
      },
      {
        pelvisCm: [0, 48, -37],
        pitchDeg: -22,
        headPitchDeg: 16,
        legs: { bendDeg: 8 },
        arms: { targetCm: [20, 78, -27], poleDirection: [0.5, -0.3, -1] },
      },
    ],
    thumbnailPoseIndex: 0,
  },
  {
    slug: 'stationary-bike',
    basePose: 'seated',
    camera: { yawDeg: 72 },
    primaryMuscles: ['quads', 'calves'],
    props: [createStationaryBike()],
    sharedPose: {
      pelvisCm: [0, 106, -25],
      pitchDeg: 28,
      spineFlexionDeg: 10,
      headPitchDeg: -24,
      arms: {
        targetCm: [21, 114, 50],
        poleDirection: [0.4, -1, -0.5],
        thumbDirection: [-1, 0, 0],
      },
      legs: { poleDirection: [0, 0.3, 1] },
    },
    keyPoses: [
      {
        rightLeg: { targetCm: [15, 47, -7], toeOutDeg: 0, surfacePitchDeg: 20 },
        leftLeg: { targetCm: [15, 16, 7], toeOutDeg: 0, surfacePitchDeg: 8 },
      },
      {
        rightLeg: { targetCm: [15, 16, 7], toeOutDeg: 0, surfacePitchDeg: 8 },
        leftLeg: { targetCm: [15, 47, -7], toeOutDeg: 0, surfacePitchDeg: 20 },
      },
    ],
    thumbnailPoseIndex: 0,
  },
  {
    slug: 'treadmill-run',
    basePose: 'running',
    camera: { yawDeg: 100, pitchDeg: 8 },
    primaryMuscles: ['quads', 'calves'],
    props: [createTreadmill()],
    sharedPose: { pelvisCm: [0, 104, -10] },
    keyPoses: [
      {
        rightLeg: {
          upperDirection: [0, -0.62, 0.8],
          lowerDirection: [0, -0.85, -0.5],
          plantarFlexionDeg: 8,
        },
        leftLeg: {
          targetCm: [8, 14, -52],
          toeOutDeg: 0,
          heelLiftDeg: 54,
          bendDeg: 16,
        },
        leftArm: {
          upperDirection: [0.12, -1, 0.45],
          lowerDirection: [-0.15, 0.55, 1],
        },
        rightArm: {
          upperDirection: [0.15, -0.7, -0.8],
          lowerDirection: [0, -0.75, 0.7],
        },
      },
      {
        rightLeg: {
          targetCm: [8, 14, -52],
          toeOutDeg: 0,
          heelLiftDeg: 54,
          bendDeg: 16,
        },
        leftLeg: {
          upperDirection: [0, -0.62, 0.8],
          lowerDirection: [0, -0.85, -0.5],
          plantarFlexionDeg: 8,
        },
        leftArm: {
          upperDirection: [0.15, -0.7, -0.8],
          lowerDirection: [0, -0.75, 0.7],
        },
        rightArm: {
          upperDirection: [0.12, -1, 0.45],
          lowerDirection: [-0.15, 0.55, 1],
        },
      },
    ],
    thumbnailPoseIndex: 0,
  },
];
