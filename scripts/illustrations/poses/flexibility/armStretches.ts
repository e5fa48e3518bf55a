import type { PosedExercise } from '../../pose/types';
import { createDoorway } from '../../props/doorway';
import { createArcArrow, createArrow } from '../../props/motionArrows';
import { moveProp } from '../../props/moveProp';
import { createWall } from '../../props/surroundings';
import { addHandContacts, createBoneAnchor } from './handContacts';
import { RELAXED_ARM } from './limbPoses';
import { SIDE_LYING_PROPS, SIDE_LYING_WITH_BENT_KNEES } from './sideLying';

export const ARM_STRETCH_POSES: PosedExercise[] = [
  {
    slug: 'cross-body-shoulder-stretch',
    basePose: 'standing',
    camera: { yawDeg: 16, pitchDeg: 8, cropBelowCm: 80 },
    primaryMuscles: [{ muscle: 'shoulders', side: 'right' }],
    keyPoses: [
      {
        shoulderProtractionCm: 4,
        rightArm: {
          upperDirection: [-0.84, -0.04, 0.54],
          lowerDirection: [-1, 0, 0.2],
          poleDirection: [0.4, 0, 1],
          handShape: 'open',
          thumbDirection: [0, 1, 0],
        },
        leftArm: {
          upperDirection: [-0.42, -0.58, 0.7],
          lowerDirection: [-0.22, 1, 0.12],
        },
      },
    ],
  },
  addHandContacts(
    {
      slug: 'sleeper-stretch',
      basePose: 'sideLying',
      camera: { yawDeg: 24, pitchDeg: 28 },
      primaryMuscles: [{ muscle: 'shoulders', side: 'right' }],
      props: [
        ...SIDE_LYING_PROPS,
        createArcArrow({
          centerCm: [-38, 4, 46],
          startOffsetCm: [22, 26, 0],
          quarterOffsetCm: [26, -22, 0],
          sweepDeg: 32,
        }),
      ],
      keyPoses: [
        {
          ...SIDE_LYING_WITH_BENT_KNEES,
          shoulderProtractionCm: 4,
          rightArm: {
            upperDirection: [0, -0.04, 1],
            lowerDirection: [-0.56, 0.83, 0],
            handShape: 'open',
          },
        },
      ],
    },
    {
      leftArm: {
        anchor: createBoneAnchor('right', 'forearm', 0.92),
        offsetCm: [0, 2, -1],
        poleDirection: [0.4, 1, 0.3],
      },
    },
  ),
  addHandContacts(
    {
      slug: 'overhead-triceps-stretch',
      basePose: 'standing',
      camera: { yawDeg: 34, pitchDeg: 5, cropBelowCm: 100 },
      primaryMuscles: [{ muscle: 'triceps', side: 'right' }],
      keyPoses: [
        {
          shoulderElevationCm: 2,
          headPitchDeg: 6,
          rightArm: {
            upperDirection: [-0.14, 1, -0.14],
            lowerDirection: [-0.42, -0.82, -0.38],
            handShape: 'open',
            fingerDirection: [-0.2, -1, 0],
            thumbDirection: [-1, 0, 0],
          },
        },
      ],
    },
    {
      leftArm: {
        anchor: createBoneAnchor('right', 'upperArm', 1),
        offsetCm: [1, 4, -1],
        poleDirection: [1, 1, 0],
      },
    },
  ),
  {
    slug: 'doorway-chest-stretch',
    basePose: 'standing',
    camera: { yawDeg: 6, pitchDeg: 6, cropBelowCm: 48 },
    primaryMuscles: ['chest'],
    props: [createDoorway({ centerZCm: 5 })],
    keyPoses: [
      {
        pelvisCm: [0, 89, 2],
        pitchDeg: 10,
        spineFlexionDeg: -6,
        shoulderProtractionCm: -2,
        leftLeg: { targetCm: [12, 0, 38], toeOutDeg: 4 },
        rightLeg: { targetCm: [12, 0, -16], toeOutDeg: 4, bendDeg: 2 },
        arms: {
          upperDirection: [1, 0, -0.28],
          lowerDirection: [0, 1, 0.04],
          handShape: 'open',
          thumbDirection: [-1, 0, 0],
        },
      },
    ],
  },
  {
    slug: 'wall-biceps-stretch',
    basePose: 'standing',
    camera: { yawDeg: 42, cropBelowCm: 72 },
    primaryMuscles: [
      { muscle: 'biceps', side: 'right' },
      { muscle: 'chest', side: 'right' },
    ],
    props: [
      moveProp(
        createWall({
          axis: 'z',
          surfaceCm: -42,
          heightCm: 178,
          halfWidthCm: 38,
        }),
        { offsetCm: [-50, 0, 0] },
      ),
    ],
    keyPoses: [
      {
        headYawDeg: 30,
        leftArm: RELAXED_ARM,
        rightArm: {
          upperDirection: [0.72, -0.1, -0.69],
          poleDirection: [-0.5, -0.6, -0.5],
          handShape: 'open',
          fingerDirection: [1, 0.05, -0.05],
          thumbDirection: [0, 1, 0],
        },
      },
    ],
  },
  addHandContacts(
    {
      slug: 'wrist-flexor-stretch',
      basePose: 'standing',
      camera: { yawDeg: 62, pitchDeg: 8, cropBelowCm: 84 },
      primaryMuscles: [{ muscle: 'forearms', side: 'right' }],
      keyPoses: [
        {
          spineTwistDeg: -14,
          rightArm: {
            upperDirection: [-0.26, -0.34, 1],
            poleDirection: [0, -1, 0],
            handShape: 'open',
            fingerDirection: [0, -1, -0.3],
            thumbDirection: [1, 0, 0],
          },
        },
      ],
    },
    {
      leftArm: {
        anchor: createBoneAnchor('right', 'forearm', 1),
        offsetCm: [0, -11, -1],
        poleDirection: [0.2, -1, 0],
      },
    },
  ),
  addHandContacts(
    {
      slug: 'wrist-extensor-stretch',
      basePose: 'standing',
      camera: { yawDeg: -80, pitchDeg: 10, cropBelowCm: 94 },
      props: [createArrow({ startCm: [2, 130, 78], endCm: [2, 130, 66] })],
      primaryMuscles: [{ muscle: 'forearms', side: 'left' }],
      keyPoses: [
        {
          spineTwistDeg: 18,
          leftArm: {
            upperDirection: [-0.32, 0.02, 1],
            poleDirection: [1, -0.3, 0],
            handShape: 'open',
            fingerDirection: [0, -1, 0.1],
            thumbDirection: [-1, 0, 0],
          },
        },
      ],
    },
    {
      rightArm: {
        anchor: createBoneAnchor('left', 'forearm', 1),
        offsetCm: [0, -6, 4.5],
        poleDirection: [0.2, -1, 0],
      },
    },
  ),
];
