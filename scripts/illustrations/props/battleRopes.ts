import { MathUtils, type Vector3 } from 'three';
import { toVector, type Triple } from '../geometry/math';
import {
  createBox,
  createSegments,
  type BoxSpec,
} from '../geometry/primitives';
import { createPart, getGripCenter } from './components';
import type { Prop, PropPart } from './types';

const ANCHOR_CM: Triple = [0, 10, 190];
const ANCHOR_POST: BoxSpec = {
  centerCm: ANCHOR_CM,
  halfSizeCm: [5, 10, 5],
  roundingCm: 2,
};
const ROPE = { radiusCm: 1.9, segmentCount: 48 };
const WAVE = { cycleCount: 2, startAmplitudeCm: 22, endAmplitudeCm: 5 };

/** Two ropes in opposite phase; the higher hand is at a crest. */
export function createBattleRopes(): Prop {
  return skeleton => {
    const centerYCm = getGripCenter(skeleton).y;
    return [
      createPart('frame', createBox(ANCHOR_POST)),
      ...skeleton.arms.flatMap(({ grip }) =>
        createRope(grip, Math.sign(grip.y - centerYCm)),
      ),
    ];
  };
}

function createRope(grip: Vector3, phaseSign: number): PropPart[] {
  const { cycleCount, startAmplitudeCm, endAmplitudeCm } = WAVE;
  const axisStart = grip.clone().setY(grip.y - phaseSign * startAmplitudeCm);
  const points = Array.from({ length: ROPE.segmentCount + 1 }, (_, index) => {
    const fraction = index / ROPE.segmentCount;
    const amplitudeCm = MathUtils.lerp(
      startAmplitudeCm,
      endAmplitudeCm,
      fraction,
    );
    const point = axisStart.clone().lerp(toVector(ANCHOR_CM), fraction);
    point.y +=
      phaseSign * amplitudeCm * Math.cos(2 * Math.PI * cycleCount * fraction);
    return point;
  });
  return createSegments(points, ROPE.radiusCm).map(segment =>
    createPart('accent', segment),
  );
}
