import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Caption } from '../../components/Caption';
import { SearchField } from '../../components/fields/SearchField';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { LoadingState } from '../../components/LoadingState';
import { SheetPage } from '../../components/overlays/SheetPage';
import { ExerciseThumbnail } from '../../exercises/components/ExerciseThumbnail';
import { useWorkoutSummaries } from '../hooks/useWorkouts';
import type { WorkoutSummary } from '../models/workout';
import { formatWorkoutTotals } from '../utils/formatWorkoutTotals';

interface WorkoutPickerPageProps {
  title: string;
  footer?: ReactElement;
  onPick: (workout: WorkoutSummary) => void;
  onClose: () => void;
}

export function WorkoutPickerPage({
  onPick,
  ...pageProps
}: WorkoutPickerPageProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const { items, hasNextPage, loadNextPage } = useWorkoutSummaries({
    searchText,
  });
  return (
    <SheetPage {...pageProps}>
      <SearchField
        label="Search workouts"
        text={searchText}
        onChangeText={setSearchText}
      />
      {!items && <LoadingState />}
      {items?.length === 0 && (
        <Caption variant="callout" isCentered>
          {searchText ? 'No workouts match your search' : 'No workouts yet'}
        </Caption>
      )}
      {items && items.length > 0 && (
        <ListCard>
          {items.map(workout => (
            <ListRow
              key={workout.id}
              title={workout.name}
              subtitle={formatWorkoutTotals(workout)}
              leading={
                <ExerciseThumbnail exercise={workout.previewExercises[0]} />
              }
              onPress={() => onPick(workout)}
            />
          ))}
        </ListCard>
      )}
      {hasNextPage && (
        <Button variant="plain" label="Show more" onPress={loadNextPage} />
      )}
    </SheetPage>
  );
}
