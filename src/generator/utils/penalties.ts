/**
 * Selection takes the candidate with the lowest sum of penalties. A penalty
 * below `maxRandom` changes the probability. A higher one acts as a rule, which
 * is broken only to avoid a higher penalty or if no other candidate remains.
 */
export const PENALTIES = {
  /** Replaces the penalties for style, level and unused equipment. */
  favorite: -5,
  levelBelowMaximum: 1,
  sharedBodyPart: 2,
  uncommonLift: 3,
  sameFlexibilityPattern: 4,
  /** A bodyweight exercise, when the user chose other equipment too. */
  unusedEquipment: 5,
  easierVariant: 7,
  minorStyleMismatch: 7,
  maxRandom: 10,
  sharedFocusBodyPart: 10,
  sameMovementGroup: 20,
  recentBodyPart: 20,
  outsideFocus: 25,
  inPreviousDraft: 30,
  majorStyleMismatch: 40,
  sameMovementPattern: 50,
  /** Added to `sameMovementPattern` if the body parts are also the same. */
  closeVariant: 20,
  extraEquipment: 100,
  unsuitableTarget: 200,
  noRequiredBodyPart: 10_000,
};
