import { useState } from 'react';
import { showToast } from '../../components/toast';
import { useSheet, type SheetController } from '../../hooks/useSheet';
import {
  getUserMessage,
  logUnexpectedError,
} from '../../utils/UserFacingError';
import type { DataPage, FailureContent } from '../models/dataPage';
import type { ProgressReporter } from '../utils/progress';

interface Task {
  title: string;
  /** Ends by showing another page or closing the sheet. */
  runOperation: (reportProgress: ProgressReporter) => Promise<void>;
  failure: Omit<FailureContent, 'message'>;
}

export interface DataSheetController {
  sheetProps: SheetController['sheetProps'];
  page: DataPage | null;
  showPage: (page: DataPage) => void;
  closeWithToast: (message: string) => void;
  /** Shows the task's progress, during which the sheet cannot be closed. */
  runTask: (task: Task) => Promise<void>;
}

/** Unlike a promise or setImmediate, a timer lets React Native render. */
function yieldToRenderer(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** All steps are pages of one sheet, since iOS cannot swap one modal for another. */
export function useDataSheet(): DataSheetController {
  const { sheetProps, openSheet, closeSheetThen } = useSheet();
  const [page, setPage] = useState<DataPage | null>(null);

  function showPage(newPage: DataPage): void {
    setPage(newPage);
    openSheet();
  }

  function closeSheetUnlessBusy(): void {
    if (page?.name !== 'progress') {
      sheetProps.onClose();
    }
  }

  /** A page's callbacks hold a whole backup in memory. */
  function releasePage(): void {
    if (!sheetProps.isVisible) {
      setPage(null);
    }
    sheetProps.onClosed();
  }

  function createProgressReporter(title: string): ProgressReporter {
    let shownPercent = -1;
    return async fraction => {
      const percent = Math.floor(fraction * 100);
      if (percent > shownPercent) {
        shownPercent = percent;
        showPage({ name: 'progress', title, percent });
        await yieldToRenderer();
      }
    };
  }

  return {
    sheetProps: {
      ...sheetProps,
      onClose: closeSheetUnlessBusy,
      onClosed: releasePage,
    },
    page,
    showPage,
    closeWithToast: message => closeSheetThen(() => showToast(message)),
    async runTask({ title, runOperation, failure }) {
      const reportProgress = createProgressReporter(title);
      try {
        await reportProgress(0);
        await runOperation(reportProgress);
      } catch (error) {
        logUnexpectedError(error);
        showPage({
          name: 'failure',
          message: getUserMessage(error),
          ...failure,
        });
      }
    },
  };
}
