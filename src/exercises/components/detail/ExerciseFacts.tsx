import type { ReactElement } from 'react';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { SwitchRow } from '../../../components/SwitchRow';
import {
  useExercisePreferences,
  useUpdateExercisePreference,
} from '../../hooks/useExercisePreferences';
import {
  DIFFICULTY_LEVEL_LABELS,
  DISCIPLINE_LABELS,
} from '../../models/categoryLabels';
import type { Exercise } from '../../models/exercise';
import { METRIC_LABELS } from '../../models/metrics';

export function ExerciseFacts({
  exercise,
}: {
  exercise: Exercise;
}): ReactElement {
  const { id, difficultyLevel, discipline, targetMetrics, aliases } = exercise;
  const preferences = useExercisePreferences();
  const updatePreference = useUpdateExercisePreference();
  const metricLabels = targetMetrics.map(metric =>
    metric === 'weight' && exercise.isAssisted
      ? 'Assistance'
      : METRIC_LABELS[metric],
  );
  return (
    <Section title="Details">
      <ListCard>
        <ListRow
          title="Level"
          value={DIFFICULTY_LEVEL_LABELS[difficultyLevel]}
        />
        {discipline && (
          <ListRow title="Discipline" value={DISCIPLINE_LABELS[discipline]} />
        )}
        <ListRow
          title="Tracks"
          subtitle={
            metricLabels.join(', ') + (exercise.isPerSide ? ' · Per side' : '')
          }
        />
        {aliases.length > 0 && (
          <ListRow
            title="Other names and variants"
            subtitle={aliases.join(', ')}
          />
        )}
        {exercise.deletedAt === null && (
          <SwitchRow
            title="Don’t use in generated workouts"
            isOn={preferences?.excludedIds.has(id) ?? false}
            onChange={isExcluded => updatePreference(id, { isExcluded })}
          />
        )}
      </ListCard>
    </Section>
  );
}
