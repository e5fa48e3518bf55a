import { useMemo, type ReactElement, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useShallow } from 'zustand/react/shallow';
import { Button } from '../../components/Button';
import { EqualColumns } from '../../components/EqualColumns';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/screen/Screen';
import type { ExerciseLibrary } from '../../exercises/hooks/useExerciseLibrary';
import { useLastResults } from '../../logs/hooks/useExerciseHistory';
import { useRootNavigation } from '../../navigation/hooks/useRootNavigation';
import { WorkoutEditor } from '../../workouts/components/editor/WorkoutEditor';
import { useDraft } from '../../workouts/hooks/draftStore';
import type { EditorDependencies } from '../../workouts/hooks/EditorContext';
import { useDraftAutosave } from '../../workouts/hooks/useDraftAutosave';
import { listExerciseIds } from '../../workouts/utils/blockIds';
import { useDraftExercisePicker } from '../hooks/useDraftExercisePicker';
import { useEditorCommands } from '../hooks/useEditorCommands';

type Command = () => Promise<void>;

interface DraftEditorProps extends Pick<
  EditorDependencies,
  'ItemButtons' | 'getItemMenuOptions'
> {
  library: ExerciseLibrary;
  notice?: ReactNode;
  renderFooter?: (onSave: Command, onStart: Command) => ReactElement;
}

function renderDefaultFooter(onSave: Command, onStart: Command): ReactElement {
  return (
    <EqualColumns>
      <Button variant="secondary" label="Save" onPress={onSave} />
      <Button icon="play" label="Start" onPress={onStart} />
    </EqualColumns>
  );
}

/** The workout editor, joined to the library, the logs and the other screens. */
export function DraftEditor({
  library,
  ItemButtons,
  getItemMenuOptions,
  notice,
  renderFooter = renderDefaultFooter,
}: DraftEditorProps): ReactElement {
  const navigation = useRootNavigation();
  const name = useDraft(draft => draft.workout.name);
  const exerciseIds = useDraft(
    useShallow(draft => listExerciseIds(draft.workout.blocks)),
  );
  const commands = useEditorCommands();
  const { pickNewExercises, pickReplacement } = useDraftExercisePicker(library);
  useDraftAutosave();

  const { getExercise } = library;
  const lastResults = useLastResults(exerciseIds);
  const onReplaceExercise = useLatestCallback(pickReplacement);
  const onOpenExercise = useLatestCallback((exerciseId: string) =>
    navigation.navigate('ExerciseDetail', { exerciseId, isReadOnly: true }),
  );
  const dependencies = useMemo(
    () => ({
      getExercise,
      lastResults,
      onReplaceExercise,
      onOpenExercise,
      ItemButtons,
      getItemMenuOptions,
    }),
    [
      getExercise,
      lastResults,
      onReplaceExercise,
      onOpenExercise,
      ItemButtons,
      getItemMenuOptions,
    ],
  );

  return (
    <Screen
      title={name}
      titleMode="onScroll"
      onBack={navigation.goBack}
      actions={
        <>
          <IconButton
            icon="calendar-plus"
            label="Schedule"
            onPress={commands.saveAndSchedule}
          />
          <IconButton
            icon="export-variant"
            label="Share"
            onPress={commands.saveAndShare}
          />
          <IconButton
            icon="dots-horizontal"
            label="Workout options"
            onPress={commands.showWorkoutMenu}
          />
        </>
      }
      footer={renderFooter(commands.saveAndClose, commands.saveAndStart)}
    >
      <WorkoutEditor
        dependencies={dependencies}
        onAddExercise={pickNewExercises}
        notice={notice}
      />
    </Screen>
  );
}
