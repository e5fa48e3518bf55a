import { useState, type ReactElement } from 'react';
import { ChipGroup } from '../../../components/ChipGroup';
import { ListCard } from '../../../components/ListCard';
import { ListCardCell } from '../../../components/ListCardCell';
import { ScreenList } from '../../../components/screen/ScreenList';
import { Section } from '../../../components/Section';
import { SwitchRow } from '../../../components/SwitchRow';
import { METRIC_LABELS, type Metric } from '../../../exercises/models/metrics';
import { useSetExerciseTracked } from '../../hooks/useTrackedExercises';
import type { ExerciseProgress } from '../../models/chart';
import { listChartMetrics } from '../../utils/recordMetrics';
import { ChartCard } from './ChartCard';
import { RecordRow } from './RecordRow';

interface ExerciseProgressListProps {
  progress: ExerciseProgress;
  /** Defaults to the exercise's most relevant metric. */
  initialMetric?: Metric;
  onOpenSession: (sessionId: string) => unknown;
}

/** The chart of one exercise, above the list of its records. */
export function ExerciseProgressList({
  progress,
  initialMetric,
  onOpenSession,
}: ExerciseProgressListProps): ReactElement {
  const { exercise, trackedMetrics } = progress;
  const metrics = listChartMetrics(
    exercise,
    progress.records.map(record => record.metric),
    initialMetric,
  );
  const [metric, setMetric] = useState(initialMetric ?? metrics[0]);
  const setExerciseTracked = useSetExerciseTracked();
  const records = progress.records.filter(record => record.metric === metric);

  return (
    <ScreenList
      header={
        <>
          <ChipGroup
            role="radio"
            options={metrics}
            getLabel={option => METRIC_LABELS[option]}
            selectedOptions={[metric]}
            onPress={setMetric}
          />
          <ChartCard progress={progress} metric={metric} />
          <ListCard>
            <SwitchRow
              title={`Track ${metric} in PRs`}
              isOn={trackedMetrics.includes(metric)}
              onChange={isOn =>
                setExerciseTracked({ exerciseId: exercise.id, metric }, isOn)
              }
            />
          </ListCard>
          {records.length > 0 && <Section title="Records" />}
        </>
      }
      data={records}
      keyExtractor={record => record.sessionId}
      renderItem={({ item, index }) => (
        <ListCardCell index={index} count={records.length}>
          <RecordRow
            record={item}
            isBest={index === 0}
            onPress={() => onOpenSession(item.sessionId)}
          />
        </ListCardCell>
      )}
    />
  );
}
