import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EqualColumns } from '../../components/EqualColumns';
import { Notice } from '../../components/Notice';
import { useDialogs } from '../../hooks/useDialogs';
import { useDeleteDraft, useStoredDrafts } from '../hooks/useStoredDrafts';
import type { Workout } from '../models/workout';

interface DraftNoticesProps {
  onContinue: (draft: Workout) => void;
}

/** One notice per draft that was unsaved when the app last closed. */
export function DraftNotices({
  onContinue,
}: DraftNoticesProps): ReactElement[] {
  const drafts = useStoredDrafts() ?? [];
  const deleteDraft = useDeleteDraft();
  const { confirmAction } = useDialogs();

  async function discardDraft(workoutId: string): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Discard changes?',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteDraft(workoutId);
    }
  }

  return drafts.map(draft => {
    const subject = draft.name.trim() ? `“${draft.name}”` : 'A new workout';
    return (
      <Notice
        key={draft.id}
        severity="info"
        message={`${subject} has unsaved changes.`}
      >
        <EqualColumns>
          <Button
            variant="secondary"
            isCompact
            label="Discard"
            onPress={() => discardDraft(draft.id)}
          />
          <Button
            isCompact
            label="Continue"
            onPress={() => onContinue(draft)}
          />
        </EqualColumns>
      </Notice>
    );
  });
}
