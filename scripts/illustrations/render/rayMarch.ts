// Sphere tracing. Tiles let each ray skip empty space and distant parts.
import { Vector3, type Ray } from 'three';
import type { Range } from '../geometry/math';
import { createRay, getPixelSizeCm, type Viewport } from './camera';
import { SceneField } from './sceneField';
import type { Scene } from './scene';

export const PIXEL_CENTER_PX = 0.5;
// Half of the diagonal of a unit square, rounded up.
const TILE_RADIUS_RATIO = 0.71;
const TILE_CLEARANCE_RATIO = 1.2;
const TILE_TOLERANCE_CM = 0.05;
const HIT_TOLERANCE_CM = 0.02;
const MIN_STEP_CM = 0.04;
// Steps are shortened, because the body's distances are only estimates.
const TILE_STEP_RATIO = 0.7;
const PIXEL_STEP_RATIO = 0.9;

interface SurfacePoint {
  point: Vector3;
  normal: Vector3;
  depthCm: number;
  partIndex: number;
}

export interface Hit {
  column: number;
  row: number;
  surface: SurfacePoint;
}

interface Tile {
  left: number;
  top: number;
  sizePx: number;
}

/** Yields one hit for each pixel that the scene covers. */
export function* traceScene(
  scene: Scene,
  viewport: Viewport,
  tileSizePx: number,
): Generator<Hit> {
  const field = new SceneField(scene);
  for (let top = 0; top < viewport.sizePx; top += tileSizePx) {
    for (let left = 0; left < viewport.sizePx; left += tileSizePx) {
      yield* traceTile(field, viewport, { left, top, sizePx: tileSizePx });
    }
  }
}

function traceTile(field: SceneField, viewport: Viewport, tile: Tile): Hit[] {
  const { left, top, sizePx } = tile;
  const centerRay = createRay(viewport, left + sizePx / 2, top + sizePx / 2);
  const radiusCm = getPixelSizeCm(viewport) * sizePx * TILE_RADIUS_RATIO;
  const partRange = field.selectTile(centerRay, radiusCm);
  const range = skipEmptySpace(field, centerRay, partRange, radiusCm);
  if (range.start >= range.end) {
    return [];
  }
  const bottom = Math.min(viewport.sizePx, top + sizePx);
  const right = Math.min(viewport.sizePx, left + sizePx);
  const hits: Hit[] = [];
  for (let row = top; row < bottom; row++) {
    for (let column = left; column < right; column++) {
      const ray = createRay(
        viewport,
        column + PIXEL_CENTER_PX,
        row + PIXEL_CENTER_PX,
      );
      const surface = findSurface(field, ray, range);
      if (surface) {
        hits.push({ column, row, surface });
      }
    }
  }
  return hits;
}

function skipEmptySpace(
  field: SceneField,
  centerRay: Ray,
  range: Range,
  tileRadiusCm: number,
): Range {
  const clearanceCm = tileRadiusCm * TILE_CLEARANCE_RATIO;
  const point = new Vector3();
  let depthCm = range.start;
  while (depthCm < range.end) {
    centerRay.at(depthCm, point);
    const gapCm = field.getDistance(point, depthCm) - clearanceCm;
    if (gapCm < TILE_TOLERANCE_CM) {
      break;
    }
    depthCm += gapCm * TILE_STEP_RATIO;
  }
  return { start: depthCm, end: range.end };
}

function findSurface(
  field: SceneField,
  ray: Ray,
  range: Range,
): SurfacePoint | undefined {
  const point = new Vector3();
  let depthCm = range.start;
  while (depthCm < range.end) {
    ray.at(depthCm, point);
    const distanceCm = field.getDistance(point, depthCm);
    if (distanceCm < HIT_TOLERANCE_CM) {
      const partIndex = field.getNearestPartIndex();
      const normal = field.getNormal(point, depthCm);
      return { point, normal, depthCm, partIndex };
    }
    depthCm += Math.max(MIN_STEP_CM, distanceCm * PIXEL_STEP_RATIO);
  }
  return undefined;
}
