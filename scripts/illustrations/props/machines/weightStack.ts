import type { Triple } from '../../geometry/math';
import { createBox, type BoxSize } from '../../geometry/primitives';
import { createPart } from '../components';
import { moveParts } from '../moveProp';
import type { PropPart } from '../types';
import { createFrameTube, createRod } from './structure';

export const STACK_HALF_SPAN_CM = 19;
const PLATE: BoxSize = { halfSizeCm: [7, 2.5, 13], roundingCm: 1 };
const PLATES = { count: 8, baseYCm: 11, spacingCm: 6.2 };
const SELECTOR_ROD_RADIUS_CM = 0.7;

interface StackOptions {
  offsetCm: Triple;
  heightCm: number;
  yawDeg?: number;
}

/** A tower of weight plates. At yawDeg 0 its broad face is parallel to z. */
export function createWeightStack({
  heightCm,
  ...placement
}: StackOptions): PropPart[] {
  const zCm = STACK_HALF_SPAN_CM;
  const plates = Array.from({ length: PLATES.count }, (_, index) => {
    const yCm = PLATES.baseYCm + index * PLATES.spacingCm;
    return createPart('weight', createBox({ ...PLATE, centerCm: [0, yCm, 0] }));
  });
  const tower = [
    createFrameTube([
      [0, 3, -zCm],
      [0, heightCm, -zCm],
      [0, heightCm, zCm],
      [0, 3, zCm],
      [0, 3, -zCm],
    ]),
    createRod(
      [
        [0, PLATES.baseYCm, 0],
        [0, heightCm, 0],
      ],
      SELECTOR_ROD_RADIUS_CM,
    ),
  ];
  return moveParts([...tower, ...plates], placement);
}
