import type { Services } from '../../services/services';
import type { ImportPlan, SelectedUpdates } from '../models/importPlan';

/**
 * Writes the photos of new exercises and of selected photo updates. Returns
 * their file names by the id of the shared exercise, without those that failed.
 */
export async function storeImportPhotos(
  { photoStore, random }: Pick<Services, 'photoStore' | 'random'>,
  { exerciseImports }: ImportPlan,
  selectedUpdates: SelectedUpdates,
): Promise<{ photoFileNames: Map<string, string>; failedPhotoCount: number }> {
  const requiredImports = exerciseImports.filter(
    ({ sharedExercise: { id, photoUrl }, match }) =>
      photoUrl && (!match || selectedUpdates[id]?.includes('photo')),
  );
  const photoFileNames = new Map<string, string>();
  await Promise.allSettled(
    requiredImports.map(async ({ sharedExercise, photoBytes }) => {
      if (photoBytes) {
        const fileName = `${random.createId()}.jpg`;
        await photoStore.writePhoto(fileName, photoBytes);
        photoFileNames.set(sharedExercise.id, fileName);
      }
    }),
  );
  return {
    photoFileNames,
    failedPhotoCount: requiredImports.length - photoFileNames.size,
  };
}
