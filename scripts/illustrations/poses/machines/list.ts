import type { PosedExercise } from '../../pose/types';
import { CABLE_PULL_POSES } from './cablePulls';
import { CARDIO_POSES } from './cardio';
import { LEG_MACHINE_POSES } from './legMachines';

export const MACHINE_GROUP: PosedExercise[] = [
  ...CABLE_PULL_POSES,
  ...CARDIO_POSES,
  ...LEG_MACHINE_POSES,
];
