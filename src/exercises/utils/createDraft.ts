import { createCopyName } from '../../utils/copyName';
import type { Exercise } from '../models/exercise';
import type { ExerciseDraft } from '../models/exerciseDraft';
import { DEFAULTS_BY_TYPE, fitDefaultTarget } from './exerciseDefaults';

type Identity = Pick<Exercise, 'id' | 'createdAt'>;

const CUSTOM_FIELDS = { slug: null, isBuiltIn: false, deletedAt: null };

/** `searchText` is typed without capitals, and becomes the name. */
export function createBlankDraft(
  identity: Identity,
  searchText = '',
): ExerciseDraft {
  const { restSec, ...defaults } = DEFAULTS_BY_TYPE.strength;
  return {
    ...identity,
    ...CUSTOM_FIELDS,
    ...defaults,
    name: searchText.charAt(0).toUpperCase() + searchText.slice(1),
    aliases: '',
    type: 'strength',
    bodyParts: [],
    secondaryBodyParts: [],
    equipment: ['bodyweight'],
    discipline: null,
    difficultyLevel: 'beginner',
    movementPattern: null,
    bodyPosition: 'standing',
    defaultTarget: fitDefaultTarget({ restSec }, defaults.targetMetrics),
    isCompound: false,
    isPerSide: false,
    isAssisted: false,
    instructions: '',
    notes: '',
    illustrationSlug: null,
    photoFileName: null,
    newPhotoBase64: null,
  };
}

export function createEditDraft(exercise: Exercise): ExerciseDraft {
  return {
    ...exercise,
    aliases: exercise.aliases.join(', '),
    instructions: exercise.instructions.join('\n'),
    notes: exercise.notes ?? '',
    newPhotoBase64: null,
  };
}

/** The draft names the photo of `source` until saving copies that file. */
export function createDuplicateDraft(
  identity: Identity,
  source: Exercise,
): ExerciseDraft {
  return {
    ...createEditDraft(source),
    ...identity,
    ...CUSTOM_FIELDS,
    name: createCopyName(source.name),
  };
}
