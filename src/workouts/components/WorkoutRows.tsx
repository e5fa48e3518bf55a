import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import type { PagedResult } from '../../hooks/usePagedDatabaseQuery';
import type { WorkoutSummary } from '../models/workout';
import { formatWorkoutTotals } from '../utils/formatWorkoutTotals';
import { WorkoutThumbnail } from './WorkoutThumbnail';

interface WorkoutRowsProps {
  workouts: PagedResult<WorkoutSummary>;
  onPress?: (workout: WorkoutSummary) => unknown;
}

export function WorkoutRows({
  workouts: { items = [], hasNextPage, loadNextPage },
  onPress,
}: WorkoutRowsProps): ReactElement | null {
  if (items.length === 0) {
    return null;
  }
  return (
    <>
      <ListCard>
        {items.map(workout => (
          <ListRow
            key={workout.id}
            title={workout.name}
            subtitle={formatWorkoutTotals(workout)}
            leading={<WorkoutThumbnail workout={workout} />}
            onPress={onPress && (() => onPress(workout))}
          />
        ))}
      </ListCard>
      {hasNextPage && (
        <Button variant="plain" label="Show more" onPress={loadNextPage} />
      )}
    </>
  );
}
