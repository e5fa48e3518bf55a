// Erases a thin gap behind each depth discontinuity. A transparent gap
// separates overlapping parts without depending on the background colour.
import { MathUtils, Vector3 } from 'three';
import { applySmoothstep, type Range } from '../geometry/math';
import { createRay, type Viewport } from './camera';
import {
  NO_PART,
  listNeighbors,
  setAlpha,
  type FrameBuffer,
} from './frameBuffer';
import type { Part, Scene } from './scene';

const GAP_RADIUS_IMAGE_FRACTION = 0.0062;
const MIN_DEPTH_STEP_CM = 1.5;
// The gap widens linearly over this range of depth steps.
const GAP_RAMP_CM: Range = { start: 1.2, end: 7.2 };
const SHOULDER_FADE_CM: Range = { start: 7.5, end: 15 };
const SHOULDER_MAX_DEPTH_STEP_CM = 22;
const ACCENT_GAP_RATIO = 0.35;
// Only pixels at least this far behind the edge are erased.
const CLEARANCE = { depthStepRatio: 0.4, minCm: 1, maxCm: 5 };

interface Edge {
  column: number;
  row: number;
  partIndex: number;
  depthCm: number;
  depthStepCm: number;
}

export function eraseContourGaps(
  buffer: FrameBuffer,
  scene: Scene,
  viewport: Viewport,
): void {
  for (let row = 1; row < buffer.sizePx - 1; row++) {
    for (let column = 1; column < buffer.sizePx - 1; column++) {
      const edge = findEdge(buffer, column, row);
      if (edge) {
        eraseBehindEdge(buffer, edge, getGapRadiusPx(edge, scene, viewport));
      }
    }
  }
}

function findEdge(
  buffer: FrameBuffer,
  column: number,
  row: number,
): Edge | undefined {
  const index = row * buffer.sizePx + column;
  const partIndex = buffer.partIndices[index];
  if (partIndex === NO_PART) {
    return undefined;
  }
  const depthCm = buffer.depthsCm[index];
  let depthStepCm = 0;
  for (const neighbor of listNeighbors(buffer, index)) {
    const neighborPartIndex = buffer.partIndices[neighbor];
    if (neighborPartIndex !== NO_PART && neighborPartIndex !== partIndex) {
      depthStepCm = Math.max(depthStepCm, buffer.depthsCm[neighbor] - depthCm);
    }
  }
  if (depthStepCm < MIN_DEPTH_STEP_CM) {
    return undefined;
  }
  return { column, row, partIndex, depthCm, depthStepCm };
}

function getGapRadiusPx(edge: Edge, scene: Scene, viewport: Viewport): number {
  const part = scene.parts[edge.partIndex];
  const { start, end } = GAP_RAMP_CM;
  const ramp = Math.min(1, MathUtils.inverseLerp(start, end, edge.depthStepCm));
  const maxRadiusPx = viewport.sizePx * GAP_RADIUS_IMAGE_FRACTION;
  const radiusPx = maxRadiusPx * ramp * getPartGapRatio(part);
  if (!isShoulderPart(part) || edge.depthStepCm >= SHOULDER_MAX_DEPTH_STEP_CM) {
    return radiusPx;
  }
  // A gap at the shoulder would make the arm appear detached from the trunk.
  const ray = createRay(viewport, edge.column, edge.row);
  const point = ray.at(edge.depthCm, new Vector3());
  const distancesCm = scene.skeleton.arms.map(arm =>
    point.distanceTo(arm.root),
  );
  return radiusPx * applySmoothstep(Math.min(...distancesCm), SHOULDER_FADE_CM);
}

function getPartGapRatio(part: Part): number {
  if (part.kind === 'body') {
    return part.name === 'neck' ? 0 : 1;
  }
  // A full gap would be wider than a band or rope.
  return part.material === 'accent' ? ACCENT_GAP_RATIO : 1;
}

function isShoulderPart(part: Part): boolean {
  return part.kind === 'body' && ['upperArm', 'torso'].includes(part.name);
}

function eraseBehindEdge(
  buffer: FrameBuffer,
  edge: Edge,
  radiusPx: number,
): void {
  const clearanceCm = MathUtils.clamp(
    edge.depthStepCm * CLEARANCE.depthStepRatio,
    CLEARANCE.minCm,
    CLEARANCE.maxCm,
  );
  const limitPx = Math.ceil(radiusPx);
  for (let y = -limitPx; y <= limitPx; y++) {
    for (let x = -limitPx; x <= limitPx; x++) {
      const index = (edge.row + y) * buffer.sizePx + edge.column + x;
      const isInRadius = x * x + y * y <= radiusPx * radiusPx;
      const isBehind = buffer.depthsCm[index] > edge.depthCm + clearanceCm;
      const isOtherPart = buffer.partIndices[index] !== edge.partIndex;
      if (isInRadius && isBehind && isOtherPart) {
        setAlpha(buffer, index, 0);
      }
    }
  }
}
