import type { BodyPart, Equipment } from '../../exercises/models/categories';
import { toggleItem } from '../../utils/collections';

/** The first choice also selects bodyweight, which can then be deselected. */
export function toggleEquipment(
  selected: readonly Equipment[],
  equipment: Equipment,
): Equipment[] {
  return selected.length === 0 && equipment !== 'bodyweight'
    ? ['bodyweight', equipment]
    : toggleItem(selected, equipment);
}

/** Choosing a single body part deselects full body. */
export function toggleBodyPart(
  selected: readonly BodyPart[],
  bodyPart: BodyPart,
): BodyPart[] {
  return toggleItem(
    selected.filter(other => other !== 'full-body'),
    bodyPart,
  );
}
