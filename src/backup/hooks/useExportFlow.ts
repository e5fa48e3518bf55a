import { useDatabase } from '../../contexts/DatabaseContext';
import { useServices } from '../../contexts/ServicesContext';
import { throwSaveError } from '../../utils/UserFacingError';
import { exportBackup, type ExportedBackup } from '../operations/exportBackup';
import type { DataSheetController } from './useDataSheet';

/** The function's `onDone` runs when the user leaves the result page with Done. */
export function useExportFlow(
  sheet: DataSheetController,
): (onDone: () => unknown) => Promise<void> {
  const database = useDatabase();
  const services = useServices();

  async function showResult(
    { zipBytes, ...summary }: ExportedBackup,
    onDone: () => unknown,
  ): Promise<void> {
    const shareFile = (): Promise<void> =>
      services.files
        .shareZipFile(summary.fileName, zipBytes)
        .catch(throwSaveError);
    sheet.showPage({
      name: 'exportResult',
      ...summary,
      onShare: shareFile,
      onDone,
    });
    await shareFile();
  }

  function startExport(onDone: () => unknown): Promise<void> {
    return sheet.runTask({
      title: 'Exporting your data',
      async runOperation(reportProgress) {
        const exported = await exportBackup(database, services, reportProgress);
        await showResult(exported, onDone);
      },
      failure: {
        title: 'Couldn’t export',
        retryLabel: 'Try again',
        onRetry: () => startExport(onDone),
      },
    });
  }

  return startExport;
}
