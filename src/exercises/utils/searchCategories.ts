import type {
  BodyPart,
  DifficultyLevel,
  Discipline,
  Equipment,
  ExerciseType,
} from '../models/categories';
import {
  BODY_PART_LABELS,
  DISCIPLINE_LABELS,
  EQUIPMENT_LABELS,
  EXERCISE_TYPE_LABELS,
} from '../models/categoryLabels';
import type { Exercise } from '../models/exercise';

type Category =
  | BodyPart
  | Equipment
  | ExerciseType
  | Discipline
  | DifficultyLevel
  | Exercise['bodyPosition'];

/** What people call a category, besides its label. */
const CATEGORY_SYNONYMS: Partial<Record<Category, string>> = {
  chest: 'upper body',
  back: 'upper body, lats',
  shoulders: 'upper body, delts',
  biceps: 'upper body, arms',
  triceps: 'upper body, arms',
  forearms: 'upper body, arms',
  core: 'abs, stomach, obliques',
  glutes: 'lower body, legs, butt, bum',
  hips: 'lower body',
  quads: 'lower body, legs, thighs',
  hamstrings: 'lower body, legs, thighs',
  calves: 'lower body, legs, calf',
  cable: 'rope',
  stretch: 'flexibility, cooldown',
  mobility: 'warmup',
  conditioning: 'hiit',
  calisthenics: 'bodyweight',
  physio: 'physiotherapy, physical therapy, pt, rehab, rehabilitation',
  beginner: 'beginner',
  advanced: 'advanced',
  standing: 'standing',
  kneeling: 'kneeling',
  seated: 'seated',
  prone: 'lying',
  sideLying: 'lying',
  supine: 'lying',
};

/** The texts under which `exercise` is found by category. */
export function listCategoryTexts({
  bodyParts,
  equipment,
  type,
  discipline,
  difficultyLevel,
  bodyPosition,
}: Exercise): string[] {
  return [
    ...bodyParts.map(bodyPart => BODY_PART_LABELS[bodyPart]),
    ...bodyParts.map(bodyPart => CATEGORY_SYNONYMS[bodyPart]),
    ...equipment.map(item => EQUIPMENT_LABELS[item]),
    ...equipment.map(item => CATEGORY_SYNONYMS[item]),
    EXERCISE_TYPE_LABELS[type],
    CATEGORY_SYNONYMS[type],
    discipline && DISCIPLINE_LABELS[discipline],
    discipline && CATEGORY_SYNONYMS[discipline],
    CATEGORY_SYNONYMS[difficultyLevel],
    CATEGORY_SYNONYMS[bodyPosition],
  ].filter(text => typeof text === 'string');
}
