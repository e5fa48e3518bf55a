import { useRef } from 'react';
import { showErrorToast } from '../components/toast';

/**
 * Wraps a user action. Calls are ignored while the promise of an earlier one is
 * pending, and a failure is shown in a toast.
 */
export function useGuardedAction(action: () => unknown): () => void {
  const isPendingRef = useRef(false);

  async function runAction(): Promise<void> {
    try {
      const result = action();
      if (result instanceof Promise) {
        isPendingRef.current = true;
        await result;
      }
    } catch (error) {
      showErrorToast(error);
    } finally {
      isPendingRef.current = false;
    }
  }

  return () => {
    if (!isPendingRef.current) {
      runAction();
    }
  };
}
