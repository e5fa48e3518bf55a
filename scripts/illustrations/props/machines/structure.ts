// The tubes, levers and handles from which machines are assembled.
import { Vector3 } from 'three';
import {
  X_AXIS,
  toVector,
  translatePoint,
  type Triple,
} from '../../geometry/math';
import { createCylinder, createPolyline } from '../../geometry/primitives';
import { getHandleAxis, type Arm } from '../../skeleton/arm';
import { BAR_RADIUS_CM, createMirroredTubes, createPart } from '../components';
import type { PropPart } from '../types';

export type HandleEnd = 'thumb' | 'littleFinger';
type Point = Triple | Vector3;

const FRAME_RADIUS_CM = 2.8;
const LEVER_RADIUS_CM = 2.1;
const HANDLE_HALF_LENGTH_CM = 9;
const PIVOT = { radiusCm: 5.5, halfLengthCm: 3.2, roundingCm: 1 };

export function createFrameTube(
  path: Point[],
  radiusCm = FRAME_RADIUS_CM,
): PropPart {
  return createPart('frame', createPolyline(path.map(copyPoint), radiusCm));
}

/** A frame tube and its mirror image across x = 0. */
export function createFramePair(pathCm: Triple[]): PropPart[] {
  return createMirroredTubes('frame', { pathCm, radiusCm: FRAME_RADIUS_CM });
}

/** A floor rail along z with a cross member at each end. */
export function createBase(startZCm: number, endZCm: number): PropPart[] {
  return createFramePair([
    [24, 3, startZCm],
    [0, 3, startZCm],
    [0, 3, endZCm],
    [24, 3, endZCm],
  ]);
}

/** A vertical tube from top down to the base. */
export function createColumn(top: Point): PropPart {
  return createFrameTube([top, copyPoint(top).setY(FRAME_RADIUS_CM)]);
}

/** A moving tube, which is lighter than the frame. */
export function createLever(path: Point[]): PropPart {
  return createPart(
    'weight',
    createPolyline(path.map(copyPoint), LEVER_RADIUS_CM),
  );
}

export function createRod(path: Point[], radiusCm = BAR_RADIUS_CM): PropPart {
  return createPart('steel', createPolyline(path.map(copyPoint), radiusCm));
}

/** A bearing or a pulley. */
export function createPivot(center: Point, axis = X_AXIS): PropPart {
  return createPart(
    'weight',
    createCylinder(copyPoint(center), PIVOT, toVector(axis)),
  );
}

export function createHandle(arm: Arm): PropPart {
  return createRod([
    getHandleEnd(arm, 'thumb'),
    getHandleEnd(arm, 'littleFinger'),
  ]);
}

/** A fixed handle beside the hips, mounted on the middle of the machine. */
export function createSeatHandle(arm: Arm): PropPart[] {
  const rearEnd = getHandleEnd(arm, 'littleFinger');
  return [createHandle(arm), createLever([rearEnd, rearEnd.clone().setX(0)])];
}

export function getHandleEnd(arm: Arm, end: HandleEnd): Vector3 {
  const sign = end === 'thumb' ? 1 : -1;
  return translatePoint(
    arm.grip,
    getHandleAxis(arm),
    HANDLE_HALF_LENGTH_CM * sign,
  );
}

function copyPoint([x, y, z]: Point): Vector3 {
  return new Vector3(x, y, z);
}
