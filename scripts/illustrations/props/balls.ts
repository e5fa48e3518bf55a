import { toVector, type Triple } from '../geometry/math';
import { createSphere } from '../geometry/primitives';
import { resolveAnchor, type Anchor } from './anchors';
import { createPart } from './components';
import type { Prop } from './types';

interface MedicineBallOptions {
  center?: Anchor;
  radiusCm: number;
}

interface StabilityBallOptions {
  centerCm: Triple;
  radiusCm?: number;
}

export function createMedicineBall({
  center = 'hands',
  radiusCm,
}: MedicineBallOptions): Prop {
  return skeleton => [
    createPart(
      'weight',
      createSphere(resolveAnchor(center, skeleton), radiusCm),
    ),
  ];
}

export function createStabilityBall({
  centerCm,
  radiusCm = 30,
}: StabilityBallOptions): Prop {
  return () => [createPart('pad', createSphere(toVector(centerCm), radiusCm))];
}
