import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { InvalidFieldsContext } from '../../components/fields/InvalidFieldsContext';
import { Screen } from '../../components/screen/Screen';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { showToast } from '../../components/toast';
import { useServices } from '../../contexts/ServicesContext';
import { AdvancedFields } from '../../exercises/components/form/AdvancedFields';
import { CategoryFields } from '../../exercises/components/form/CategoryFields';
import { InstructionFields } from '../../exercises/components/form/InstructionFields';
import { NameField } from '../../exercises/components/form/NameField';
import { PhotoField } from '../../exercises/components/form/PhotoField';
import { TrackingFields } from '../../exercises/components/form/TrackingFields';
import { TypeField } from '../../exercises/components/form/TypeField';
import { useDraftPhoto } from '../../exercises/hooks/useDraftPhoto';
import { useExerciseForm } from '../../exercises/hooks/useExerciseForm';
import type { ExerciseLibrary } from '../../exercises/hooks/useExerciseLibrary';
import type { ExerciseDraft } from '../../exercises/models/exerciseDraft';
import {
  createBlankDraft,
  createDuplicateDraft,
  createEditDraft,
} from '../../exercises/utils/createDraft';
import { useDiscardGuard } from '../../navigation/hooks/useDiscardGuard';
import { createReturnAction } from '../../navigation/hooks/useExerciseRequester';
import { useRootNavigation } from '../../navigation/hooks/useRootNavigation';
import { useStoredDraftCleanup } from '../../navigation/hooks/useStoredDraftCleanup';
import type { RootStackParams } from '../../navigation/routes';
import { useSaveExercise } from '../hooks/useSaveExercise';

type ExerciseFormProps = RootStackParams['ExerciseForm'] & {
  library: ExerciseLibrary;
};

export function ExerciseForm({
  library,
  exerciseId,
  duplicateOfId,
  initialName,
  recoveredDraft,
  requester,
}: ExerciseFormProps): ReactElement {
  const navigation = useRootNavigation();
  const { clock, random } = useServices();

  function createDraft(): ExerciseDraft {
    if (exerciseId) {
      return createEditDraft(library.getExercise(exerciseId));
    }
    const identity = { id: random.createId(), createdAt: clock.now() };
    return duplicateOfId
      ? createDuplicateDraft(identity, library.getExercise(duplicateOfId))
      : createBlankDraft(identity, initialName);
  }

  const form = useExerciseForm(() => recoveredDraft ?? createDraft());
  const photo = useDraftPhoto(form);
  const saveExercise = useSaveExercise(library);
  const disableGuard = useDiscardGuard(
    form.hasChanges || recoveredDraft !== undefined,
  );
  useStoredDraftCleanup();

  function closeForm(savedId: string): void {
    disableGuard();
    if (!exerciseId && !requester) {
      navigation.replace('ExerciseDetail', { exerciseId: savedId });
      return;
    }
    navigation.goBack();
    if (requester) {
      navigation.dispatch(createReturnAction(requester, [savedId]));
    }
  }

  async function submitForm(): Promise<void> {
    // The screen stays mounted while it closes, and can get a second tap.
    if (!navigation.isFocused()) {
      return;
    }
    const exercise = form.validateDraft();
    const { newPhotoBase64, photoFileName } = form.draft;
    await saveExercise(exercise, newPhotoBase64);
    if (photo.isCameraDenied && !newPhotoBase64 && !photoFileName) {
      showToast('Saved without a photo because camera access is off');
    }
    closeForm(exercise.id);
  }

  return (
    <Screen
      title={exerciseId ? 'Edit exercise' : 'New exercise'}
      onBack={navigation.goBack}
      footer={
        <Button
          label="Save"
          isDisabled={photo.isPicking}
          onPress={submitForm}
        />
      }
    >
      <ScreenScrollView>
        <PhotoField form={form} photo={photo} />
        <NameField
          form={form}
          library={library}
          onOpenExercise={id =>
            navigation.navigate('ExerciseDetail', {
              exerciseId: id,
              isReadOnly: true,
            })
          }
        />
        <TypeField form={form} />
        <CategoryFields form={form} />
        <InvalidFieldsContext value={form.invalidLabels}>
          <TrackingFields form={form} />
        </InvalidFieldsContext>
        <InstructionFields form={form} />
        <AdvancedFields form={form} />
      </ScreenScrollView>
    </Screen>
  );
}
