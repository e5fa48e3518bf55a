export const BODY_PARTS = [
  'chest',
  'back',
  'shoulders',
  'biceps',
  'triceps',
  'forearms',
  'core',
  'glutes',
  'hips',
  'quads',
  'hamstrings',
  'calves',
  'neck',
  'full-body',
] as const;
export type BodyPart = (typeof BODY_PARTS)[number];

export const EQUIPMENT = [
  'bodyweight',
  'dumbbell',
  'barbell',
  'kettlebell',
  'band',
  'bench',
  'cable',
  'machine',
  'pull-up-bar',
  'dip-bars',
  'box',
  'jump-rope',
  'medicine-ball',
  'stability-ball',
  'foam-roller',
  'cardio-machine',
  'other',
] as const;
export type Equipment = (typeof EQUIPMENT)[number];

export const EXERCISE_TYPES = [
  'strength',
  'cardio',
  'stretch',
  'mobility',
  'plyometric',
] as const;
export type ExerciseType = (typeof EXERCISE_TYPES)[number];

export const DISCIPLINES = [
  'lifting',
  'calisthenics',
  'conditioning',
  'crossfit',
  'endurance',
  'yoga',
  'stretching',
  'physio',
] as const;
export type Discipline = (typeof DISCIPLINES)[number];

/** In ascending order. */
export const DIFFICULTY_LEVELS = [
  'beginner',
  'intermediate',
  'advanced',
] as const;
export type DifficultyLevel = (typeof DIFFICULTY_LEVELS)[number];

/** Ordered from upright to lying. */
export const BODY_POSITIONS = [
  'hanging',
  'standing',
  'kneeling',
  'seated',
  'prone',
  'sideLying',
  'supine',
] as const;

export const GENERATOR_STYLES = [
  'hiit',
  'tabata',
  'weightTraining',
  'circuitTraining',
  'crossFit',
  'stretchYoga',
] as const;
export type GeneratorStyle = (typeof GENERATOR_STYLES)[number];
