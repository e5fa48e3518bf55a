import type { Vector3 } from 'three';
import { translatePoint } from '../geometry/math';
import { createCapsule, createCylinder } from '../geometry/primitives';
import type { Skeleton } from '../skeleton/skeleton';
import { resolveAnchor, type Anchor } from './anchors';
import { createPart, offsetPoint } from './components';
import type { Prop, PropPart } from './types';

const RADIUS_CM = 1;
const TAIL = { radiusCm: 0.7, lengthCm: 11 };
const KNEE_LOOP = { radiusCm: 7.6, halfLengthCm: 2.2, roundingCm: 0.8 };
const ANKLE_LOOP = { ...KNEE_LOOP, radiusCm: 4.6 };
const LOOP_ABOVE_JOINT_CM = 6;

interface BandOptions {
  /** The band runs through two or more anchors in order. */
  anchors: Anchor[];
}

interface Attachment {
  point: Vector3;
  parts: PropPart[];
}

export function createBand({ anchors }: BandOptions): Prop {
  return skeleton => {
    const attachments = anchors.map(anchor =>
      createAttachment(anchor, skeleton),
    );
    const spans = attachments
      .slice(1)
      .map((end, index) => createSpan(attachments[index].point, end.point));
    return [...spans, ...attachments.flatMap(({ parts }) => parts)];
  };
}

function createSpan(start: Vector3, end: Vector3): PropPart {
  return createPart('accent', createCapsule(start, end, RADIUS_CM));
}

function createAttachment(anchor: Anchor, skeleton: Skeleton): Attachment {
  const point = resolveAnchor(anchor, skeleton);
  const [left, right] = skeleton.legs;
  switch (anchor) {
    case 'leftKnee':
      return createLoop(point, left.upperDirection, KNEE_LOOP);
    case 'rightKnee':
      return createLoop(point, right.upperDirection, KNEE_LOOP);
    case 'leftAnkle':
      return createLoop(point, left.lowerDirection, ANKLE_LOOP);
    case 'rightAnkle':
      return createLoop(point, right.lowerDirection, ANKLE_LOOP);
    case 'leftHand':
    case 'rightHand':
      return { point, parts: [createTail(point)] };
    default:
      return { point, parts: [] };
  }
}

function createLoop(
  joint: Vector3,
  boneDirection: Vector3,
  size: typeof KNEE_LOOP,
): Attachment {
  const point = translatePoint(joint, boneDirection, -LOOP_ABOVE_JOINT_CM);
  const loop = createCylinder(point, size, boneDirection);
  return { point, parts: [createPart('accent', loop)] };
}

/** A loose end distinguishes a taut band from a rigid bar. */
function createTail(grip: Vector3): PropPart {
  const tip = offsetPoint(grip, [0, -TAIL.lengthCm, 0]);
  return createPart('accent', createCapsule(grip, tip, TAIL.radiusCm));
}
