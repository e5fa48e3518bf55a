import {
  BODY_PART_LABELS,
  DIFFICULTY_LEVEL_LABELS,
  EQUIPMENT_LABELS,
  EXERCISE_TYPE_LABELS,
} from '../../exercises/models/categoryLabels';
import { formatSelection } from '../../utils/formatSelection';
import { findShortcutLabel } from '../models/bodyRegions';
import { DEFAULT_MAX_LEVEL, type Criteria } from '../models/criteria';

export function summarizeBodyParts({ bodyParts }: Criteria): string {
  return (
    findShortcutLabel(bodyParts) ??
    formatSelection(BODY_PART_LABELS[bodyParts[0]], bodyParts.length)
  );
}

export function summarizeEquipment({ equipment }: Criteria): string {
  return formatSelection(EQUIPMENT_LABELS[equipment[0]], equipment.length);
}

export function summarizeTypes({ exerciseTypes }: Criteria): string {
  return formatSelection(
    EXERCISE_TYPE_LABELS[exerciseTypes[0]],
    exerciseTypes.length,
  );
}

export function summarizeOptions(criteria: Criteria): string {
  const levelLabel =
    DIFFICULTY_LEVEL_LABELS[criteria.maxLevel ?? DEFAULT_MAX_LEVEL];
  const enabledOptions = [
    criteria.discipline,
    criteria.excludesJumping,
    criteria.includesWarmUp,
    criteria.includesCoolDown,
  ].filter(Boolean);
  return formatSelection(levelLabel, 1 + enabledOptions.length);
}
