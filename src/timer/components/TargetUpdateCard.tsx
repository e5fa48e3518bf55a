import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { showToast } from '../../components/toast';
import { ExerciseThumbnail } from '../../exercises/components/ExerciseThumbnail';
import { SetSummary } from '../../exercises/components/SetSummary';
import { useExerciseLibrary } from '../../exercises/hooks/useExerciseLibrary';
import { formatSets } from '../../exercises/utils/metricFormat';
import { useSettings } from '../../settings/hooks/useSettings';
import { useTargetUpdates } from '../hooks/useTargetUpdates';

/** Renders nothing unless the user changed reps or weights. */
export function TargetUpdateCard({
  workoutId,
}: {
  workoutId: string;
}): ReactElement | null {
  const offer = useTargetUpdates(workoutId);
  const library = useExerciseLibrary();
  const units = useSettings();
  if (!offer || !library) {
    return null;
  }
  return (
    <Section title="Use these next time?">
      <ListCard>
        {offer.updates.map(({ item, sets }) => {
          const exercise = library.getExercise(item.exerciseId);
          return (
            <ListRow
              key={item.id}
              title={exercise.name}
              leading={<ExerciseThumbnail exercise={exercise} />}
              subtitle={
                <>
                  <SetSummary sets={sets} />
                  {`\nInstead of ${formatSets(item.sets, units)}`}
                </>
              }
            />
          );
        })}
      </ListCard>
      <Button
        label="Update targets"
        variant="tinted"
        onPress={async () => {
          await offer.saveUpdates();
          showToast('Targets updated');
        }}
      />
    </Section>
  );
}
