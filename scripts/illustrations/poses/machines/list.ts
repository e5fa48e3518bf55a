import type { PosedExercise } from '../../pose/types';
import { CABLE_ARM_POSES } from './cableArms';
import { CABLE_PULL_POSES } from './cablePulls';
import { CABLE_SHOULDER_POSES } from './cableShoulders';
import { CABLE_TORSO_POSES } from './cableTorso';
import { CARDIO_POSES } from './cardio';
import { LEG_ISOLATION_POSES } from './legIsolation';
import { LEG_PRESS_POSES } from './legPresses';
import { SMITH_POSES } from './smith';
import { STATION_POSES } from './stations';
import { UPPER_BODY_POSES } from './upperBody';

export const MACHINE_GROUP: PosedExercise[] = [
  ...CABLE_ARM_POSES,
  ...CABLE_PULL_POSES,
  ...CABLE_SHOULDER_POSES,
  ...CABLE_TORSO_POSES,
  ...CARDIO_POSES,
  ...LEG_ISOLATION_POSES,
  ...LEG_PRESS_POSES,
  ...SMITH_POSES,
  ...STATION_POSES,
  ...UPPER_BODY_POSES,
];
