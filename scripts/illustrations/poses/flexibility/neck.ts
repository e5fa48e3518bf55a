import { SIDES } from '../../geometry/math';
import type { PosedExercise } from '../../pose/types';
import { createArcArrow, createArrow } from '../../props/motionArrows';
import { createNose } from '../../props/nose';
import { addHandContacts, createHeadAnchor } from './handContacts';

const CROP_BELOW_CM = 108;

export const NECK_POSES: PosedExercise[] = [
  addHandContacts(
    {
      slug: 'neck-side-stretch',
      basePose: 'standing',
      camera: { yawDeg: -16, pitchDeg: 12, cropBelowCm: CROP_BELOW_CM },
      primaryMuscles: [
        { muscle: 'neck', side: 'left' },
        { muscle: 'traps', side: 'left' },
      ],
      props: [createNose()],
      keyPoses: [{ headRollDeg: 40 }],
    },
    {
      rightArm: {
        anchor: createHeadAnchor([-1, 14, 0]),
        handShape: 'open',
        poleDirection: [1, 0.3, 0.2],
        thumbDirection: [0, 0, -1],
        fingerDirection: [-1, -0.12, 0],
      },
    },
  ),
  addHandContacts(
    {
      slug: 'levator-scapulae-stretch',
      basePose: 'standing',
      camera: { yawDeg: 160, pitchDeg: 8, cropBelowCm: 82 },
      primaryMuscles: [
        { muscle: 'neck', side: 'left' },
        { muscle: 'traps', side: 'left' },
      ],
      props: [createNose()],
      keyPoses: [
        {
          headYawDeg: -45,
          headPitchDeg: 34,
          headRollDeg: 30,
          neckPitchDeg: 8,
          leftArm: {
            targetCm: [9, 103, -14],
            poleDirection: [1, 0, -0.3],
            handShape: 'open',
            fingerDirection: [-1, 0, 0],
            thumbDirection: [0, 1, 0],
          },
        },
      ],
    },
    {
      rightArm: {
        anchor: createHeadAnchor([5, 12.5, -4]),
        handShape: 'open',
        poleDirection: [1, 0, 0.6],
        thumbDirection: [1, 0, -1],
        fingerDirection: [-0.7, -0.16, -0.7],
      },
    },
  ),
  {
    slug: 'chin-tuck',
    basePose: 'standing',
    camera: { yawDeg: 88, pitchDeg: 2, cropBelowCm: CROP_BELOW_CM },
    primaryMuscles: ['neck'],
    props: [createNose()],
    keyPoses: [
      { spineFlexionDeg: 6, neckPitchDeg: 34, headPitchDeg: -10 },
      {
        neckPitchDeg: -14,
        headPitchDeg: 5,
        props: [createArrow({ startCm: [0, 155, 32], endCm: [0, 155, 19] })],
      },
    ],
  },
  {
    slug: 'neck-rotation',
    basePose: 'standing',
    camera: { yawDeg: 0, pitchDeg: 10, cropBelowCm: CROP_BELOW_CM },
    primaryMuscles: ['neck'],
    props: [createNose()],
    keyPoses: SIDES.map(side => ({
      headYawDeg: 70 * side,
      props: [
        createArcArrow({
          centerCm: [0, 181, 0],
          startOffsetCm: [-15 * side, 0, 0],
          quarterOffsetCm: [0, 0, 15],
          sweepDeg: 135,
        }),
      ],
    })),
    // The head turns about its own axis, so no joint travels.
    waivedChecks: ['jointTravelCm'],
  },
];
