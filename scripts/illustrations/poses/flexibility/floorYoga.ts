import type { PosedExercise } from '../../pose/types';
import { createMat } from '../../props/surroundings';
import { addHandContacts } from './handContacts';
import { KNEELING_SHIN } from './limbPoses';

export const FLOOR_YOGA_POSES: PosedExercise[] = [
  {
    slug: 'childs-pose',
    basePose: 'kneeling',
    camera: { yawDeg: 80, pitchDeg: 22 },
    primaryMuscles: ['lats', 'lowerBack', 'glutes', 'abductors'],
    props: [createMat({ startZCm: -32, endZCm: 120 })],
    keyPoses: [
      {
        pelvisCm: [0, 25.5, 0],
        pitchDeg: 70,
        spineFlexionDeg: 46,
        headPitchDeg: 2,
        legs: {
          upperDirection: [0.22, -0.45, 0.87],
          lowerDirection: [-0.26, 0, -1],
        },
        arms: {
          targetCm: [25, 0, 99],
          handShape: 'flat',
          poleDirection: [1, -0.3, 0],
        },
      },
    ],
  },
  {
    slug: 'pigeon-pose',
    basePose: 'kneeling',
    camera: { yawDeg: 62, pitchDeg: 22 },
    primaryMuscles: [
      { muscle: 'glutes', side: 'right' },
      { muscle: 'abductors', side: 'right' },
      { muscle: 'hipFlexors', side: 'left' },
    ],
    props: [createMat({ startZCm: -110, endZCm: 72, halfWidthCm: 40 })],
    keyPoses: [
      {
        pelvisCm: [0, 16, 0],
        pitchDeg: 50,
        spineFlexionDeg: -26,
        headPitchDeg: -18,
        rightLeg: {
          upperDirection: [0.56, -0.23, 0.8],
          lowerDirection: [-1, -0.02, -0.04],
          plantarFlexionDeg: 45,
        },
        leftLeg: { ...KNEELING_SHIN, upperDirection: [-0.05, -0.24, -1] },
        arms: { targetCm: [22, 0, 52], handShape: 'flat' },
      },
    ],
  },
  {
    slug: 'boat-pose',
    basePose: 'supine',
    camera: { yawDeg: 68, pitchDeg: 14 },
    primaryMuscles: ['abs', 'obliques'],
    props: [createMat({ startZCm: -50, endZCm: 70 })],
    keyPoses: [
      {
        pelvisCm: [0, 11.5, 0],
        pitchDeg: -36,
        spineFlexionDeg: -2,
        headPitchDeg: 22,
        legs: {
          upperDirection: [-0.02, 0.72, 0.7],
          poleDirection: [0, 1, -1],
          plantarFlexionDeg: 40,
        },
        arms: {
          upperDirection: [0.04, 0, 1],
          poleDirection: [0, -1, 0],
          handShape: 'open',
        },
      },
    ],
  },
  {
    slug: 'corpse-pose',
    basePose: 'supine',
    camera: { yawDeg: 56, pitchDeg: 38 },
    primaryMuscles: ['shoulders', 'chest', 'abs', 'quads'],
    props: [createMat({ startZCm: -86, endZCm: 102, halfWidthCm: 50 })],
    keyPoses: [
      {
        headPitchDeg: -10,
        legs: {
          upperDirection: [0.16, -0.06, 1],
          poleDirection: [0.8, 1, 0],
          plantarFlexionDeg: 25,
        },
        arms: {
          upperDirection: [0.36, -0.18, 1],
          lowerDirection: [0.4, -0.08, 1],
          poleDirection: [0, -1, 0],
          handShape: 'open',
          thumbDirection: [1, 0.2, 0],
        },
      },
    ],
  },
  addHandContacts(
    {
      slug: 'happy-baby-pose',
      basePose: 'supine',
      camera: { yawDeg: 56, pitchDeg: 16 },
      primaryMuscles: ['adductors', 'glutes'],
      props: [createMat({ startZCm: -86, endZCm: 30 })],
      keyPoses: [
        {
          pelvisCm: [0, 14, 0],
          pitchDeg: -102,
          spineFlexionDeg: 16,
          headPitchDeg: -14,
          shoulderProtractionCm: 5,
          legs: {
            upperDirection: [0.46, 0.33, -0.82],
            lowerDirection: [0.05, 1, 0.2],
            plantarFlexionDeg: 0,
          },
        },
      ],
    },
    {
      arms: {
        anchor: 'leftFoot',
        offsetCm: [5, -4, -2],
        poleDirection: [1, 0, 0],
      },
    },
  ),
  {
    slug: 'cat-cow',
    basePose: 'kneeling',
    camera: { yawDeg: 90, pitchDeg: 10 },
    primaryMuscles: ['lowerBack', 'lats', 'traps'],
    props: [createMat({ startZCm: -70, endZCm: 76 })],
    sharedPose: { arms: { targetCm: [20, 0, 43], handShape: 'flat' } },
    keyPoses: [
      { pitchDeg: 106, spineFlexionDeg: -52, headPitchDeg: -28 },
      { pitchDeg: 39.5, spineFlexionDeg: 72, headPitchDeg: 30 },
    ],
  },
];
