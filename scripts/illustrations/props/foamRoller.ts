import { toVector, type Triple } from '../geometry/math';
import { createCylinder } from '../geometry/primitives';
import { createPart } from './components';
import type { Prop } from './types';

const FOAM = { radiusCm: 7.5, halfLengthCm: 25, roundingCm: 1.2 };
const CORE = { radiusCm: 4, halfLengthCm: 25.2, roundingCm: 0.2 };

interface FoamRollerOptions {
  /** y = 7.5 rests the roller on the floor. */
  centerCm: Triple;
}

export function createFoamRoller({ centerCm }: FoamRollerOptions): Prop {
  const center = toVector(centerCm);
  return () => [
    createPart('accent', createCylinder(center, FOAM)),
    createPart('mat', createCylinder(center, CORE)),
  ];
}
