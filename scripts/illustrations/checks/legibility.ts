// Checks that the images show the muscles, the head and a visible movement.
import type { Vector3 } from 'three';
import type { PoseRender } from '../render/renderExercise';
import { getSoleFrame } from '../skeleton/leg';
import type { Skeleton } from '../skeleton/skeleton';
import { checkMinimum, type Finding } from './limits';

const UNOCCLUDED_HEAD_AREA_CM2 = 340;

export function checkVisibility({ visibleAreaCm2 }: PoseRender): Finding[] {
  const { body, head, primaryMuscle } = visibleAreaCm2;
  const musclePercent = (100 * primaryMuscle) / body;
  const headPercent = (100 * head) / UNOCCLUDED_HEAD_AREA_CM2;
  return [
    ...checkMinimum('visibleMusclePercent', musclePercent),
    ...checkMinimum('visibleHeadPercent', headPercent),
  ];
}

export function checkJointTravel(
  previous: Skeleton,
  current: Skeleton,
): Finding[] {
  const previousJoints = listJoints(previous);
  const distancesCm = listJoints(current).map((joint, index) =>
    joint.distanceTo(previousJoints[index]),
  );
  return checkMinimum('jointTravelCm', Math.max(...distancesCm));
}

function listJoints({ head, pelvis, arms, legs }: Skeleton): Vector3[] {
  const joints = [...arms, ...legs].flatMap(limb => [limb.middle, limb.end]);
  const soles = legs.map(leg => getSoleFrame(leg).position);
  return [head.position, pelvis.position, ...joints, ...soles];
}
