import { useDatabase } from '../../contexts/DatabaseContext';
import { useServices } from '../../contexts/ServicesContext';
import { useDialogs } from '../../hooks/useDialogs';
import { useAccount, useLocalSignOut } from '../../sharing/hooks/useAccount';
import { deleteAllData } from '../operations/deleteAllData';
import {
  assertNoActiveSession,
  countUserData,
} from '../repositories/userDataRepository';
import { useDataRefresh } from './useDataRefresh';
import type { DataSheetController } from './useDataSheet';
import { useExportFlow } from './useExportFlow';

export function useDeletionFlow(
  sheet: DataSheetController,
): () => Promise<void> {
  const database = useDatabase();
  const services = useServices();
  const account = useAccount();
  const signOutLocally = useLocalSignOut();
  const { confirmAction } = useDialogs();
  const refreshData = useDataRefresh();
  const startExport = useExportFlow(sheet);

  async function signOut(): Promise<void> {
    await signOutLocally();
    if (account) {
      // Not awaited: deleting the device's data needs no connection.
      services.shareApi.signOut(account.token).catch(() => undefined);
    }
  }

  function startDeletion(): Promise<void> {
    return sheet.runTask({
      title: 'Deleting your data',
      async runOperation(reportProgress) {
        await deleteAllData(
          database,
          services,
          signOut,
          reportProgress,
        ).finally(refreshData);
        sheet.closeWithToast('All data deleted');
      },
      failure: {
        title: 'Couldn’t delete',
        retryLabel: 'Try again',
        onRetry: startDeletion,
      },
    });
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Delete everything?',
      message: 'This can’t be undone without a backup.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await startDeletion();
    }
  }

  async function showDeletionPage(): Promise<void> {
    await assertNoActiveSession(database);
    sheet.showPage({
      name: 'deletion',
      counts: await countUserData(database),
      onExport: () => startExport(showDeletionPage),
      onDelete: confirmDeletion,
    });
  }

  return showDeletionPage;
}
