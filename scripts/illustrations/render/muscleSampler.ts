// Finds the muscle at a point on the body and whether it is highlighted.
import type { Vector3 } from 'three';
import type { BodyPart } from '../body/body';
import { sampleAtlasLayer, type MuscleAtlas } from '../body/muscleAtlas';
import type { MuscleName } from '../body/muscleOutlines';
import { SIDE_BY_NAME } from '../geometry/math';
import type { Scene } from './scene';

// The deltoid extends onto the trunk to cover the shoulder blend.
const DELTOID_OVERLAP_CM = 1.3;
const DELTOID_MAX_AXIAL_CM = 1;

interface SurfaceSample {
  isHighlighted: boolean;
  isSeam: boolean;
}

export class MuscleSampler {
  constructor(
    private readonly scene: Scene,
    private readonly atlas: MuscleAtlas,
  ) {}

  sampleSurface(part: BodyPart, point: Vector3): SurfaceSample {
    const { segment, limb } = this.findOverlappingDeltoid(part, point) ?? part;
    if (!segment) {
      return { isHighlighted: false, isSeam: part.name !== 'head' };
    }
    const local = segment.toLocal(point);
    const side = limb?.side ?? Math.sign(local.x);
    // The neck has no outline; the whole part is highlighted.
    if (part.name === 'neck' && this.isHighlighted('neck', side)) {
      return { isHighlighted: true, isSeam: false };
    }
    const overlay = sampleAtlasLayer(this.atlas.overlay, segment.name, local);
    if (overlay && this.isHighlighted(overlay.muscle, side)) {
      return { isHighlighted: true, isSeam: overlay.isSeam };
    }
    const sample = sampleAtlasLayer(this.atlas.surface, segment.name, local);
    if (!sample) {
      return { isHighlighted: false, isSeam: true };
    }
    return {
      isHighlighted: this.isHighlighted(sample.muscle, side),
      isSeam: sample.isSeam,
    };
  }

  private isHighlighted(muscle: MuscleName, side: number): boolean {
    return this.scene.highlights.some(highlight =>
      typeof highlight === 'string'
        ? highlight === muscle
        : highlight.muscle === muscle && SIDE_BY_NAME[highlight.side] === side,
    );
  }

  private findOverlappingDeltoid(
    part: BodyPart,
    point: Vector3,
  ): BodyPart | undefined {
    if (part.segment?.name !== 'torso') {
      return undefined;
    }
    return this.scene.body.arms.find(
      ({ upper: { segment } }) =>
        segment &&
        segment.getDistance(point) < DELTOID_OVERLAP_CM &&
        segment.toLocal(point).y < DELTOID_MAX_AXIAL_CM,
    )?.upper;
  }
}
