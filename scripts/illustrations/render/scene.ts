import { createBody, type Body, type BodyPart } from '../body/body';
import { resolvePose } from '../pose/resolvePose';
import type { Highlight, KeyPose, PosedExercise } from '../pose/types';
import type { PropPart } from '../props/types';
import { solveSkeleton, type Skeleton } from '../skeleton/skeleton';

export type Part = BodyPart | PropPart;

export interface Scene {
  exercise: PosedExercise;
  skeleton: Skeleton;
  body: Body;
  highlights: Highlight[];
  isAirborne: boolean;
  propParts: PropPart[];
  /** The body's parts, then propParts. */
  parts: Part[];
}

export function createScene(exercise: PosedExercise, keyPose: KeyPose): Scene {
  const skeleton = solveSkeleton(resolvePose(exercise, keyPose));
  const body = createBody(skeleton);
  const props = [...(exercise.props ?? []), ...(keyPose.props ?? [])];
  const propParts = props.flatMap(prop => prop(skeleton));
  return {
    exercise,
    skeleton,
    body,
    highlights: keyPose.primaryMuscles ?? exercise.primaryMuscles,
    isAirborne: keyPose.isAirborne ?? false,
    propParts,
    parts: [...body.parts, ...propParts],
  };
}
