import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Screen } from '../../components/screen/Screen';
import { ScreenList } from '../../components/screen/ScreenList';
import { useSaveImport } from '../hooks/useSaveImport';
import type { ImportPlan, SelectedUpdates } from '../models/importPlan';
import { selectMissingPhotos } from '../utils/selectMissingPhotos';
import { ExerciseUpdateCard } from './ExerciseUpdateCard';
import { FailedPhotosNotice } from './FailedPhotosNotice';
import { ImportSummary } from './ImportSummary';
import { PreviewBlock } from './PreviewBlock';

interface ImportPreviewProps {
  plan: ImportPlan;
  isRetrying: boolean;
  onRetry: () => unknown;
  onSaved: () => void;
  onBack: () => void;
}

export function ImportPreview({
  plan,
  isRetrying,
  onRetry,
  onSaved,
  onBack,
}: ImportPreviewProps): ReactElement {
  const saveImport = useSaveImport();
  const [userSelection, setUserSelection] = useState<SelectedUpdates>({});
  const selectedUpdates = { ...selectMissingPhotos(plan), ...userSelection };
  const { mutateAsync, isPending, isSuccess } = useMutation({
    mutationFn: () => saveImport(plan, selectedUpdates),
  });
  const importsBySharedId = Object.fromEntries(
    plan.exerciseImports.map(entry => [entry.sharedExercise.id, entry]),
  );

  const header = (
    <>
      <ImportSummary plan={plan} />
      <FailedPhotosNotice
        plan={plan}
        isRetrying={isRetrying}
        onRetry={onRetry}
      />
      {Object.entries(importsBySharedId).map(([sharedId, exerciseImport]) => (
        <ExerciseUpdateCard
          key={sharedId}
          exerciseImport={exerciseImport}
          selectedFields={selectedUpdates[sharedId] ?? []}
          onChange={fields =>
            setUserSelection({ ...userSelection, [sharedId]: fields })
          }
        />
      ))}
    </>
  );

  return (
    <Screen
      title="Import workout"
      onBack={onBack}
      footer={
        <Button
          icon="tray-arrow-down"
          label="Save copy"
          isBusy={isPending}
          isDisabled={isSuccess}
          onPress={() => mutateAsync(undefined, { onSuccess: onSaved })}
        />
      }
    >
      <ScreenList
        header={header}
        data={plan.payload.blocks}
        renderItem={({ item }) => (
          <PreviewBlock block={item} importsBySharedId={importsBySharedId} />
        )}
      />
    </Screen>
  );
}
