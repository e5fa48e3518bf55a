import { showErrorToast, showToast } from '../../components/toast';
import { useServices } from '../../contexts/ServicesContext';
import { useDatabaseWrite } from '../../hooks/useDatabaseWrite';
import { formatCount } from '../../utils/formatNumber';
import { UserFacingError } from '../../utils/UserFacingError';
import type { ImportPlan, SelectedUpdates } from '../models/importPlan';
import { saveImport } from '../operations/saveImport';
import { saveImportRecords } from '../repositories/importRepository';

export function useSaveImport(): (
  plan: ImportPlan,
  selectedUpdates: SelectedUpdates,
) => Promise<void> {
  const services = useServices();
  const writeRecords = useDatabaseWrite(
    ['workouts', 'exercises', 'exercisePreferences'],
    saveImportRecords,
  );
  return async (plan, selectedUpdates) => {
    const { failedPhotoCount } = await saveImport(services, {
      plan,
      selectedUpdates,
      writeRecords,
    });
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
