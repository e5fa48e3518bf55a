import type { ReactElement, ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ListCardCell } from '../../../components/ListCardCell';
import { LoadingState } from '../../../components/LoadingState';
import { ScreenList } from '../../../components/screen/ScreenList';
import { metricColors, spacing } from '../../../constants/theme';
import { useTrackedSummaries } from '../../hooks/useTrackedExercises';
import type { TrackedExercise } from '../../models/personalRecord';
import { TrackedRow } from './TrackedRow';
import { TrackingSuggestions } from './TrackingSuggestions';

const MAX_COUNT_WITH_SUGGESTIONS = 4;

interface TrackedListProps {
  header: ReactNode;
  onOpenChart: (chart: TrackedExercise) => unknown;
  onChooseExercise: () => unknown;
}

export function TrackedList({
  header,
  onOpenChart,
  onChooseExercise,
}: TrackedListProps): ReactElement {
  const { items, loadNextPage } = useTrackedSummaries();
  const count = items?.length ?? 0;

  const emptyState = (
    <EmptyState
      icon="trophy-outline"
      colorPair={metricColors.record}
      title="No tracked exercises"
      message="Track an exercise to see its personal record and trend here."
    >
      <Button label="Choose an exercise" onPress={onChooseExercise} />
    </EmptyState>
  );

  return (
    <ScreenList
      header={header}
      data={items}
      keyExtractor={({ exercise, metric }) => `${exercise.id}/${metric}`}
      renderItem={({ item, index }) => (
        <ListCardCell index={index} count={count}>
          <TrackedRow
            summary={item}
            onPress={() =>
              onOpenChart({ exerciseId: item.exercise.id, metric: item.metric })
            }
          />
        </ListCardCell>
      )}
      onEndReached={loadNextPage}
      ListEmptyComponent={items ? emptyState : <LoadingState />}
      ListFooterComponent={
        items && count <= MAX_COUNT_WITH_SUGGESTIONS ? (
          <TrackingSuggestions />
        ) : null
      }
      ListFooterComponentStyle={{ paddingTop: count > 0 ? spacing.md : 0 }}
    />
  );
}
