// Points to which a band or a cable attaches.
import type { Vector3 } from 'three';
import { toVector, transformPoint, type Triple } from '../geometry/math';
import { getSoleFrame } from '../skeleton/leg';
import type { Skeleton } from '../skeleton/skeleton';
import { getGripCenter } from './components';

type PointSelector = (skeleton: Skeleton) => Vector3;

const BALL_TO_ARCH_CM: Triple = [0, 0.5, -4];

const BODY_ANCHORS = {
  hands: getGripCenter,
  leftHand: ({ arms }) => arms[0].grip,
  rightHand: ({ arms }) => arms[1].grip,
  leftKnee: ({ legs }) => legs[0].middle,
  rightKnee: ({ legs }) => legs[1].middle,
  leftAnkle: ({ legs }) => legs[0].end,
  rightAnkle: ({ legs }) => legs[1].end,
  leftFoot: ({ legs }) =>
    transformPoint(getSoleFrame(legs[0]), BALL_TO_ARCH_CM),
  rightFoot: ({ legs }) =>
    transformPoint(getSoleFrame(legs[1]), BALL_TO_ARCH_CM),
} satisfies Record<string, PointSelector>;

/** A named point of the body, a fixed world point, or a computed point. */
export type Anchor = keyof typeof BODY_ANCHORS | Triple | PointSelector;

export function resolveAnchor(anchor: Anchor, skeleton: Skeleton): Vector3 {
  if (typeof anchor === 'string') {
    return BODY_ANCHORS[anchor](skeleton);
  }
  return typeof anchor === 'function' ? anchor(skeleton) : toVector(anchor);
}
