import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { ExerciseThumbnail } from '../../../exercises/components/ExerciseThumbnail';
import { useSettings } from '../../../settings/hooks/useSettings';
import {
  useSetExerciseTracked,
  useTrackingSuggestions,
} from '../../hooks/useTrackedExercises';
import { formatResult } from '../../utils/chartText';
import { getBestLabel } from '../../utils/recordMetrics';

/** Renders nothing until the logs hold an exercise to suggest. */
export function TrackingSuggestions(): ReactElement | null {
  const suggestions = useTrackingSuggestions();
  const setExerciseTracked = useSetExerciseTracked();
  const units = useSettings();
  if (!suggestions?.length) {
    return null;
  }
  return (
    <Section title="From your logs">
      <ListCard>
        {suggestions.map(({ exercise, best }) => (
          <ListRow
            key={exercise.id}
            title={exercise.name}
            subtitle={`${getBestLabel(exercise, best.metric)} · ${formatResult(best.metric, best.value, units)}`}
            leading={<ExerciseThumbnail exercise={exercise} />}
            trailing={
              <Button
                isCompact
                variant="tinted"
                label="Track"
                accessibleName={`Track ${exercise.name}`}
                onPress={() => setExerciseTracked(best, true)}
              />
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}
