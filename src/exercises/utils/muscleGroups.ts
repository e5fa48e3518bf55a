import type { BodyPart } from '../models/categories';
import type { Exercise } from '../models/exercise';

interface MuscleGroup {
  role: 'Primary' | 'Secondary';
  bodyParts: BodyPart[];
}

/** The non-empty groups of the muscle map, the primary one first. */
export function listMuscleGroups({
  bodyParts,
  secondaryBodyParts,
}: Exercise): MuscleGroup[] {
  // A full-body exercise stores its main muscles in `secondaryBodyParts`.
  const isSwapped =
    bodyParts.length === 1 &&
    bodyParts[0] === 'full-body' &&
    secondaryBodyParts.length > 0;
  const groups: MuscleGroup[] = [
    { role: 'Primary', bodyParts: isSwapped ? secondaryBodyParts : bodyParts },
    {
      role: 'Secondary',
      bodyParts: isSwapped ? bodyParts : secondaryBodyParts,
    },
  ];
  return groups.filter(group => group.bodyParts.length > 0);
}
