import type { ReactElement } from 'react';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { useSessionActions, useSessionState } from '../hooks/useSessionStore';

/** Shown from the end of a workout until it is logged. */
export function SavingState(): ReactElement {
  const hasSaveFailed = useSessionState(state => state.hasSaveFailed);
  const { saveChanges } = useSessionActions();
  if (!hasSaveFailed) {
    return <LoadingState />;
  }
  return (
    <ErrorState
      title="Couldn’t save your workout"
      message="Your sets are kept while the app is open. Check that your phone has free space, then try again."
      onRetry={saveChanges}
    />
  );
}
