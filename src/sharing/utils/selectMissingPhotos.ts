import type { ImportPlan, SelectedUpdates } from '../models/importPlan';

/**
 * Selects the photo updates that replace no photo, so that importing a code
 * again adds the photos that failed to download before.
 */
export function selectMissingPhotos(plan: ImportPlan): SelectedUpdates {
  const selectedUpdates: SelectedUpdates = {};
  for (const { sharedExercise, match, changedFields } of plan.exerciseImports) {
    if (changedFields.includes('photo') && match?.photoFileName === null) {
      selectedUpdates[sharedExercise.id] = ['photo'];
    }
  }
  return selectedUpdates;
}
