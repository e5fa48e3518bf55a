import type { PosedExercise } from '../../pose/types';
import { BACK_POSES } from './back';
import { BAND_POSES } from './bands';
import { BURPEE_POSES } from './burpees';
import { CONDITIONING_POSES } from './conditioning';
import { CORE_POSES } from './core';
import { ENDURANCE_POSES } from './endurance';
import { HANGING_POSES } from './hanging';
import { HIP_POSES } from './hips';
import { JUMP_POSES } from './jumps';
import { LEG_POSES } from './legs';
import { PLANK_POSES } from './planks';
import { PUSH_UP_POSES } from './pushUps';

export const BODYWEIGHT_GROUP: PosedExercise[] = [
  ...BACK_POSES,
  ...BAND_POSES,
  ...BURPEE_POSES,
  ...CONDITIONING_POSES,
  ...CORE_POSES,
  ...ENDURANCE_POSES,
  ...HANGING_POSES,
  ...HIP_POSES,
  ...JUMP_POSES,
  ...LEG_POSES,
  ...PLANK_POSES,
  ...PUSH_UP_POSES,
];
