import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useSessionActions, useSessionState } from '../hooks/useSessionStore';

export function SaveFailureNotice(): ReactElement | null {
  const hasSaveFailed = useSessionState(state => state.hasSaveFailed);
  const { saveChanges } = useSessionActions();
  if (!hasSaveFailed) {
    return null;
  }
  return (
    <Notice
      severity="error"
      message="Couldn’t save. Your sets are kept while the app is open. Check that your phone has free space."
    >
      <Button
        label="Retry"
        variant="secondary"
        isCompact
        onPress={saveChanges}
      />
    </Notice>
  );
}
