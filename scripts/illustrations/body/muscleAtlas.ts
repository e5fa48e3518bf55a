// Rasterises the muscle outlines into one cylindrical texture per segment.
import { MathUtils, Vector2, type Vector3 } from 'three';
import {
  OVERLAY_OUTLINES,
  SURFACE_OUTLINES,
  type MuscleName,
  type MuscleOutline,
  type OutlineSet,
} from './muscleOutlines';
import type { SegmentName } from './profiles';

const TEXELS_PER_DEG = 4;
const TEXELS_PER_CM = 20;
const AXIAL_START_CM = -20;
const AXIAL_END_CM = 60;
const COLUMN_COUNT = 360 * TEXELS_PER_DEG;
const ROW_COUNT = (AXIAL_END_CM - AXIAL_START_CM) * TEXELS_PER_CM;
const NO_OUTLINE = -1;
const SMOOTHING_PASS_COUNT = 3;
const CHAIKIN_FRACTIONS = [0.25, 0.75];
// Spaces the angles evenly around the elliptical torso.
const TORSO_DEPTH_TO_WIDTH_RATIO = 0.7;

const SEAM_STEP_FRACTION = 0.08;
const SEAM_RADIUS_ROWS = 11;
// Thinner segments need more columns for the same seam width on the surface.
const SEAM_RADIUS_COLUMNS = {
  torso: 12,
  thigh: 16,
  upperArm: 22,
  forearm: 22,
  shin: 22,
};

interface MuscleTexture {
  outlines: readonly MuscleOutline[];
  outlineIndices: Int8Array;
  seamMask: Uint8Array;
}

type AtlasLayer = Readonly<Record<SegmentName, MuscleTexture>>;

export interface MuscleAtlas {
  surface: AtlasLayer;
  overlay: AtlasLayer;
}

export interface MuscleSample {
  muscle: MuscleName;
  isSeam: boolean;
}

export function createMuscleAtlas(): MuscleAtlas {
  return {
    surface: createLayer(SURFACE_OUTLINES),
    overlay: createLayer(OVERLAY_OUTLINES),
  };
}

export function sampleAtlasLayer(
  layer: AtlasLayer,
  segment: SegmentName,
  local: Vector3,
): MuscleSample | undefined {
  // Torso outlines describe one half and are mirrored onto the other.
  const x =
    segment === 'torso'
      ? Math.abs(local.x) * TORSO_DEPTH_TO_WIDTH_RATIO
      : local.x;
  const angleDeg = MathUtils.radToDeg(Math.atan2(x, local.z));
  const texel = toTexel(angleDeg, local.y).round();
  const index = getTexelIndex(texel.x, texel.y);
  const { outlines, outlineIndices, seamMask } = layer[segment];
  const outlineIndex = outlineIndices[index] ?? NO_OUTLINE;
  if (outlineIndex === NO_OUTLINE) {
    return undefined;
  }
  return {
    muscle: outlines[outlineIndex].muscle,
    isSeam: seamMask[index] === 1,
  };
}

function createLayer(outlines: OutlineSet): AtlasLayer {
  return {
    torso: createTexture('torso', outlines.torso),
    upperArm: createTexture('upperArm', outlines.upperArm),
    forearm: createTexture('forearm', outlines.forearm),
    thigh: createTexture('thigh', outlines.thigh),
    shin: createTexture('shin', outlines.shin),
  };
}

function createTexture(
  segment: SegmentName,
  outlines: readonly MuscleOutline[],
): MuscleTexture {
  const texelCount = COLUMN_COUNT * ROW_COUNT;
  const outlineIndices = new Int8Array(texelCount).fill(NO_OUTLINE);
  const seamMask = new Uint8Array(texelCount);
  const kernel = createSeamKernel(SEAM_RADIUS_COLUMNS[segment]);
  for (const [outlineIndex, outline] of outlines.entries()) {
    const polygon = smoothOutline(outline);
    for (const index of listInteriorTexels(polygon)) {
      outlineIndices[index] = outlineIndex;
      seamMask[index] = 0;
    }
    for (const index of listSeamTexels(polygon, kernel)) {
      if (outlineIndices[index] === NO_OUTLINE) {
        outlineIndices[index] = outlineIndex;
        seamMask[index] = 1;
      }
    }
  }
  return { outlines, outlineIndices, seamMask };
}

/** Rounds the corners by Chaikin subdivision. */
function smoothOutline({ anglesDeg, axialCm }: MuscleOutline): Vector2[] {
  let polygon = anglesDeg.map((angle, index) => toTexel(angle, axialCm[index]));
  for (let pass = 0; pass < SMOOTHING_PASS_COUNT; pass++) {
    polygon = listEdges(polygon).flatMap(([start, end]) =>
      CHAIKIN_FRACTIONS.map(fraction => start.clone().lerp(end, fraction)),
    );
  }
  return polygon;
}

/** Scanline fill with the even-odd rule. */
function listInteriorTexels(polygon: Vector2[]): number[] {
  const edges = listEdges(polygon);
  const indices: number[] = [];
  for (let row = 0; row < ROW_COUNT; row++) {
    const crossings = edges
      .filter(([start, end]) => Math.min(start.y, end.y) <= row)
      .filter(([start, end]) => Math.max(start.y, end.y) > row)
      .map(([start, end]) =>
        MathUtils.mapLinear(row, start.y, end.y, start.x, end.x),
      )
      .sort((first, second) => first - second);
    for (let index = 0; index < crossings.length; index += 2) {
      const startColumn = Math.round(crossings[index]);
      for (let column = startColumn; column < crossings[index + 1]; column++) {
        indices.push(getTexelIndex(column, row));
      }
    }
  }
  return indices;
}

function listSeamTexels(polygon: Vector2[], kernel: Vector2[]): number[] {
  const indices: number[] = [];
  for (const [start, end] of listEdges(polygon)) {
    for (let fraction = 0; fraction < 1; fraction += SEAM_STEP_FRACTION) {
      const center = start.clone().lerp(end, fraction).round();
      for (const offset of kernel) {
        indices.push(getTexelIndex(center.x + offset.x, center.y + offset.y));
      }
    }
  }
  return indices;
}

function createSeamKernel(radiusColumns: number): Vector2[] {
  const offsets: Vector2[] = [];
  for (let row = -SEAM_RADIUS_ROWS; row <= SEAM_RADIUS_ROWS; row++) {
    for (let column = -radiusColumns; column <= radiusColumns; column++) {
      if (Math.hypot(row / SEAM_RADIUS_ROWS, column / radiusColumns) <= 1) {
        offsets.push(new Vector2(column, row));
      }
    }
  }
  return offsets;
}

function listEdges(polygon: Vector2[]): [Vector2, Vector2][] {
  return polygon.map((start, index) => [
    start,
    polygon[(index + 1) % polygon.length],
  ]);
}

function toTexel(angleDeg: number, axialCm: number): Vector2 {
  const row = (axialCm - AXIAL_START_CM) * TEXELS_PER_CM;
  return new Vector2(angleDeg * TEXELS_PER_DEG, row);
}

function getTexelIndex(column: number, row: number): number {
  return row * COLUMN_COUNT + MathUtils.euclideanModulo(column, COLUMN_COUNT);
}
