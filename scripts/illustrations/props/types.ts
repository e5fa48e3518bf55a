import type { Vector3 } from 'three';
import type { Shape } from '../geometry/primitives';
import type { MaterialName } from '../render/palette';
import type { Skeleton } from '../skeleton/skeleton';

/** Builds a piece of equipment around the solved skeleton of one key pose. */
export type Prop = (skeleton: Skeleton) => PropPart[];

export interface PropPart {
  kind: 'prop';
  material: MaterialName;
  shape: Shape;
  /** Marks surface points that are shaded darker. */
  isRecessed?: (point: Vector3) => boolean;
  /** Enables the barMidfootOffsetCm and loadedSpineFlexionDeg checks. */
  isBarbell?: boolean;
}
