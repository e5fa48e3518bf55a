import type { PosedExercise } from '../../pose/types';
import { FLOOR_YOGA_POSES } from './floorYoga';
import { FOAM_ROLLING_POSES } from './foamRolling';
import { NECK_POSES } from './neck';
import { STANDING_YOGA_POSES } from './standingYoga';

export const FLEXIBILITY_GROUP: PosedExercise[] = [
  ...FLOOR_YOGA_POSES,
  ...FOAM_ROLLING_POSES,
  ...NECK_POSES,
  ...STANDING_YOGA_POSES,
];
