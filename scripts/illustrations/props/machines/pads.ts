// Upholstery that is positioned by the skeleton, so that contact is automatic.
import { Matrix4, Quaternion } from 'three';
import {
  getCrossProduct,
  transformPoint,
  type Frame,
  type Triple,
} from '../../geometry/math';
import { createBox } from '../../geometry/primitives';
import type { Limb } from '../../skeleton/limb';
import { createPart } from '../components';
import type { PropPart } from '../types';
import { createColumn, createFrameTube } from './structure';

const MAX_ROUNDING_CM = 3;

interface PadSpec {
  centerCm: Triple;
  halfSizeCm: Triple;
}

/** spec.centerCm is relative to frame, which defaults to the world frame. */
export function createPad(spec: PadSpec, frame?: Frame): PropPart {
  const roundingCm = Math.min(MAX_ROUNDING_CM, ...spec.halfSizeCm);
  return createPart('pad', createBox({ ...spec, roundingCm }, frame));
}

export function createPadOnColumn(spec: PadSpec, frame?: Frame): PropPart[] {
  const pad = createPad(spec, frame);
  return [pad, createColumn(pad.shape.center)];
}

export function createMachineSeat(
  { position }: Frame,
  lengthCm = 38,
): PropPart[] {
  return createPadOnColumn({
    centerCm: [0, position.y - 13.5, position.z - 14 + lengthCm / 2],
    halfSizeCm: [18, 3.5, lengthCm / 2],
  });
}

export function createBackrest(pelvis: Frame, lengthCm = 74): PropPart[] {
  const mount = transformPoint(pelvis, [0, 0, -20]);
  return [
    createPad(
      {
        centerCm: [0, lengthCm / 2 - 2, -15],
        halfSizeCm: [15, lengthCm / 2, 3.5],
      },
      pelvis,
    ),
    createFrameTube([mount, transformPoint(pelvis, [0, lengthCm / 2, -20])]),
    createColumn(mount),
  ];
}

export function createChestPad(chest: Frame): PropPart[] {
  const pad = createPad(
    { centerCm: [0, -14, 17], halfSizeCm: [11, 16, 3.5] },
    chest,
  );
  const mount = transformPoint(chest, [0, -14, 28]);
  return [pad, createFrameTube([pad.shape.center, mount]), createColumn(mount)];
}

/** y runs along the bone; z points to the biceps or the front of the leg. */
export function getBoneFrame(limb: Limb, bone: 'upper' | 'lower'): Frame {
  const direction =
    bone === 'upper' ? limb.upperDirection : limb.lowerDirection;
  const front = getCrossProduct(direction, limb.hingeAxis).normalize();
  if (limb.kind === 'leg') {
    front.negate();
  }
  const basis = new Matrix4().makeBasis(
    getCrossProduct(direction, front),
    direction,
    front,
  );
  return {
    position: bone === 'upper' ? limb.root : limb.middle,
    rotation: new Quaternion().setFromRotationMatrix(basis),
  };
}

/** Moves one limb's frame to x = 0, for a part that spans both limbs. */
export function centerFrame({ position, rotation }: Frame): Frame {
  return { position: position.clone().setX(0), rotation };
}
