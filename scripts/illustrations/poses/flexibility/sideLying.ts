// Lying on the right side with the knees stacked and the head on a cushion.
import type { Pose } from '../../pose/types';
import { createMat, createPlyoBox } from '../../props/surroundings';
import type { Prop } from '../../props/types';

export const SIDE_LYING_WITH_BENT_KNEES: Pose = {
  pelvisCm: [6, 17, 0],
  spineSideBendDeg: -17,
  headRollDeg: 24,
  rightLeg: {
    space: 'local',
    upperDirection: [0.05, -0.3, 0.95],
    lowerDirection: [0.02, -0.95, -0.3],
  },
  leftLeg: {
    space: 'local',
    upperDirection: [-0.16, -0.3, 0.95],
    lowerDirection: [-0.1, -0.95, -0.3],
  },
};

export const SIDE_LYING_PROPS: Prop[] = [
  createMat({ startZCm: -34, endZCm: 70, halfWidthCm: 80 }),
  createPlyoBox({ centerCm: [-64, 8, 1], sizeCm: [22, 16, 30] }),
];
