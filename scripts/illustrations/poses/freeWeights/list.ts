import type { PosedExercise } from '../../pose/types';
import { ARM_POSES } from './arms';
import { CHEST_POSES } from './chest';
import { HINGE_POSES } from './hinges';
import { SHOULDER_POSES } from './shoulders';
import { SQUAT_POSES } from './squats';

export const FREE_WEIGHT_GROUP: PosedExercise[] = [
  ...ARM_POSES,
  ...CHEST_POSES,
  ...HINGE_POSES,
  ...SHOULDER_POSES,
  ...SQUAT_POSES,
];
