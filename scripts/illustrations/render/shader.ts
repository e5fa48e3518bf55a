// Selects the material and colour of a surface point.
import { MathUtils, Vector3 } from 'three';
import type { BodyPart } from '../body/body';
import type { MuscleAtlas } from '../body/muscleAtlas';
import {
  X_AXIS,
  applySmoothstep,
  rotateVector,
  type Range,
} from '../geometry/math';
import type { Limb } from '../skeleton/limb';
import type { Camera } from './camera';
import { MuscleSampler } from './muscleSampler';
import { PALETTE, type MaterialName, type Rgb } from './palette';
import type { Part, Scene } from './scene';

// The light is fixed to the camera, so that every exercise is lit alike.
const LIGHT_DIRECTION = { right: 0.35, up: 0.72, backward: 0.62 };
const LIGHT_COSINE_RANGE: Range = { start: -0.25, end: 0.95 };
const BRIGHTNESS = { primarySeam: 0.78, bodySeam: 0.91, recess: 0.82 };

// Limbs on the far side are dimmed to distinguish left from right.
const FAR_LIMB_DIMMING_RATIO = 0.3;
const FAR_LIMB_COSINE_RANGE: Range = { start: 0.35, end: 0.85 };
const FAR_LIMB_FADE_CM: Range = { start: 5, end: 20 };

interface Appearance {
  material: MaterialName;
  brightness: number;
}

export class Shader {
  private readonly light: Vector3;
  private readonly muscles: MuscleSampler;

  constructor(
    private readonly scene: Scene,
    private readonly camera: Camera,
    atlas: MuscleAtlas,
  ) {
    this.muscles = new MuscleSampler(scene, atlas);
    this.light = new Vector3()
      .addScaledVector(camera.right, LIGHT_DIRECTION.right)
      .addScaledVector(camera.up, LIGHT_DIRECTION.up)
      .addScaledVector(camera.backward, LIGHT_DIRECTION.backward)
      .normalize();
  }

  getAppearance(part: Part, point: Vector3): Appearance {
    if (part.kind === 'prop') {
      const brightness = part.isRecessed?.(point) ? BRIGHTNESS.recess : 1;
      return { material: part.material, brightness };
    }
    const appearance = this.getBodyAppearance(part, point);
    if (part.limb) {
      appearance.brightness *= this.getLimbBrightness(part.limb, point);
    }
    return appearance;
  }

  getColor({ material, brightness }: Appearance, normal: Vector3): Rgb {
    const { lit, shadow } = PALETTE[material];
    const weight = applySmoothstep(normal.dot(this.light), LIGHT_COSINE_RANGE);
    return [
      MathUtils.lerp(shadow[0], lit[0], weight) * brightness,
      MathUtils.lerp(shadow[1], lit[1], weight) * brightness,
      MathUtils.lerp(shadow[2], lit[2], weight) * brightness,
    ];
  }

  private getBodyAppearance(part: BodyPart, point: Vector3): Appearance {
    const { isHighlighted, isSeam } = this.muscles.sampleSurface(part, point);
    if (isHighlighted) {
      const brightness = isSeam ? BRIGHTNESS.primarySeam : 1;
      return { material: 'primaryMuscle', brightness };
    }
    return { material: 'body', brightness: isSeam ? BRIGHTNESS.bodySeam : 1 };
  }

  private getLimbBrightness(limb: Limb, point: Vector3): number {
    const { chest, pelvis } = this.scene.skeleton;
    const parent = limb.kind === 'arm' ? chest : pelvis;
    const left = rotateVector(parent.rotation, X_AXIS);
    const cosine = -limb.side * left.dot(this.camera.backward);
    const farWeight = applySmoothstep(cosine, FAR_LIMB_COSINE_RANGE);
    const fade = applySmoothstep(point.distanceTo(limb.root), FAR_LIMB_FADE_CM);
    return 1 - FAR_LIMB_DIMMING_RATIO * farWeight * fade;
  }
}
