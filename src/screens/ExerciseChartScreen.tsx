import type { ReactElement } from 'react';
import { LoadingState } from '../components/LoadingState';
import { Screen } from '../components/screen/Screen';
import { ExerciseProgressList } from '../logs/components/chart/ExerciseProgressList';
import { useExerciseProgress } from '../logs/hooks/useChartData';
import type { RootScreenProps } from '../navigation/routes';

export function ExerciseChartScreen({
  route: { params },
  navigation,
}: RootScreenProps<'ExerciseChart'>): ReactElement {
  const progress = useExerciseProgress(params.exerciseId);
  return (
    <Screen title={progress?.exercise.name ?? ''} onBack={navigation.goBack}>
      {progress ? (
        <ExerciseProgressList
          progress={progress}
          initialMetric={params.metric}
          onOpenSession={sessionId =>
            navigation.navigate('SessionDetail', { sessionId })
          }
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
