import type { PosedExercise } from '../../pose/types';
import {
  attachStraightBar,
  createHandleAttachment,
} from '../../props/machines/cableAttachments';
import { createCableColumn } from '../../props/machines/cableStations';

export const CABLE_SHOULDER_POSES: PosedExercise[] = [
  {
    slug: 'cable-lateral-raise',
    basePose: 'standing',
    camera: { yawDeg: 8 },
    primaryMuscles: [{ muscle: 'shoulders', side: 'right' }],
    props: [
      createCableColumn({
        pulleyCm: [48, 14, 18],
        towerYawDeg: 90,
        attachment: createHandleAttachment('right'),
      }),
    ],
    sharedPose: {
      leftArm: {
        targetCm: [54, 118, 18],
        poleDirection: [0.2, -1, -0.4],
        thumbDirection: [0, 1, 0],
      },
      rightArm: { thumbDirection: [0, 0, 1] },
    },
    keyPoses: [
      {
        rightArm: {
          upperDirection: [-0.05, -1, 0.3],
          lowerDirection: [-0.3, -1, 0.35],
        },
      },
      {
        rightArm: {
          upperDirection: [1, -0.02, 0.15],
          lowerDirection: [1, 0, 0.4],
        },
      },
    ],
  },
  {
    slug: 'cable-front-raise',
    basePose: 'standing',
    camera: { yawDeg: 58 },
    primaryMuscles: ['shoulders'],
    props: [
      createCableColumn({
        pulleyCm: [0, 12, -42],
        towerYawDeg: 180,
        attachment: attachStraightBar,
      }),
    ],
    sharedPose: {
      legs: { targetCm: [18, 0, 12], bendDeg: 6 },
      arms: { thumbDirection: [-1, 0, 0] },
    },
    keyPoses: [
      { arms: { upperDirection: [0, -1, 0.36] } },
      { arms: { upperDirection: [0, 0, 1], poleDirection: [0.5, -1, 0] } },
    ],
  },
  {
    slug: 'cable-reverse-fly',
    basePose: 'standing',
    camera: { yawDeg: 178, pitchDeg: 16, cropBelowCm: 40 },
    primaryMuscles: ['shoulders'],
    props: [
      createCableColumn({
        pulleyCm: [58, 164, 78],
        towerYawDeg: 30,
        attachment: createHandleAttachment('right'),
      }),
      createCableColumn({
        pulleyCm: [-58, 164, 78],
        towerYawDeg: -30,
        attachment: createHandleAttachment('left'),
      }),
    ],
    sharedPose: { arms: { thumbDirection: [0, 1, 0] } },
    keyPoses: [
      {
        leftArm: { targetCm: [-4, 150, 52], poleDirection: [1, -0.2, 0] },
        rightArm: { targetCm: [-4, 140, 52], poleDirection: [1, -0.2, 0] },
      },
      { arms: { upperDirection: [1, 0, 0], lowerDirection: [1, 0.04, 0.28] } },
    ],
  },
  {
    slug: 'cable-upright-row',
    basePose: 'standing',
    camera: { yawDeg: 30 },
    primaryMuscles: ['shoulders'],
    props: [
      createCableColumn({
        pulleyCm: [0, 12, 74],
        towerYawDeg: 25,
        attachment: attachStraightBar,
      }),
    ],
    sharedPose: { arms: { thumbDirection: [-1, 0, 0] } },
    keyPoses: [
      { arms: { targetCm: [16, 80, 18], poleDirection: [1, 0, -0.4] } },
      { arms: { targetCm: [16, 126, 21], poleDirection: [1, 0.7, -0.1] } },
    ],
  },
];
