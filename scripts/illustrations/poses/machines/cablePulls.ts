import type { Pose, PosedExercise } from '../../pose/types';
import {
  attachDoubleHandle,
  attachLatBar,
  attachRope,
  attachStraightBar,
  createHandleAttachment,
} from '../../props/machines/cableAttachments';
import {
  createCableColumn,
  createLowRowStation,
  createPulldownStation,
} from '../../props/machines/cableStations';

const LOW_ROW_SEAT: Pose = {
  pelvisCm: [0, 43.5, 0],
  legs: {
    targetCm: [14, 38, 86],
    toeOutDeg: 0,
    surfacePitchDeg: -68,
    poleDirection: [0, 1, 0],
  },
};

export const CABLE_PULL_POSES: PosedExercise[] = [
  {
    slug: 'lat-pulldown',
    basePose: 'seated',
    camera: { yawDeg: 146 },
    primaryMuscles: ['lats'],
    props: [createPulldownStation(attachLatBar)],
    sharedPose: { arms: { thumbDirection: [-1, 0, 0] } },
    keyPoses: [
      {
        pitchDeg: -4,
        arms: { targetCm: [38, 162, 10], poleDirection: [1, -0.3, 0.3] },
      },
      {
        pitchDeg: -12,
        spineFlexionDeg: -6,
        arms: { targetCm: [38, 106, 7], poleDirection: [0.6, -1, -0.2] },
      },
    ],
    thumbnailPoseIndex: 0,
  },
  {
    slug: 'single-arm-lat-pulldown',
    basePose: 'seated',
    camera: { yawDeg: 136 },
    primaryMuscles: [{ muscle: 'lats', side: 'right' }],
    props: [createPulldownStation(createHandleAttachment('right'))],
    sharedPose: {
      leftArm: { targetCm: [17, 76, 29], poleDirection: [0.5, -0.5, -1] },
    },
    keyPoses: [
      {
        rightArm: {
          targetCm: [16, 163, 12],
          poleDirection: [1, -0.3, 0.5],
          thumbDirection: [-1, 0, 0],
        },
      },
      {
        pitchDeg: -6,
        rightArm: {
          targetCm: [25, 101, 16],
          poleDirection: [0.3, -1, -0.3],
          thumbDirection: [-1, 0, -0.6],
        },
      },
    ],
    thumbnailPoseIndex: 0,
  },
  {
    slug: 'straight-arm-pulldown',
    basePose: 'standing',
    camera: { yawDeg: 116 },
    primaryMuscles: ['lats'],
    props: [
      createCableColumn({
        pulleyCm: [0, 182, 92],
        attachment: attachStraightBar,
      }),
    ],
    sharedPose: {
      pelvisCm: [0, 90, -12],
      pitchDeg: 28,
      headPitchDeg: -14,
      legs: { bendDeg: 24 },
      arms: { thumbDirection: [-1, 0, 0] },
    },
    keyPoses: [
      { arms: { upperDirection: [0.02, 0.4, 1], poleDirection: [0.4, -1, 0] } },
      { arms: { upperDirection: [0.02, -1, 0.1] } },
    ],
    thumbnailPoseIndex: 0,
  },
  {
    slug: 'seated-cable-row',
    basePose: 'seated',
    camera: { yawDeg: 122, pitchDeg: 10 },
    primaryMuscles: ['lats', 'traps'],
    props: [createLowRowStation(attachDoubleHandle)],
    sharedPose: { ...LOW_ROW_SEAT, arms: { thumbDirection: [0, 1, 0] } },
    keyPoses: [
      {
        pitchDeg: 14,
        headPitchDeg: -10,
        arms: { targetCm: [7, 70, 68], poleDirection: [0.4, -1, 0] },
      },
      {
        pitchDeg: -6,
        arms: { targetCm: [9, 65, 17], poleDirection: [0.5, -0.3, -1] },
      },
    ],
  },
  {
    slug: 'single-arm-cable-row',
    basePose: 'seated',
    camera: { yawDeg: 134, pitchDeg: 12 },
    primaryMuscles: [
      { muscle: 'lats', side: 'right' },
      { muscle: 'traps', side: 'right' },
    ],
    props: [createLowRowStation(createHandleAttachment('right'))],
    sharedPose: {
      ...LOW_ROW_SEAT,
      leftArm: { targetCm: [15, 63, 34], poleDirection: [1, -0.3, -0.5] },
      rightArm: { thumbDirection: [0, 1, 0] },
    },
    keyPoses: [
      {
        pitchDeg: 10,
        spineTwistDeg: 14,
        rightArm: { targetCm: [10, 72, 71], poleDirection: [0.4, -1, 0] },
      },
      {
        pitchDeg: -4,
        spineTwistDeg: -14,
        rightArm: { targetCm: [23, 64, 7], poleDirection: [0.2, -0.2, -1] },
      },
    ],
    thumbnailPoseIndex: 0,
  },
  {
    slug: 'face-pull',
    basePose: 'standing',
    camera: { yawDeg: 138, pitchDeg: 10, cropBelowCm: 62 },
    primaryMuscles: ['shoulders', 'traps'],
    props: [
      createCableColumn({ pulleyCm: [0, 168, 100], attachment: attachRope }),
    ],
    keyPoses: [
      {
        arms: {
          targetCm: [8, 154, 58],
          poleDirection: [1, -0.4, 0],
          thumbDirection: [-1, 0, 0],
        },
      },
      {
        arms: {
          upperDirection: [1, 0.1, -0.12],
          lowerDirection: [-0.55, 0.7, 0.45],
          thumbDirection: [-0.5, 0, -1],
        },
      },
    ],
  },
];
