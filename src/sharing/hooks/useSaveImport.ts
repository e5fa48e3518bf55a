import { showErrorToast, showToast } from '../../components/toast';
import { useServices } from '../../contexts/ServicesContext';
import { useDatabaseWrite } from '../../hooks/useDatabaseWrite';
import { formatCount } from '../../utils/formatNumber';
import { UserFacingError } from '../../utils/UserFacingError';
import type { ImportPlan, SelectedUpdates } from '../models/importPlan';
import { storeImportPhotos } from '../operations/storeImportPhotos';
import { saveImportRecords } from '../repositories/importRepository';
import { buildImportRecords } from '../utils/importRecords';

export function useSaveImport(): (
  plan: ImportPlan,
  selectedUpdates: SelectedUpdates,
) => Promise<void> {
  const services = useServices();
  const saveRecords = useDatabaseWrite(
    ['workouts', 'exercises', 'exercisePreferences'],
    saveImportRecords,
  );
  return async (plan, selectedUpdates) => {
    const { photoFileNames, failedPhotoCount } = await storeImportPhotos(
      services,
      plan,
      selectedUpdates,
    );
    await saveRecords(
      buildImportRecords(plan, {
        selectedUpdates,
        photoFileNames,
        createId: services.random.createId,
        currentTime: services.clock.now(),
      }),
    );
    if (failedPhotoCount === 0) {
      showToast('Saved to your workouts');
    } else {
      showErrorToast(
        new UserFacingError(
          `Saved without ${formatCount(failedPhotoCount, 'photo')}. Import the code again to retry.`,
        ),
      );
    }
  };
}
