import catalog from '../../../src/assets/exercises/catalog.json';
import type { PosedExercise } from '../pose/types';
import { BODYWEIGHT_GROUP } from './bodyweight/list';
import { FLEXIBILITY_GROUP } from './flexibility/list';
import { FREE_WEIGHT_GROUP } from './freeWeights/list';
import { MACHINE_GROUP } from './machines/list';

const MAX_KEY_POSE_COUNT = 4;

const GROUPS = {
  bodyweight: BODYWEIGHT_GROUP,
  flexibility: FLEXIBILITY_GROUP,
  freeWeights: FREE_WEIGHT_GROUP,
  machines: MACHINE_GROUP,
};

export const CATALOG_SLUGS = catalog.map(entry => entry.slug);

export function getPosedExercise(slug: string): PosedExercise {
  if (!CATALOG_SLUGS.includes(slug)) {
    throw new Error(`slug "${slug}" is not in catalog.json`);
  }
  const matches = Object.entries(GROUPS).flatMap(([groupName, exercises]) =>
    exercises
      .filter(exercise => exercise.slug === slug)
      .map(exercise => ({ groupName, exercise })),
  );
  if (matches.length === 0) {
    throw new Error(`slug "${slug}" has no pose in any poses/<group>/list.ts`);
  }
  if (matches.length > 1) {
    const groupNames = matches.map(match => match.groupName).join(', ');
    throw new Error(`slug "${slug}" is posed more than once: ${groupNames}`);
  }
  validateKeyPoses(matches[0].exercise);
  return matches[0].exercise;
}

function validateKeyPoses({
  keyPoses,
  thumbnailPoseIndex = 0,
}: PosedExercise): void {
  if (keyPoses.length === 0 || keyPoses.length > MAX_KEY_POSE_COUNT) {
    throw new Error(
      `keyPoses.length is ${keyPoses.length}, expected 1 to ${MAX_KEY_POSE_COUNT}`,
    );
  }
  if (!keyPoses[thumbnailPoseIndex]) {
    throw new Error(`thumbnailPoseIndex ${thumbnailPoseIndex} is out of range`);
  }
}
