import type { ReactElement } from 'react';
import { Button } from '../components/Button';
import { LoadingState } from '../components/LoadingState';
import { Screen } from '../components/screen/Screen';
import {
  useExerciseLibrary,
  type ExerciseLibrary,
} from '../exercises/hooks/useExerciseLibrary';
import { SessionFields } from '../logs/components/editor/SessionFields';
import { useInitialDraft } from '../logs/hooks/useInitialDraft';
import { useSessionForm } from '../logs/hooks/useSessionForm';
import type { SessionDraft } from '../logs/models/sessionDraft';
import { addExercise } from '../logs/utils/draftSetEdits';
import { useDiscardGuard } from '../navigation/hooks/useDiscardGuard';
import { useExercisePicker } from '../navigation/hooks/useExercisePicker';
import { useRootNavigation } from '../navigation/hooks/useRootNavigation';
import type { RootScreenProps } from '../navigation/routes';

interface SessionEditorProps {
  title: string;
  initialDraft: SessionDraft;
  library: ExerciseLibrary;
  onSaved: () => void;
}

function SessionEditor({
  title,
  initialDraft,
  library: { getExercise },
  onSaved,
}: SessionEditorProps): ReactElement {
  const navigation = useRootNavigation();
  const form = useSessionForm(initialDraft);
  const disableGuard = useDiscardGuard(form.hasChanges);
  const openPicker = useExercisePicker(exerciseIds =>
    form.setDraft(draft =>
      exerciseIds.map(getExercise).reduce(addExercise, draft),
    ),
  );

  async function saveSession(): Promise<void> {
    await form.saveDraft();
    disableGuard();
    onSaved();
  }

  return (
    <Screen
      title={title}
      onBack={navigation.goBack}
      footer={<Button label="Save" onPress={saveSession} />}
    >
      <SessionFields
        form={form}
        getExercise={getExercise}
        onAddExercise={() =>
          openPicker({ title: 'Add exercises', selectionMode: 'multiple' })
        }
      />
    </Screen>
  );
}

export function SessionEditorScreen({
  route: { params },
  navigation,
}: RootScreenProps<'SessionEditor'>): ReactElement {
  const initialDraft = useInitialDraft(params);
  const library = useExerciseLibrary();
  const isNew = params.sessionId === undefined;
  const title = isNew ? 'Past workout' : 'Edit session';

  if (!initialDraft || !library) {
    return (
      <Screen title={title} onBack={navigation.goBack}>
        <LoadingState />
      </Screen>
    );
  }
  return (
    <SessionEditor
      title={title}
      initialDraft={initialDraft}
      library={library}
      onSaved={() =>
        isNew
          ? navigation.replace('SessionDetail', { sessionId: initialDraft.id })
          : navigation.goBack()
      }
    />
  );
}
