import { useReminderPermission } from '../../calendar/hooks/useReminderPermission';
import { showErrorToast } from '../../components/toast';
import { useDatabase } from '../../contexts/DatabaseContext';
import { useServices } from '../../contexts/ServicesContext';
import { openBackup, type OpenedBackup } from '../operations/openBackup';
import { restoreBackup } from '../operations/restoreBackup';
import {
  assertNoActiveSession,
  countUserData,
} from '../repositories/userDataRepository';
import { countContents } from '../utils/backupContents';
import { useDataRefresh } from './useDataRefresh';
import type { DataSheetController } from './useDataSheet';

export function useRestoreFlow(
  sheet: DataSheetController,
): () => Promise<void> {
  const database = useDatabase();
  const services = useServices();
  const refreshData = useDataRefresh();
  const { requestPermission } = useReminderPermission();

  function startRestore(opened: OpenedBackup): Promise<void> {
    const retry = {
      retryLabel: 'Try again',
      onRetry: () => startRestore(opened),
    };
    return sheet.runTask({
      title: 'Restoring your data',
      async runOperation(reportProgress) {
        const { areSettingsRestored } = await restoreBackup(
          database,
          services,
          opened,
          reportProgress,
        );
        await refreshData();
        if (opened.backup.schedules.some(schedule => schedule.remind)) {
          // On a new device, nothing has asked for the permission yet.
          requestPermission().catch(showErrorToast);
        }
        if (areSettingsRestored) {
          sheet.closeWithToast('Backup restored');
        } else {
          sheet.showPage({
            name: 'failure',
            title: 'Almost restored',
            message:
              'Your data was restored, but not your settings. Check that your phone has free space, then try again.',
            ...retry,
          });
        }
      },
      failure: { title: 'Nothing changed', ...retry },
    });
  }

  async function showPreview(opened: OpenedBackup): Promise<void> {
    sheet.showPage({
      name: 'restorePreview',
      exportedAt: opened.backup.exportedAt,
      backupCounts: countContents(opened.backup),
      deviceCounts: await countUserData(database),
      missingPhotoCount: opened.missingPhotoCount,
      onRestore: () => startRestore(opened),
    });
  }

  async function pickBackup(): Promise<void> {
    await assertNoActiveSession(database);
    const file = await services.files.pickFile();
    if (!file) {
      return;
    }
    await sheet.runTask({
      title: 'Checking the backup',
      runOperation: reportProgress =>
        openBackup(file, reportProgress).then(showPreview),
      failure: {
        title: 'Can’t use this file',
        retryLabel: 'Choose another file',
        onRetry: pickBackup,
      },
    });
  }

  return pickBackup;
}
