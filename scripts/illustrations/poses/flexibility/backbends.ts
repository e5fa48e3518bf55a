import type { PosedExercise } from '../../pose/types';
import { createMat } from '../../props/surroundings';
import { addHandContacts } from './handContacts';
import { KNEELING_SHIN } from './limbPoses';
import { UPWARD_DOG } from './stances';

export const BACKBEND_POSES: PosedExercise[] = [
  {
    slug: 'cobra-pose',
    basePose: 'kneeling',
    camera: { yawDeg: 118, pitchDeg: 20 },
    primaryMuscles: ['lowerBack', 'lats', 'abs', 'obliques'],
    props: [createMat({ startZCm: -112, endZCm: 60 })],
    keyPoses: [
      {
        pelvisCm: [0, 10.5, 0],
        pitchDeg: 76,
        spineFlexionDeg: -60,
        headPitchDeg: -22,
        legs: { ...KNEELING_SHIN, upperDirection: [0, -0.1, -1] },
        arms: {
          targetCm: [23, 0, 33],
          handShape: 'flat',
          poleDirection: [0.15, 0, -1],
        },
      },
    ],
  },
  {
    slug: 'upward-facing-dog',
    basePose: 'kneeling',
    camera: { yawDeg: 58, pitchDeg: 5 },
    primaryMuscles: ['chest', 'abs'],
    props: [createMat({ startZCm: -112, endZCm: 46 })],
    keyPoses: [UPWARD_DOG],
  },
  addHandContacts(
    {
      slug: 'camel-pose',
      basePose: 'kneeling',
      camera: { yawDeg: 72, pitchDeg: 14 },
      primaryMuscles: ['chest', 'hipFlexors'],
      props: [createMat({ startZCm: -74, endZCm: 26 })],
      keyPoses: [
        {
          pelvisCm: [0, 49.3, 3],
          pitchDeg: -18,
          spineFlexionDeg: -62,
          headPitchDeg: -28,
          shoulderProtractionCm: -3,
          legs: { ...KNEELING_SHIN, upperDirection: [0.03, -1, -0.07] },
        },
      ],
    },
    { arms: { anchor: 'leftAnkle', offsetCm: [1, 7, -2] } },
  ),
  addHandContacts(
    {
      slug: 'bow-pose',
      basePose: 'kneeling',
      camera: { yawDeg: 76, pitchDeg: 8 },
      primaryMuscles: ['chest', 'lowerBack', 'lats'],
      props: [createMat({ startZCm: -60, endZCm: 60 })],
      keyPoses: [
        {
          pelvisCm: [0, 11, 0],
          pitchDeg: 90,
          spineFlexionDeg: -76,
          headPitchDeg: -14,
          shoulderProtractionCm: -3,
          legs: {
            upperDirection: [0.05, 0.42, -0.9],
            lowerDirection: [0.08, 0.94, 0.3],
            plantarFlexionDeg: 55,
          },
        },
      ],
    },
    {
      arms: {
        anchor: 'leftAnkle',
        offsetCm: [3, -2, 0],
        poleDirection: [0.3, -1, -0.3],
      },
    },
  ),
  {
    slug: 'wheel-pose',
    basePose: 'supine',
    camera: { yawDeg: 104, pitchDeg: 3 },
    primaryMuscles: ['lats', 'lowerBack', 'shoulders'],
    props: [createMat({ startZCm: -66, endZCm: 70 })],
    keyPoses: [
      {
        pelvisCm: [0, 78, 0],
        pitchDeg: -68,
        spineFlexionDeg: -88,
        headPitchDeg: 8,
        legs: { targetCm: [13, 0, 51], poleDirection: [0, 0.5, 1] },
        arms: {
          targetCm: [22, 0, -40],
          handShape: 'flat',
          bendDeg: 8,
          poleDirection: [0.3, 0, -1],
        },
      },
    ],
  },
];
