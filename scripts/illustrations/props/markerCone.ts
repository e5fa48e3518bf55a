import { Y_AXIS, toVector, type Triple } from '../geometry/math';
import {
  createBox,
  createCone,
  type BoxSize,
  type ConeSize,
} from '../geometry/primitives';
import { createPart } from './components';
import type { Prop } from './types';

const CONE: ConeSize = { lengthCm: 26, baseRadiusCm: 8.5, tipRadiusCm: 1.5 };
const BASE_PLATE: BoxSize = { halfSizeCm: [11, 1.2, 11], roundingCm: 1 };

export function createMarkerCone(baseCm: Triple): Prop {
  return () => [
    createPart('accent', createCone(toVector(baseCm), CONE, toVector(Y_AXIS))),
    createPart('accent', createBox({ ...BASE_PLATE, centerCm: baseCm })),
  ];
}
