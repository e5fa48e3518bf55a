import type { ArmPose, Pose, PosedExercise } from '../../pose/types';
import { createArcArrow, createArrow } from '../../props/motionArrows';
import { createMat } from '../../props/surroundings';
import {
  addHandContacts,
  createBoneAnchor,
  type HandContact,
} from './handContacts';
import { EXTENDED_LEG } from './limbPoses';

const FULL_LENGTH_MAT = createMat({ startZCm: -86, endZCm: 102 });
const LYING_FLAT: Pose = { headPitchDeg: -10, legs: EXTENDED_LEG };
const HAND_BEHIND_RIGHT_THIGH: HandContact = {
  anchor: createBoneAnchor('right', 'thigh', 0.85),
  offsetCm: [5, 0, 6],
  poleDirection: [1, -0.3, 0],
};
const ARM_ON_FLOOR: ArmPose = {
  targetCm: [32, 0, 9],
  handShape: 'flat',
  poleDirection: [1, -0.3, 0],
};

export const SUPINE_STRETCH_POSES: PosedExercise[] = [
  addHandContacts(
    {
      slug: 'knee-to-chest-stretch',
      basePose: 'supine',
      camera: { yawDeg: 76, pitchDeg: 12 },
      primaryMuscles: [{ muscle: 'glutes', side: 'right' }, 'lowerBack'],
      props: [FULL_LENGTH_MAT],
      keyPoses: [
        {
          ...LYING_FLAT,
          rightLeg: {
            upperDirection: [0, 0.66, -0.75],
            lowerDirection: [0, -0.02, 1],
            plantarFlexionDeg: 30,
          },
        },
      ],
    },
    {
      rightArm: {
        anchor: createBoneAnchor('right', 'shin', 0.2),
        offsetCm: [4, 6, 0],
        poleDirection: [1, -0.3, 0.3],
      },
      leftArm: {
        anchor: createBoneAnchor('right', 'shin', 0.2),
        offsetCm: [4, 6, 0],
        poleDirection: [1, 0.3, 0.3],
      },
    },
  ),
  addHandContacts(
    {
      slug: 'figure-four-stretch',
      basePose: 'supine',
      camera: { yawDeg: 70, pitchDeg: 14 },
      primaryMuscles: [
        { muscle: 'glutes', side: 'right' },
        { muscle: 'abductors', side: 'right' },
      ],
      props: [createMat({ startZCm: -86, endZCm: 44 })],
      keyPoses: [
        {
          ...LYING_FLAT,
          leftLeg: {
            upperDirection: [-0.05, 0.93, -0.36],
            lowerDirection: [0, 0.1, 1],
            plantarFlexionDeg: 10,
          },
          rightLeg: {
            upperDirection: [0.54, 0.78, -0.3],
            lowerDirection: [-0.96, 0, -0.28],
            plantarFlexionDeg: 0,
          },
        },
      ],
    },
    {
      rightArm: {
        anchor: createBoneAnchor('left', 'thigh', 0.5),
        offsetCm: [5, 2, 9],
        poleDirection: [0.3, 1, 0],
      },
      leftArm: {
        anchor: createBoneAnchor('left', 'thigh', 0.5),
        offsetCm: [4, 2, 10],
        poleDirection: [1, 0, 0],
      },
    },
  ),
  addHandContacts(
    {
      slug: 'lying-hamstring-stretch',
      basePose: 'supine',
      camera: { yawDeg: 66, pitchDeg: 12 },
      primaryMuscles: [{ muscle: 'hamstrings', side: 'right' }],
      props: [FULL_LENGTH_MAT],
      keyPoses: [
        {
          ...LYING_FLAT,
          shoulderProtractionCm: 2,
          rightLeg: {
            upperDirection: [0, 1, -0.18],
            poleDirection: [0, 0, -1],
            plantarFlexionDeg: 0,
          },
        },
      ],
    },
    {
      rightArm: HAND_BEHIND_RIGHT_THIGH,
      leftArm: HAND_BEHIND_RIGHT_THIGH,
    },
  ),
  {
    slug: 'heel-slide',
    basePose: 'supine',
    camera: { yawDeg: 78, pitchDeg: 18 },
    primaryMuscles: [
      { muscle: 'quads', side: 'right' },
      { muscle: 'hamstrings', side: 'right' },
    ],
    props: [FULL_LENGTH_MAT],
    sharedPose: { ...LYING_FLAT, arms: ARM_ON_FLOOR },
    keyPoses: [
      {},
      {
        rightLeg: {
          upperDirection: [0.02, 0.8, 0.6],
          lowerDirection: [0, -0.9, 0.44],
          plantarFlexionDeg: 5,
        },
        props: [createArrow({ startCm: [-26, 3, 84], endCm: [-26, 3, 56] })],
      },
    ],
  },
  {
    slug: 'pelvic-tilt',
    basePose: 'supine',
    camera: { yawDeg: 90, pitchDeg: 4 },
    primaryMuscles: ['abs', 'obliques', 'lowerBack'],
    props: [createMat({ startZCm: -96, endZCm: 76, halfWidthCm: 60 })],
    sharedPose: {
      arms: {
        upperDirection: [1, -0.18, -0.2],
        lowerDirection: [0, -0.04, -1],
        handShape: 'open',
        thumbDirection: [-1, 0, 0],
      },
    },
    keyPoses: [
      {
        pelvisCm: [0, 12, 0],
        pitchDeg: -62,
        spineFlexionDeg: -52,
        headPitchDeg: 30,
        props: [
          createArcArrow({
            centerCm: [0, 22, -12],
            startOffsetCm: [0, 14, -12],
            quarterOffsetCm: [0, 12, 14],
            sweepDeg: 60,
          }),
        ],
      },
      {
        pelvisCm: [0, 13.5, 0],
        pitchDeg: -104,
        spineFlexionDeg: 20,
        headPitchDeg: -16,
        props: [
          createArcArrow({
            centerCm: [0, 18, -8],
            startOffsetCm: [0, 15, 10],
            quarterOffsetCm: [0, 10, -15],
            sweepDeg: 60,
          }),
        ],
      },
    ],
    // The pelvis rotates in position, so no joint travels far.
    waivedChecks: ['jointTravelCm'],
  },
];
