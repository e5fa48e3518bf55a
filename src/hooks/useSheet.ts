import { useRef, useState } from 'react';
import type { ModalLifecycleProps } from '../components/overlays/AppModal';
import { useGuardedAction } from './useGuardedAction';

export interface SheetController {
  /** Spread these onto the Sheet. */
  sheetProps: Required<ModalLifecycleProps>;
  openSheet: () => void;
  /** Closes the sheet, and runs `action` once it is gone. */
  closeSheetThen: (action: () => unknown) => void;
}

/** An action that follows a sheet may show a toast, a dialog or another sheet. */
export function useSheet(): SheetController {
  const [isVisible, setIsVisible] = useState(false);
  const pendingActionRef = useRef<(() => unknown) | null>(null);

  const runPendingAction = useGuardedAction(() => {
    const action = pendingActionRef.current;
    pendingActionRef.current = null;
    return action?.();
  });

  return {
    sheetProps: {
      isVisible,
      onClose: () => setIsVisible(false),
      onClosed: runPendingAction,
    },
    openSheet: () => setIsVisible(true),
    closeSheetThen(action) {
      pendingActionRef.current = action;
      setIsVisible(false);
    },
  };
}
