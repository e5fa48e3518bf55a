import type { BodyPart } from '../../exercises/models/categories';

export const BODY_PART_SHORTCUTS = {
  'Upper body': ['chest', 'back', 'shoulders', 'biceps', 'triceps'],
  'Lower body': ['glutes', 'hips', 'quads', 'hamstrings', 'calves'],
  Push: ['chest', 'shoulders', 'triceps'],
  Pull: ['back', 'biceps'],
} satisfies Record<string, BodyPart[]>;

/** A full-body workout trains at least one body part of each region. */
export const BODY_REGIONS: BodyPart[][] = [
  BODY_PART_SHORTCUTS['Upper body'],
  BODY_PART_SHORTCUTS['Lower body'],
  ['core'],
];

/** These get about half as many exercises as the other body parts. */
export const MINOR_BODY_PARTS: readonly BodyPart[] = [
  'biceps',
  'triceps',
  'forearms',
  'hips',
  'calves',
  'neck',
];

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

export function getBodyRegion(bodyPart: BodyPart): BodyPart[] {
  return BODY_REGIONS.find(region => region.includes(bodyPart)) ?? [bodyPart];
}
