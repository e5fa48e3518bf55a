import {
  Y_AXIS,
  createLocalTransform,
  createRotation,
  getAxes,
  toVector,
  transformPoint,
  type Frame,
  type Triple,
} from '../geometry/math';
import type { Prop, PropPart } from './types';

interface Placement {
  offsetCm: Triple;
  yawDeg?: number;
}

/** Rotates a static prop about the y axis, then translates it. */
export function moveProp(prop: Prop, placement: Placement): Prop {
  return skeleton => moveParts(prop(skeleton), placement);
}

export function moveParts(
  parts: PropPart[],
  { offsetCm, yawDeg }: Placement,
): PropPart[] {
  const frame = {
    position: toVector(offsetCm),
    rotation: createRotation(Y_AXIS, yawDeg),
  };
  return parts.map(part => movePart(part, frame));
}

function movePart(part: PropPart, frame: Frame): PropPart {
  const { shape, isRecessed } = part;
  const toLocal = createLocalTransform(frame.position, getAxes(frame.rotation));
  return {
    ...part,
    shape: {
      center: transformPoint(frame, shape.center.toArray()),
      boundingRadiusCm: shape.boundingRadiusCm,
      getDistance: point => shape.getDistance(toLocal(point)),
    },
    isRecessed: isRecessed && (point => isRecessed(toLocal(point))),
  };
}
