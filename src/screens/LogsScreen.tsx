import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { IconButton } from '../components/IconButton';
import { Screen } from '../components/screen/Screen';
import { SegmentedControl } from '../components/SegmentedControl';
import { showErrorToast } from '../components/toast';
import { SessionList } from '../logs/components/SessionList';
import { TrackedList } from '../logs/components/tracking/TrackedList';
import { useTrackingMenu } from '../logs/hooks/useTrackingMenu';
import { useExercisePicker } from '../navigation/hooks/useExercisePicker';
import { useRootNavigation } from '../navigation/hooks/useRootNavigation';
import type { LogsStackParams } from '../navigation/routes';

const TABS = ['sessions', 'records'] as const;
const TAB_LABELS = { sessions: 'Sessions', records: 'PRs' };

export function LogsScreen({
  route,
  navigation,
}: StackScreenProps<LogsStackParams, 'Logs'>): ReactElement {
  const { navigate } = useRootNavigation();
  const tab = route.params?.tab ?? 'sessions';
  const showTrackingMenu = useTrackingMenu();
  const openPicker = useExercisePicker(([exerciseId]) =>
    showTrackingMenu(exerciseId).catch(showErrorToast),
  );

  function logPastWorkout(): void {
    navigate('SessionEditor', {});
  }

  function chooseExercise(): void {
    openPicker({ title: 'Track an exercise', selectionMode: 'single' });
  }

  const tabs = (
    <SegmentedControl
      label="View"
      options={TABS}
      getLabel={option => TAB_LABELS[option]}
      selectedOption={tab}
      onSelect={option => navigation.setParams({ tab: option })}
    />
  );
  const action =
    tab === 'sessions'
      ? { label: 'Log a past workout', onPress: logPastWorkout }
      : { label: 'Track an exercise', onPress: chooseExercise };

  return (
    <Screen
      key={tab}
      title="Logs"
      titleMode="large"
      actions={<IconButton variant="accent" icon="plus" {...action} />}
    >
      {tab === 'sessions' ? (
        <SessionList
          header={tabs}
          onOpenSession={sessionId => navigate('SessionDetail', { sessionId })}
          onOpenWorkouts={() => navigate('Tabs', { screen: 'WorkoutsTab' })}
          onLogPastWorkout={logPastWorkout}
        />
      ) : (
        <TrackedList
          header={tabs}
          onOpenChart={chart => navigate('ExerciseChart', chart)}
          onChooseExercise={chooseExercise}
        />
      )}
    </Screen>
  );
}
