import type { Vector3 } from 'three';
import {
  getMidpoint,
  toVector,
  translatePoint,
  type Triple,
} from '../geometry/math';
import { createCapsule } from '../geometry/primitives';
import { getHandleAxis, type Arm } from '../skeleton/arm';
import { BAR_RADIUS_CM, createPart } from './components';
import { createCordArc } from './cord';
import type { Prop } from './types';

const ROPE_RADIUS_CM = 0.7;
const HANDLE_LENGTH_CM = 12;

export function createJumpRope({ apexCm }: { apexCm: Triple }): Prop {
  return ({ arms }) => {
    const [start, end] = arms.map(getHandleTip);
    const handles = arms.map(arm =>
      createPart(
        'weight',
        createCapsule(arm.grip, getHandleTip(arm), BAR_RADIUS_CM),
      ),
    );
    const apexOffset = toVector(apexCm).sub(getMidpoint(start, end));
    return [
      ...createCordArc(start, end, apexOffset, ROPE_RADIUS_CM),
      ...handles,
    ];
  };
}

function getHandleTip(arm: Arm): Vector3 {
  return translatePoint(arm.grip, getHandleAxis(arm), HANDLE_LENGTH_CM);
}
