import type { ReactElement } from 'react';
import type { ExerciseLibrary } from '../../exercises/hooks/useExerciseLibrary';
import { DurationMismatchNotice } from '../../generator/components/DurationMismatchNotice';
import { GeneratedDraftButtons } from '../../generator/components/GeneratedDraftButtons';
import { GeneratedItemButtons } from '../../generator/components/GeneratedItemButtons';
import { GeneratedDraftContext } from '../../generator/hooks/GeneratedDraftContext';
import { useGeneratedDraft } from '../../generator/hooks/useGeneratedDraft';
import type { WorkoutGenerator } from '../../generator/hooks/useWorkoutGenerator';
import type { GeneratorParams } from '../../generator/models/criteria';
import { useSheet } from '../../hooks/useSheet';
import { PaywallSheet } from '../../subscription/components/PaywallSheet';
import { DraftEditor } from './DraftEditor';

interface GeneratedDraftEditorProps {
  library: ExerciseLibrary;
  generator: WorkoutGenerator;
  params: GeneratorParams;
}

/** The editor with lock, swap, exclude and Regenerate. */
export function GeneratedDraftEditor({
  library,
  generator,
  params: { durationMismatch, ...criteria },
}: GeneratedDraftEditorProps): ReactElement {
  const paywall = useSheet();
  const { itemActions, getItemMenuOptions, regenerateDraft } =
    useGeneratedDraft({
      criteria,
      generator,
      library,
      onSubscriptionRequired: paywall.openSheet,
    });
  return (
    <GeneratedDraftContext value={itemActions}>
      <DraftEditor
        library={library}
        ItemButtons={GeneratedItemButtons}
        getItemMenuOptions={getItemMenuOptions}
        notice={
          durationMismatch && (
            <DurationMismatchNotice criteria={criteria} {...durationMismatch} />
          )
        }
        renderFooter={(onSave, onStart) => (
          <GeneratedDraftButtons
            onRegenerate={regenerateDraft}
            onSave={onSave}
            onStart={onStart}
          />
        )}
      />
      <PaywallSheet {...paywall.sheetProps} />
    </GeneratedDraftContext>
  );
}
