import type { BodyPart, Equipment } from '../../exercises/models/categories';
import { toggleItem } from '../../utils/collections';
import { BODY_PART_SHORTCUTS } from '../models/bodyRegions';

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

/** The label of the shortcut that selects exactly `bodyParts`. */
export function findShortcutLabel(
  bodyParts: readonly BodyPart[],
): string | undefined {
  return Object.entries(BODY_PART_SHORTCUTS).find(
    ([, shortcutParts]) =>
      shortcutParts.length === bodyParts.length &&
      shortcutParts.every(bodyPart => bodyParts.includes(bodyPart)),
  )?.[0];
}
