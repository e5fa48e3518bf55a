import type { PosedExercise } from '../../pose/types';
import { ARM_STRETCH_POSES } from './armStretches';
import { BACKBEND_POSES } from './backbends';
import { BALANCE_POSES } from './balances';
import { FLOOR_YOGA_POSES } from './floorYoga';
import { FOAM_ROLLING_POSES } from './foamRolling';
import { HIP_MOBILITY_POSES } from './hipMobility';
import { KNEELING_STRETCH_POSES } from './kneelingStretches';
import { NECK_POSES } from './neck';
import { SEATED_STRETCH_POSES } from './seatedStretches';
import { SEQUENCE_POSES } from './sequences';
import { SHOULDER_MOBILITY_POSES } from './shoulderMobility';
import { STANDING_STRETCH_POSES } from './standingStretches';
import { STANDING_YOGA_POSES } from './standingYoga';
import { SUPINE_STRETCH_POSES } from './supineStretches';
import { TRUNK_STRETCH_POSES } from './trunkStretches';
import { TWIST_POSES } from './twists';

export const FLEXIBILITY_GROUP: PosedExercise[] = [
  ...ARM_STRETCH_POSES,
  ...BACKBEND_POSES,
  ...BALANCE_POSES,
  ...FLOOR_YOGA_POSES,
  ...FOAM_ROLLING_POSES,
  ...HIP_MOBILITY_POSES,
  ...KNEELING_STRETCH_POSES,
  ...NECK_POSES,
  ...SEATED_STRETCH_POSES,
  ...SEQUENCE_POSES,
  ...SHOULDER_MOBILITY_POSES,
  ...STANDING_STRETCH_POSES,
  ...STANDING_YOGA_POSES,
  ...SUPINE_STRETCH_POSES,
  ...TRUNK_STRETCH_POSES,
  ...TWIST_POSES,
];
