import type {
  BodyPart,
  DifficultyLevel,
  Discipline,
  Equipment,
  ExerciseType,
  GeneratorStyle,
} from './categories';

export const BODY_PART_LABELS: Record<BodyPart, string> = {
  chest: 'Chest',
  back: 'Back',
  shoulders: 'Shoulders',
  biceps: 'Biceps',
  triceps: 'Triceps',
  forearms: 'Forearms',
  core: 'Core',
  glutes: 'Glutes',
  hips: 'Hips',
  quads: 'Quads',
  hamstrings: 'Hamstrings',
  calves: 'Calves',
  neck: 'Neck',
  'full-body': 'Full body',
};

export const EQUIPMENT_LABELS: Record<Equipment, string> = {
  bodyweight: 'Bodyweight',
  dumbbell: 'Dumbbell',
  barbell: 'Barbell',
  kettlebell: 'Kettlebell',
  band: 'Band',
  bench: 'Bench',
  cable: 'Cable',
  machine: 'Machine',
  'pull-up-bar': 'Pull-up bar',
  'dip-bars': 'Dip bars',
  box: 'Box',
  'jump-rope': 'Jump rope',
  'medicine-ball': 'Medicine ball',
  'stability-ball': 'Stability ball',
  'foam-roller': 'Foam roller',
  'cardio-machine': 'Cardio machine',
  other: 'Other',
};

export const EXERCISE_TYPE_LABELS: Record<ExerciseType, string> = {
  strength: 'Strength',
  cardio: 'Cardio',
  stretch: 'Stretch',
  mobility: 'Mobility',
  plyometric: 'Plyometric',
};

export const DISCIPLINE_LABELS: Record<Discipline, string> = {
  lifting: 'Lifting',
  calisthenics: 'Calisthenics',
  conditioning: 'Conditioning',
  crossfit: 'CrossFit',
  endurance: 'Endurance',
  yoga: 'Yoga',
  stretching: 'Stretching',
  physio: 'Physio',
};

export const DIFFICULTY_LEVEL_LABELS: Record<DifficultyLevel, string> = {
  beginner: 'Beginner',
  intermediate: 'Intermediate',
  advanced: 'Advanced',
};

export const GENERATOR_STYLE_LABELS: Record<GeneratorStyle, string> = {
  hiit: 'HIIT',
  tabata: 'Tabata',
  weightTraining: 'Weight Training',
  circuitTraining: 'Circuit Training',
  crossFit: 'CrossFit',
  stretchYoga: 'Stretch & Yoga',
};
