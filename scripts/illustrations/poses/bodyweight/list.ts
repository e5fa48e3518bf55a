import type { PosedExercise } from '../../pose/types';
import { BAND_POSES } from './bands';
import { CORE_POSES } from './core';
import { HANGING_POSES } from './hanging';
import { HIP_POSES } from './hips';
import { JUMP_POSES } from './jumps';
import { LEG_POSES } from './legs';
import { PLANK_POSES } from './planks';
import { PUSH_UP_POSES } from './pushUps';

export const BODYWEIGHT_GROUP: PosedExercise[] = [
  ...BAND_POSES,
  ...CORE_POSES,
  ...HANGING_POSES,
  ...HIP_POSES,
  ...JUMP_POSES,
  ...LEG_POSES,
  ...PLANK_POSES,
  ...PUSH_UP_POSES,
];
