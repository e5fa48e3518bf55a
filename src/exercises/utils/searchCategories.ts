import type { BodyPart, Discipline, ExerciseType } from '../models/categories';
import {
  BODY_PART_LABELS,
  DISCIPLINE_LABELS,
  EQUIPMENT_LABELS,
  EXERCISE_TYPE_LABELS,
} from '../models/categoryLabels';
import type { Exercise } from '../models/exercise';

/** What people call a category, besides its label. */
const EVERYDAY_WORDS: Partial<
  Record<BodyPart | Discipline | ExerciseType, string>
> = {
  back: 'lats traps',
  shoulders: 'delts',
  biceps: 'arms',
  triceps: 'arms',
  forearms: 'arms',
  core: 'abs stomach obliques',
  glutes: 'legs butt bum',
  quads: 'legs thighs',
  hamstrings: 'legs thighs',
  calves: 'legs calf',
  stretch: 'flexibility',
  physio: 'physiotherapy rehab',
  lifting: 'weightlifting',
};

/** The texts under which `exercise` is found by category. */
export function listCategoryTexts({
  bodyParts,
  equipment,
  type,
  discipline,
}: Exercise): string[] {
  return [
    ...bodyParts.map(bodyPart => BODY_PART_LABELS[bodyPart]),
    ...bodyParts.map(bodyPart => EVERYDAY_WORDS[bodyPart]),
    ...equipment.map(item => EQUIPMENT_LABELS[item]),
    EXERCISE_TYPE_LABELS[type],
    EVERYDAY_WORDS[type],
    discipline && DISCIPLINE_LABELS[discipline],
    discipline && EVERYDAY_WORDS[discipline],
  ].filter(text => typeof text === 'string');
}
