import type { ReactElement } from 'react';
import type { DataPage } from '../models/dataPage';
import { DeletionPage } from './DeletionPage';
import { ExportResultPage } from './ExportResultPage';
import { FailurePage } from './FailurePage';
import { ProgressPage } from './ProgressPage';
import { RestorePreviewPage } from './RestorePreviewPage';

interface DataSheetPageProps {
  page: DataPage;
  onClose: () => void;
}

export function DataSheetPage({
  page,
  onClose,
}: DataSheetPageProps): ReactElement {
  switch (page.name) {
    case 'progress':
      return <ProgressPage {...page} />;
    case 'failure':
      return <FailurePage {...page} onClose={onClose} />;
    case 'exportResult':
      return <ExportResultPage {...page} onClose={onClose} />;
    case 'restorePreview':
      return <RestorePreviewPage {...page} onClose={onClose} />;
    case 'deletion':
      return <DeletionPage {...page} onClose={onClose} />;
  }
}
