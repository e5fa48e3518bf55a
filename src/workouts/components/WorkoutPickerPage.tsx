import { useState, type ReactElement } from 'react';
import { Caption } from '../../components/Caption';
import { SearchField } from '../../components/fields/SearchField';
import { LoadingState } from '../../components/LoadingState';
import { SheetPage } from '../../components/overlays/SheetPage';
import { useWorkoutSummaries } from '../hooks/useWorkouts';
import type { WorkoutSummary } from '../models/workout';
import { WorkoutRows } from './WorkoutRows';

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
  const workouts = useWorkoutSummaries({ searchText });
  return (
    <SheetPage {...pageProps}>
      <SearchField
        label="Search workouts"
        text={searchText}
        onChangeText={setSearchText}
      />
      {!workouts.items && <LoadingState />}
      {workouts.items?.length === 0 && (
        <Caption variant="callout" isCentered>
          {searchText ? 'No workouts match your search' : 'No workouts yet'}
        </Caption>
      )}
      <WorkoutRows workouts={workouts} onPress={onPick} />
    </SheetPage>
  );
}
