import type { ArmPose, PosedExercise } from '../../pose/types';
import { createChair } from '../../props/chair';
import { moveProp } from '../../props/moveProp';
import { createWall } from '../../props/surroundings';
import { addHandContacts, createBoneAnchor } from './handContacts';
import { BALANCING_LEG, PALM_ON_WALL } from './limbPoses';

const HAND_ON_THIGH: ArmPose = {
  poleDirection: [1, 0.3, -0.3],
  handShape: 'open',
  fingerDirection: [0, -0.9, 0.4],
  thumbDirection: [-1, 0, 0],
};

export const STANDING_STRETCH_POSES: PosedExercise[] = [
  addHandContacts(
    {
      slug: 'standing-quad-stretch',
      basePose: 'standing',
      camera: { yawDeg: 76 },
      primaryMuscles: [{ muscle: 'quads', side: 'right' }],
      props: [moveProp(createChair(), { offsetCm: [20, 0, 58] })],
      keyPoses: [
        {
          pitchDeg: 2,
          leftLeg: BALANCING_LEG,
          rightLeg: {
            upperDirection: [0, -1, -0.16],
            lowerDirection: [0.06, 0.88, -0.48],
            plantarFlexionDeg: 55,
          },
          leftArm: { targetCm: [19, 92, 38] },
        },
      ],
    },
    { rightArm: { anchor: 'rightAnkle', offsetCm: [2, 0, -2] } },
  ),
  addHandContacts(
    {
      slug: 'standing-hamstring-stretch',
      basePose: 'standing',
      camera: { yawDeg: 94, pitchDeg: 6 },
      primaryMuscles: [{ muscle: 'hamstrings', side: 'right' }],
      keyPoses: [
        {
          pelvisCm: [0, 83, -18],
          pitchDeg: 54,
          spineFlexionDeg: -4,
          headPitchDeg: -8,
          leftLeg: { targetCm: [10, 0, 2], toeOutDeg: 4 },
          rightLeg: {
            upperDirection: [0, -0.87, 0.49],
            poleDirection: [0, 1, 1],
            plantarFlexionDeg: -14,
          },
        },
      ],
    },
    {
      leftArm: {
        anchor: createBoneAnchor('left', 'thigh', 0.52),
        offsetCm: [4, 6, 9],
        ...HAND_ON_THIGH,
      },
      rightArm: {
        anchor: createBoneAnchor('left', 'thigh', 0.52),
        offsetCm: [4, 6, 9],
        ...HAND_ON_THIGH,
      },
    },
  ),
  {
    slug: 'wall-calf-stretch',
    basePose: 'standing',
    camera: { yawDeg: 104 },
    primaryMuscles: [{ muscle: 'calves', side: 'right' }],
    props: [createWall({ axis: 'z', surfaceCm: 68 })],
    keyPoses: [
      {
        pelvisCm: [0, 82, 0],
        pitchDeg: 25,
        headPitchDeg: -12,
        legs: { toeOutDeg: 0 },
        leftLeg: { targetCm: [11, 0, 34] },
        rightLeg: { targetCm: [11, 0, -32], bendDeg: 0 },
        arms: { targetCm: [20, 128, 65], ...PALM_ON_WALL },
      },
    ],
  },
];
