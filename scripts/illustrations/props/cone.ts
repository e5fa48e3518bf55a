import { MathUtils } from 'three';
import { toVector, type Triple } from '../geometry/math';
import { createBox, type BoxSize, type Shape } from '../geometry/primitives';
import { createPart, offsetPoint } from './components';
import type { Prop } from './types';

const CONE = { heightCm: 26, baseRadiusCm: 8.5, tipRadiusCm: 1.5 };
const BASE_PLATE: BoxSize = { halfSizeCm: [11, 1.2, 11], roundingCm: 1 };

/** A marker cone that stands on the floor at baseCm. */
export function createCone(baseCm: Triple): Prop {
  return () => [
    createPart('accent', createConeShape(baseCm)),
    createPart('accent', createBox({ ...BASE_PLATE, centerCm: baseCm })),
  ];
}

function createConeShape(baseCm: Triple): Shape {
  const { heightCm, baseRadiusCm, tipRadiusCm } = CONE;
  const base = toVector(baseCm);
  const center = offsetPoint(base, [0, heightCm / 2, 0]);
  const slantCosine =
    heightCm / Math.hypot(heightCm, baseRadiusCm - tipRadiusCm);
  return {
    center,
    boundingRadiusCm: Math.hypot(heightCm / 2, baseRadiusCm),
    getDistance(point) {
      const radiusCm = MathUtils.lerp(
        baseRadiusCm,
        tipRadiusCm,
        (point.y - base.y) / heightCm,
      );
      const radialCm = Math.hypot(point.x - base.x, point.z - base.z);
      return Math.max(
        (radialCm - radiusCm) * slantCosine,
        Math.abs(point.y - center.y) - heightCm / 2,
      );
    },
  };
}
