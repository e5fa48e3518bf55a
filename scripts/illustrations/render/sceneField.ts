// The distance field of a whole scene, restricted to one tile at a time.
import { Vector3, type Ray } from 'three';
import { applySmoothstep, type Range } from '../geometry/math';
import { FAR_CM, blendDistances } from '../geometry/primitives';
import type { Limb } from '../skeleton/limb';
import type { Part, Scene } from './scene';
import { findDepthRange } from './tileCulling';

const BLEND_CM = { neck: 3, limbRoot: 3, middleJoint: 0.05, endJoint: 0.3 };
// Blending fades with distance from the shoulder or hip, so that a limb that
// rests against the torso stays separate from it.
const ARM_BLEND_FADE_CM: Range = { start: 7, end: 13 };
const LEG_BLEND_FADE_CM: Range = { start: 11, end: 20 };
// Prevents a false hit or blend at the start of a part's depth range.
const BODY_ENTRY_BIAS_CM = 5;
const PROP_ENTRY_BIAS_CM = 0.5;
const GRADIENT_STEP_CM = 0.03;

interface Candidate {
  partIndex: number;
  getDistance: (point: Vector3) => number;
  depthRangeCm: Range;
  entryBiasCm: number;
}

interface LimbIndices {
  limb: Limb;
  upper: number;
  lower: number;
  extremity: number;
}

export class SceneField {
  private readonly parts: Part[];
  private readonly torsoIndex: number;
  private readonly neckIndex: number;
  private readonly limbIndices: LimbIndices[];
  /** Per-part results of the latest getDistance call. */
  private readonly distancesCm: Float64Array;
  private candidates: Candidate[] = [];

  constructor({ parts, body }: Scene) {
    this.parts = parts;
    this.distancesCm = new Float64Array(parts.length);
    this.torsoIndex = parts.indexOf(body.torso);
    this.neckIndex = parts.indexOf(body.neck);
    this.limbIndices = [...body.arms, ...body.legs].map(limbParts => ({
      limb: limbParts.limb,
      upper: parts.indexOf(limbParts.upper),
      lower: parts.indexOf(limbParts.lower),
      extremity: parts.indexOf(limbParts.extremity),
    }));
  }

  /** Culls the parts outside a tile and returns the depth range to search. */
  selectTile(centerRay: Ray, tileRadiusCm: number): Range {
    this.candidates = [];
    this.distancesCm.fill(FAR_CM);
    let start = FAR_CM;
    let end = -FAR_CM;
    for (const [partIndex, part] of this.parts.entries()) {
      const depthRangeCm = findDepthRange(part, centerRay, tileRadiusCm);
      if (!depthRangeCm) {
        continue;
      }
      this.candidates.push({
        partIndex,
        getDistance: part.shape.getDistance,
        depthRangeCm,
        entryBiasCm:
          part.kind === 'body' ? BODY_ENTRY_BIAS_CM : PROP_ENTRY_BIAS_CM,
      });
      start = Math.min(start, depthRangeCm.start);
      end = Math.max(end, depthRangeCm.end);
    }
    return { start, end };
  }

  getDistance(point: Vector3, depthCm: number): number {
    let minimumCm = FAR_CM;
    for (const candidate of this.candidates) {
      const distanceCm = getCandidateDistance(candidate, point, depthCm);
      this.distancesCm[candidate.partIndex] = distanceCm;
      minimumCm = Math.min(minimumCm, distanceCm);
    }
    return Math.min(minimumCm, this.blendBodyParts(point));
  }

  /** Refers to the point passed to the latest getDistance call. */
  getNearestPartIndex(): number {
    let nearestIndex = this.candidates[0].partIndex;
    for (const { partIndex } of this.candidates) {
      if (this.distancesCm[partIndex] < this.distancesCm[nearestIndex]) {
        nearestIndex = partIndex;
      }
    }
    return nearestIndex;
  }

  /** Estimates the surface normal by forward differences. */
  getNormal(point: Vector3, depthCm: number): Vector3 {
    const centerCm = this.getDistance(point, depthCm);
    const gradient = new Vector3();
    const sample = new Vector3();
    for (let axis = 0; axis < 3; axis++) {
      sample.copy(point);
      sample.setComponent(axis, point.getComponent(axis) + GRADIENT_STEP_CM);
      gradient.setComponent(axis, this.getDistance(sample, depthCm) - centerCm);
    }
    return gradient.normalize();
  }

  private blendBodyParts(point: Vector3): number {
    const { distancesCm } = this;
    const trunkCm = blendDistances(
      distancesCm[this.torsoIndex],
      distancesCm[this.neckIndex],
      BLEND_CM.neck,
    );
    let minimumCm = trunkCm;
    for (const { limb, upper, lower, extremity } of this.limbIndices) {
      const bonesCm = blendDistances(
        distancesCm[upper],
        distancesCm[lower],
        BLEND_CM.middleJoint,
      );
      const limbCm = blendDistances(
        bonesCm,
        distancesCm[extremity],
        BLEND_CM.endJoint,
      );
      const isNearTrunk = Math.abs(limbCm - trunkCm) < BLEND_CM.limbRoot;
      const blendCm = isNearTrunk ? getRootBlendCm(limb, point) : 0;
      minimumCm = Math.min(minimumCm, blendDistances(trunkCm, limbCm, blendCm));
    }
    return minimumCm;
  }
}

function getCandidateDistance(
  candidate: Candidate,
  point: Vector3,
  depthCm: number,
): number {
  const { start, end } = candidate.depthRangeCm;
  if (depthCm < start) {
    return start - depthCm + candidate.entryBiasCm;
  }
  return depthCm > end ? FAR_CM : candidate.getDistance(point);
}

function getRootBlendCm(limb: Limb, point: Vector3): number {
  const fadeCm = limb.kind === 'arm' ? ARM_BLEND_FADE_CM : LEG_BLEND_FADE_CM;
  const fade = applySmoothstep(point.distanceTo(limb.root), fadeCm);
  return BLEND_CM.limbRoot * (1 - fade);
}
