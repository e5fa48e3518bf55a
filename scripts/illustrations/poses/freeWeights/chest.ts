import type { ArmPose, PosedExercise } from '../../pose/types';
import { createBench } from '../../props/benches';
import { createDumbbells, createTwoHandDumbbell } from '../../props/dumbbells';
import {
  FLAT_BENCH,
  INCLINE_BENCH,
  ON_FLAT_BENCH,
  ON_INCLINE_BENCH,
} from './equipment';

const FLY_CLOSED: ArmPose = {
  upperDirection: [0.05, 1, 0.05],
  lowerDirection: [-0.35, 1, 0.05],
  poleDirection: [1, 0, 0],
  thumbDirection: [0, 0, -1],
};
const FLY_OPEN: ArmPose = {
  upperDirection: [1, -0.08, 0.05],
  lowerDirection: [1, 0.45, 0.05],
  poleDirection: [0, -1, 0],
  thumbDirection: [0, 0, -1],
};

export const CHEST_POSES: PosedExercise[] = [
  {
    slug: 'dumbbell-chest-fly',
    basePose: 'supine',
    camera: { yawDeg: 148, pitchDeg: 34 },
    primaryMuscles: ['chest'],
    props: [createDumbbells(), FLAT_BENCH],
    sharedPose: ON_FLAT_BENCH,
    keyPoses: [{ arms: FLY_CLOSED }, { arms: FLY_OPEN }],
  },
  {
    slug: 'incline-dumbbell-fly',
    basePose: 'seated',
    camera: { yawDeg: 28, pitchDeg: 14 },
    primaryMuscles: ['chest'],
    props: [createDumbbells(), INCLINE_BENCH],
    sharedPose: ON_INCLINE_BENCH,
    keyPoses: [{ arms: FLY_CLOSED }, { arms: FLY_OPEN }],
  },
  {
    slug: 'dumbbell-pullover',
    basePose: 'supine',
    camera: { yawDeg: 108, pitchDeg: 16 },
    primaryMuscles: ['chest', 'lats'],
    props: [createBench({ startZCm: -78, endZCm: 18 })],
    sharedPose: ON_FLAT_BENCH,
    keyPoses: [
      {
        arms: { targetCm: [5, 113, -42], poleDirection: [1, 0, 0.6] },
        props: [createTwoHandDumbbell()],
      },
      {
        arms: { targetCm: [5, 86, -100], poleDirection: [1, 0.8, 0] },
        props: [createTwoHandDumbbell({ axisDirection: [0, 1, -0.2] })],
      },
    ],
  },
];
