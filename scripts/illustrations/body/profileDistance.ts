// Converts a Profile to a signed distance function in bone coordinates:
// x is lateral, y runs along the bone and z points to the front.
import { MathUtils, type Vector3 } from 'three';
import type { Profile, ProfileRow } from './profiles';

const SAMPLES_PER_CM = 8;
const COLUMN = { axial: 0, halfWidth: 1, front: 2, back: 3 } as const;

interface CrossSection {
  halfWidthCm: number;
  halfDepthCm: number;
  centerZCm: number;
}

export function getProfileLengthCm({ rows }: Profile): number {
  return rows[rows.length - 1][COLUMN.axial];
}

export function createProfileDistance(
  profile: Profile,
): (local: Vector3) => number {
  const lengthCm = getProfileLengthCm(profile);
  // A lookup table avoids evaluating the spline at every ray step.
  const sections = sampleCrossSections(profile);
  return local => {
    const axialCm = MathUtils.clamp(local.y, 0, lengthCm);
    const index = Math.floor(axialCm * SAMPLES_PER_CM);
    const weight = axialCm * SAMPLES_PER_CM - index;
    const low = sections[index];
    const high = sections[index + 1];
    const radiusX = MathUtils.lerp(low.halfWidthCm, high.halfWidthCm, weight);
    const radiusY = local.y < 0 ? profile.startCapCm : profile.endCapCm;
    const radiusZ = MathUtils.lerp(low.halfDepthCm, high.halfDepthCm, weight);
    const centerZ = MathUtils.lerp(low.centerZCm, high.centerZCm, weight);

    // First-order ellipsoid distance: the implicit value over its gradient.
    const x = local.x / radiusX;
    const y = (local.y - axialCm) / radiusY;
    const z = (local.z - centerZ) / radiusZ;
    const norm = getNorm(x, y, z);
    if (norm === 0) {
      return -Math.min(radiusX, radiusZ);
    }
    const gradient = getNorm(x / radiusX, y / radiusY, z / radiusZ) / norm;
    return (norm - 1) / gradient;
  };
}

/** Avoids the overflow handling of Math.hypot in the per-pixel loop. */
function getNorm(x: number, y: number, z: number): number {
  return Math.sqrt(x * x + y * y + z * z);
}

function sampleCrossSections(profile: Profile): CrossSection[] {
  const lengthCm = getProfileLengthCm(profile);
  const sections: CrossSection[] = [];
  // One extra sample keeps index + 1 in range at the end of the bone.
  for (let index = 0; index <= lengthCm * SAMPLES_PER_CM + 1; index++) {
    const axialCm = Math.min(lengthCm, index / SAMPLES_PER_CM);
    const frontCm = interpolateColumn(profile.rows, COLUMN.front, axialCm);
    const backCm = interpolateColumn(profile.rows, COLUMN.back, axialCm);
    sections.push({
      halfWidthCm: interpolateColumn(profile.rows, COLUMN.halfWidth, axialCm),
      halfDepthCm: (frontCm + backCm) / 2,
      centerZCm: (frontCm - backCm) / 2,
    });
  }
  return sections;
}

/** Cubic Hermite interpolation keeps the shading continuous between rows. */
function interpolateColumn(
  rows: readonly ProfileRow[],
  column: number,
  axialCm: number,
): number {
  const nextIndex = rows.findIndex(row => row[COLUMN.axial] >= axialCm);
  const high = Math.max(1, nextIndex);
  const low = high - 1;
  const spanCm = rows[high][COLUMN.axial] - rows[low][COLUMN.axial];
  const t = (axialCm - rows[low][COLUMN.axial]) / spanCm;
  return (
    (2 * t ** 3 - 3 * t ** 2 + 1) * rows[low][column] +
    (t ** 3 - 2 * t ** 2 + t) * spanCm * getSlope(rows, column, low) +
    (3 * t ** 2 - 2 * t ** 3) * rows[high][column] +
    (t ** 3 - t ** 2) * spanCm * getSlope(rows, column, high)
  );
}

function getSlope(
  rows: readonly ProfileRow[],
  column: number,
  index: number,
): number {
  if (index === 0 || index === rows.length - 1) {
    return 0;
  }
  const previous = rows[index - 1];
  const next = rows[index + 1];
  const spanCm = next[COLUMN.axial] - previous[COLUMN.axial];
  return (next[column] - previous[column]) / spanCm;
}
