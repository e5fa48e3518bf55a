import { SIDES } from '../../geometry/math';
import type { PosedExercise } from '../../pose/types';
import { createSeat } from '../../props/benches';
import { createDumbbells } from '../../props/dumbbells';
import { createArcArrow } from '../../props/motionArrows';
import { LIGHT_BARBELL } from './equipment';
import { OVERHAND, UNDERHAND } from './grips';

// Only the hands move, and jointTravelCm measures no joint beyond the wrist.
export const WRIST_CURL_POSES: PosedExercise[] = [
  {
    slug: 'wrist-curl',
    basePose: 'seated',
    camera: { yawDeg: 58, pitchDeg: 16 },
    primaryMuscles: ['forearms'],
    props: [createDumbbells(), createSeat()],
    sharedPose: {
      pitchDeg: 26,
      spineFlexionDeg: 10,
      legs: { targetCm: [30, 0, 52] },
      arms: {
        ...UNDERHAND,
        upperDirection: [0, -1, 0.15],
        lowerDirection: [0.28, -0.12, 1],
      },
    },
    keyPoses: [
      {
        arms: { knuckleDirection: [0, -1, 0.45] },
        props: [
          createArcArrow({
            centerCm: [30, 62, 58],
            startOffsetCm: [0, -17, 17],
            quarterOffsetCm: [0, 17, 17],
            sweepDeg: 85,
          }),
        ],
      },
      { arms: { knuckleDirection: [0, 1, 0.45] } },
    ],
    waivedChecks: ['jointTravelCm'],
    thumbnailPoseIndex: 0,
  },
  {
    slug: 'behind-the-back-wrist-curl',
    basePose: 'standing',
    camera: { yawDeg: 138, pitchDeg: 6, cropBelowCm: 44 },
    primaryMuscles: ['forearms'],
    props: [LIGHT_BARBELL],
    sharedPose: { arms: { ...OVERHAND, upperDirection: [0.08, -1, -0.27] } },
    keyPoses: [
      { arms: { knuckleDirection: [0, -1, 0.1] } },
      {
        arms: { knuckleDirection: [0, 0.25, -1] },
        props: SIDES.map(side =>
          createArcArrow({
            centerCm: [38 * side, 84, -15],
            startOffsetCm: [0, -22, 0],
            quarterOffsetCm: [0, 0, -22],
            sweepDeg: 110,
          }),
        ),
      },
    ],
    waivedChecks: ['jointTravelCm', 'barMidfootOffsetCm'],
  },
];
