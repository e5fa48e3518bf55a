// Checks that the body rests on a support and penetrates nothing.
import { Sphere, Vector3 } from 'three';
import type { BodyPart } from '../body/body';
import type { PropPart } from '../props/types';
import type { MaterialName } from '../render/palette';
import type { Scene } from '../render/scene';
import { getSoleFrame } from '../skeleton/leg';
import type { Skeleton } from '../skeleton/skeleton';
import { getSpineFrame } from '../skeleton/trunk';
import { checkMaximum, type Finding } from './limits';

const SUPPORT_MATERIALS: MaterialName[] = ['pad', 'frame', 'accent'];
const HAND_RADIUS_CM = 4;
// Distances inside the body are inexact, so the floor is sampled from below.
const FLOOR_SAMPLE_DEPTH_CM = 2;
const FLOOR_GRID_STEP_CM = 3;

const TRUNK_SPHERES = { radiusCm: 9, arcLengthsCm: [0, 12, 24, 36, 44] };
const THIGH_SPHERES = { radiusCm: 8, fractions: [0.3, 0.5, 0.7] };
const SHIN_SPHERES = {
  radiusCm: 5,
  fractions: [0, 0.1, 0.2, 0.3, 0.4, 0.5, 0.6, 0.7, 0.8],
};

export function checkCollisions(scene: Scene): Finding[] {
  const spheres = createCollisionSpheres(scene.skeleton);
  return [
    ...checkTorso(scene),
    ...scene.body.parts.flatMap(part =>
      checkMaximum('floorPenetrationCm', -getFloorGapCm(part), part.name),
    ),
    ...scene.propParts.flatMap(part =>
      checkMaximum(
        'propPenetrationCm',
        -getPropGapCm(part, spheres),
        describePart(part),
      ),
    ),
    ...checkSupport(scene, spheres),
  ];
}

function checkSupport(scene: Scene, spheres: Sphere[]): Finding[] {
  if (scene.isAirborne || scene.exercise.basePose === 'hanging') {
    return [];
  }
  const { arms, legs } = scene.skeleton;
  const contacts = [
    ...spheres,
    ...arms.map(arm => new Sphere(arm.grip, HAND_RADIUS_CM)),
    ...legs.map(leg => new Sphere(getSoleFrame(leg).position, 0)),
  ];
  const gapsCm = [
    ...scene.body.parts.map(getFloorGapCm),
    ...scene.propParts
      .filter(part => SUPPORT_MATERIALS.includes(part.material))
      .map(part => getPropGapCm(part, contacts)),
  ];
  return checkMaximum('supportGapCm', Math.min(...gapsCm));
}

function checkTorso({ skeleton, body }: Scene): Finding[] {
  const depthsCm = [...skeleton.arms, ...skeleton.legs]
    .flatMap(limb => [limb.middle, limb.end])
    .map(joint => -body.torso.shape.getDistance(joint));
  return checkMaximum('torsoPenetrationCm', Math.max(...depthsCm));
}

function getFloorGapCm({ shape }: BodyPart): number {
  const { center, boundingRadiusCm: radiusCm } = shape;
  const point = new Vector3();
  let distanceCm = Infinity;
  for (let x = -radiusCm; x < radiusCm; x += FLOOR_GRID_STEP_CM) {
    for (let z = -radiusCm; z < radiusCm; z += FLOOR_GRID_STEP_CM) {
      point.set(center.x + x, -FLOOR_SAMPLE_DEPTH_CM, center.z + z);
      distanceCm = Math.min(distanceCm, shape.getDistance(point));
    }
  }
  return distanceCm - FLOOR_SAMPLE_DEPTH_CM;
}

function getPropGapCm({ shape }: PropPart, spheres: Sphere[]): number {
  return Math.min(
    ...spheres.map(({ center, radius }) => shape.getDistance(center) - radius),
  );
}

function describePart({ material, shape }: PropPart): string {
  return `${material} at [${shape.center.clone().round().toArray().join(', ')}]`;
}

/** The arms are omitted, because they hold the props. */
function createCollisionSpheres({ head, spine, legs }: Skeleton): Sphere[] {
  const spheres = [new Sphere(head.position, TRUNK_SPHERES.radiusCm)];
  for (const arcLengthCm of TRUNK_SPHERES.arcLengthsCm) {
    const { position } = getSpineFrame(spine, arcLengthCm);
    spheres.push(new Sphere(position, TRUNK_SPHERES.radiusCm));
  }
  for (const { root, middle, end } of legs) {
    for (const fraction of THIGH_SPHERES.fractions) {
      const center = root.clone().lerp(middle, fraction);
      spheres.push(new Sphere(center, THIGH_SPHERES.radiusCm));
    }
    for (const fraction of SHIN_SPHERES.fractions) {
      const center = middle.clone().lerp(end, fraction);
      spheres.push(new Sphere(center, SHIN_SPHERES.radiusCm));
    }
  }
  return spheres;
}
