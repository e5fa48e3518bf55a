import type { PosedExercise } from '../../pose/types';
import { createFoamRoller } from '../../props/foamRoller';
import { createMat } from '../../props/surroundings';
import { addHandContacts, createHeadAnchor } from './handContacts';

export const FOAM_ROLLING_POSES: PosedExercise[] = [
  {
    slug: 'quad-foam-roll',
    basePose: 'prone',
    camera: { yawDeg: 80, pitchDeg: 3 },
    primaryMuscles: ['quads'],
    props: [
      createMat({ startZCm: -112, endZCm: 88 }),
      createFoamRoller({ centerCm: [0, 7.5, -22] }),
    ],
    sharedPose: { isBodyStraight: false, headPitchDeg: -10 },
    keyPoses: [
      {
        pelvisCm: [0, 24.5, -10],
        pitchDeg: 80,
        legs: { upperDirection: [0, -0.04, -1], plantarFlexionDeg: 35 },
        arms: {
          upperDirection: [0, -1, 0.38],
          lowerDirection: [-0.25, 0, 1],
          handShape: 'flat',
        },
      },
      {
        pelvisCm: [0, 25, 11],
        pitchDeg: 81,
        legs: { upperDirection: [0, -0.09, -1], plantarFlexionDeg: 45 },
        arms: {
          upperDirection: [0, -1, -0.38],
          lowerDirection: [-0.25, 0, 1],
          handShape: 'flat',
        },
      },
    ],
  },

  addHandContacts(
    {
      slug: 'upper-back-foam-roll',
      basePose: 'supine',
      camera: { yawDeg: 82, pitchDeg: 5 },
      primaryMuscles: ['traps', 'lats'],
      props: [
        createMat({ startZCm: -84, endZCm: 76 }),
        createFoamRoller({ centerCm: [0, 7.5, -34] }),
      ],
      sharedPose: { headPitchDeg: 14, legs: { targetCm: [13, 0, 58] } },
      keyPoses: [
        { pelvisCm: [0, 21, -4], pitchDeg: -86, spineFlexionDeg: 12 },
        { pelvisCm: [0, 27, 7], pitchDeg: -98, spineFlexionDeg: 12 },
      ],
      thumbnailPoseIndex: 0,
    },
    {
      arms: {
        anchor: createHeadAnchor([9, -2, -9]),
        poleDirection: [1, 0.1, 0.2],
        handShape: 'open',
        fingerDirection: [-1, -0.4, -0.3],
        thumbDirection: [0, 0, 1],
      },
    },
  ),
  {
    slug: 'calf-foam-roll',
    basePose: 'seated',
    camera: { yawDeg: 84, pitchDeg: 4 },
    primaryMuscles: [{ muscle: 'calves', side: 'right' }],
    props: [
      createMat({ startZCm: -46, endZCm: 104 }),
      createFoamRoller({ centerCm: [-10, 7.5, 62] }),
    ],
    sharedPose: {
      headPitchDeg: 20,
      leftLeg: { targetCm: [14, 0, 44] },
      rightLeg: { poleDirection: [0, 1, 0] },
      arms: { targetCm: [24, 0, -28], handShape: 'flat' },
    },
    keyPoses: [
      {
        pelvisCm: [0, 16, -12],
        pitchDeg: -24,
        spineFlexionDeg: 8,
        rightLeg: { upperDirection: [0, 0.04, 1] },
      },
      {
        pelvisCm: [0, 22, 5],
        pitchDeg: -42,
        spineFlexionDeg: 8,
        rightLeg: { upperDirection: [0, 0, 1] },
      },
    ],
  },
];
