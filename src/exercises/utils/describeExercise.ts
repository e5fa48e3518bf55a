import {
  BODY_PART_LABELS,
  EQUIPMENT_LABELS,
  EXERCISE_TYPE_LABELS,
} from '../models/categoryLabels';
import type { Exercise } from '../models/exercise';

/** "Quads · Barbell". The type stands in for a missing body part. */
export function describeExercise({
  type,
  bodyParts,
  equipment,
}: Exercise): string {
  const category =
    bodyParts.length > 0
      ? BODY_PART_LABELS[bodyParts[0]]
      : EXERCISE_TYPE_LABELS[type];
  return equipment.length > 0
    ? `${category} · ${EQUIPMENT_LABELS[equipment[0]]}`
    : category;
}
