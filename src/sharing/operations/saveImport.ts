import { createPhotoFileName } from '../../exercises/utils/photoFileName';
import type { Services } from '../../services/services';
import type { ImportPlan, SelectedUpdates } from '../models/importPlan';
import { buildImportRecords, type ImportRecords } from '../utils/importRecords';

type ImportServices = Pick<Services, 'photoStore' | 'random' | 'clock'>;

interface ImportSave {
  plan: ImportPlan;
  selectedUpdates: SelectedUpdates;
  writeRecords: (records: ImportRecords) => Promise<void>;
}

/**
 * Writes the photos of new exercises and of selected photo updates. Returns
 * their file names by the id of the shared exercise, without those that failed.
 */
async function storeImportPhotos(
  { photoStore, random }: ImportServices,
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
        const fileName = createPhotoFileName(random.createId);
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

/** sweepOrphanPhotos deletes replaced photos, and those of a failed import. */
export async function saveImport(
  services: ImportServices,
  { plan, selectedUpdates, writeRecords }: ImportSave,
): Promise<{ failedPhotoCount: number }> {
  const { photoFileNames, failedPhotoCount } = await storeImportPhotos(
    services,
    plan,
    selectedUpdates,
  );
  await writeRecords(
    buildImportRecords(plan, {
      selectedUpdates,
      photoFileNames,
      createId: services.random.createId,
      now: services.clock.now(),
    }),
  );
  return { failedPhotoCount };
}
