import type { DataCounts } from './dataCounts';

export interface ProgressContent {
  title: string;
  percent: number;
}

export interface FailureContent {
  title: string;
  message: string;
  retryLabel: string;
  onRetry: () => unknown;
}

export interface ExportResultContent {
  fileName: string;
  counts: DataCounts;
  missingPhotoCount: number;
  onShare: () => unknown;
  onDone: () => unknown;
}

export interface RestorePreviewContent {
  exportedAt: number;
  backupCounts: DataCounts;
  deviceCounts: DataCounts;
  missingPhotoCount: number;
  onRestore: () => unknown;
}

export interface DeletionContent {
  counts: DataCounts;
  onExport: () => unknown;
  onDelete: () => unknown;
}

/** What the sheet of the data actions shows. */
export type DataPage =
  | ({ name: 'progress' } & ProgressContent)
  | ({ name: 'failure' } & FailureContent)
  | ({ name: 'exportResult' } & ExportResultContent)
  | ({ name: 'restorePreview' } & RestorePreviewContent)
  | ({ name: 'deletion' } & DeletionContent);
