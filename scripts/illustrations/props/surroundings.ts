import { toVector, type Triple } from '../geometry/math';
import { createBox } from '../geometry/primitives';
import { createPart } from './components';
import type { Prop } from './types';

const MAT = { centerYCm: -1.4, halfThicknessCm: 1.3, roundingCm: 1.2 };
const WALL = { halfThicknessCm: 3, roundingCm: 1.5 };
const BOX_ROUNDING_CM = 2;

interface MatOptions {
  startZCm: number;
  endZCm: number;
  halfWidthCm?: number;
}

interface WallOptions {
  /** The axis that is perpendicular to the wall. */
  axis: 'x' | 'z';
  /** Non-zero coordinate, on axis, of the surface that faces the origin. */
  surfaceCm: number;
  heightCm?: number;
  halfWidthCm?: number;
}

interface PlyoBoxOptions {
  centerCm: Triple;
  sizeCm: Triple;
}

export function createMat({
  startZCm,
  endZCm,
  halfWidthCm = 32,
}: MatOptions): Prop {
  const shape = createBox({
    centerCm: [0, MAT.centerYCm, (startZCm + endZCm) / 2],
    halfSizeCm: [halfWidthCm, MAT.halfThicknessCm, (endZCm - startZCm) / 2],
    roundingCm: MAT.roundingCm,
  });
  return () => [createPart('mat', shape)];
}

export function createWall({
  axis,
  surfaceCm,
  heightCm = 185,
  halfWidthCm = 40,
}: WallOptions): Prop {
  const { halfThicknessCm, roundingCm } = WALL;
  const offsetCm = surfaceCm + Math.sign(surfaceCm) * halfThicknessCm;
  const yCm = heightCm / 2;
  const shape = createBox({
    centerCm: axis === 'x' ? [offsetCm, yCm, 0] : [0, yCm, offsetCm],
    halfSizeCm:
      axis === 'x'
        ? [halfThicknessCm, yCm, halfWidthCm]
        : [halfWidthCm, yCm, halfThicknessCm],
    roundingCm,
  });
  return () => [createPart('mat', shape)];
}

export function createPlyoBox({ centerCm, sizeCm }: PlyoBoxOptions): Prop {
  const shape = createBox({
    centerCm,
    halfSizeCm: toVector(sizeCm).divideScalar(2).toArray(),
    roundingCm: BOX_ROUNDING_CM,
  });
  return () => [createPart('frame', shape)];
}
