import type {
  Equipment,
  GeneratorStyle,
} from '../../exercises/models/categories';
import {
  BODY_PART_LABELS,
  EQUIPMENT_LABELS,
} from '../../exercises/models/categoryLabels';
import { BODY_PART_SHORTCUTS, findShortcutLabel } from '../models/bodyRegions';
import type { Criteria } from '../models/criteria';
import { getFocusBodyParts } from './matchExercises';

const STYLE_NOUNS: Record<GeneratorStyle, string> = {
  hiit: 'HIIT',
  tabata: 'Tabata',
  weightTraining: 'strength',
  circuitTraining: 'circuit',
  crossFit: 'CrossFit',
  stretchYoga: 'stretch',
};

const NAMED_EQUIPMENT: readonly Equipment[] = [
  'bodyweight',
  'dumbbell',
  'barbell',
  'kettlebell',
  'band',
  'cable',
  'machine',
];

function describeBodyParts(criteria: Criteria): string {
  const bodyParts = getFocusBodyParts(criteria);
  if (bodyParts.length === 0) {
    return 'Full-body';
  }
  const shortcutLabel = findShortcutLabel(bodyParts);
  if (!shortcutLabel && bodyParts.length <= 2) {
    const [first, second] = bodyParts.map(part => BODY_PART_LABELS[part]);
    return second ? `${first} and ${second.toLowerCase()}` : first;
  }
  const enclosingLabel = Object.entries<string[]>(BODY_PART_SHORTCUTS).find(
    ([, parts]) => bodyParts.every(bodyPart => parts.includes(bodyPart)),
  )?.[0];
  return (shortcutLabel ?? enclosingLabel ?? 'Mixed').replace(' ', '-');
}

/** Names the equipment only if the user chose one kind. */
function describeEquipment({ equipment, style }: Criteria): string | null {
  const kinds =
    equipment.length > 1
      ? equipment.filter(kind => kind !== 'bodyweight')
      : equipment;
  const isNamed =
    style !== 'stretchYoga' &&
    kinds.length === 1 &&
    NAMED_EQUIPMENT.includes(kinds[0]);
  return isNamed ? EQUIPMENT_LABELS[kinds[0]].toLowerCase() : null;
}

/** "Full-body HIIT"; "Chest and back dumbbell strength" */
export function createDraftName(criteria: Criteria): string {
  const isYoga =
    criteria.style === 'stretchYoga' && criteria.discipline === 'yoga';
  return [
    describeBodyParts(criteria),
    describeEquipment(criteria),
    isYoga ? 'yoga' : STYLE_NOUNS[criteria.style],
  ]
    .filter(word => word !== null)
    .join(' ');
}
