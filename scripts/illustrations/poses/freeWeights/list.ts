import type { PosedExercise } from '../../pose/types';
import { BENCH_PRESS_POSES } from './benchPresses';
import { CALF_RAISE_POSES } from './calfRaises';
import { CHEST_POSES } from './chest';
import { CORE_POSES } from './core';
import { CURL_POSES } from './curls';
import { DEADLIFT_POSES } from './deadlifts';
import { HINGE_POSES } from './hinges';
import { KETTLEBELL_LIFT_POSES } from './kettlebellLifts';
import { LUNGE_POSES } from './lunges';
import { MEDICINE_BALL_POSES } from './medicineBall';
import { OLYMPIC_LIFT_POSES } from './olympicLifts';
import { OVERHEAD_PRESS_POSES } from './overheadPresses';
import { ROW_POSES } from './rows';
import { SHOULDER_POSES } from './shoulders';
import { SHRUG_POSES } from './shrugs';
import { SQUAT_POSES } from './squats';
import { TRICEPS_POSES } from './triceps';
import { WRIST_CURL_POSES } from './wristCurls';

export const FREE_WEIGHT_GROUP: PosedExercise[] = [
  ...BENCH_PRESS_POSES,
  ...CALF_RAISE_POSES,
  ...CHEST_POSES,
  ...CORE_POSES,
  ...CURL_POSES,
  ...DEADLIFT_POSES,
  ...HINGE_POSES,
  ...KETTLEBELL_LIFT_POSES,
  ...LUNGE_POSES,
  ...MEDICINE_BALL_POSES,
  ...OLYMPIC_LIFT_POSES,
  ...OVERHEAD_PRESS_POSES,
  ...ROW_POSES,
  ...SHOULDER_POSES,
  ...SHRUG_POSES,
  ...SQUAT_POSES,
  ...TRICEPS_POSES,
  ...WRIST_CURL_POSES,
];
