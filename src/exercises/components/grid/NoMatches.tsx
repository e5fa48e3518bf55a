import type { ComponentProps, ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import type { LibraryControls } from '../../hooks/useLibraryControls';
import {
  FACET_NAMES,
  type ExerciseCollection,
} from '../../models/exerciseFilters';
import type { ResultActionProps } from './ResultBar';

type Cause = ExerciseCollection | 'search' | 'filters';

const CONTENT: Record<Cause, ComponentProps<typeof EmptyState>> = {
  favorites: {
    icon: 'heart-outline',
    title: 'No favourites yet',
    message: 'Open an exercise and tap the heart to keep it here.',
  },
  recent: {
    icon: 'history',
    title: 'No recent exercises',
    message: 'Finish a workout and its exercises will appear here.',
  },
  custom: {
    icon: 'account-outline',
    title: 'No exercises of your own yet',
    message: 'Add anything the library lacks. A name and a type are enough.',
  },
  search: {
    icon: 'magnify',
    title: 'No exercises match',
    message: 'Try another name, or add it as your own exercise.',
  },
  filters: {
    icon: 'filter-outline',
    title: 'No exercises match',
    message: 'Remove a filter to see more.',
  },
};

function findCause({
  searchText,
  filters,
  hasFilters,
}: LibraryControls): Cause {
  if (!hasFilters) {
    return 'search';
  }
  const isCollectionEmpty =
    searchText.trim() === '' &&
    filters.collections.length === 1 &&
    FACET_NAMES.every(facetName => filters[facetName].length === 0);
  return isCollectionEmpty ? filters.collections[0] : 'filters';
}

export function NoMatches({
  controls,
  newName,
  onCreate,
}: ResultActionProps): ReactElement {
  const cause = findCause(controls);
  return (
    <EmptyState {...CONTENT[cause]}>
      {(newName !== undefined || cause === 'custom') && (
        <Button
          icon="plus"
          label={newName ? `Create “${newName}”` : 'Create an exercise'}
          onPress={() => onCreate(newName)}
        />
      )}
      {controls.hasFilters && (
        <Button
          variant="secondary"
          label="Clear filters"
          onPress={controls.clearFilters}
        />
      )}
    </EmptyState>
  );
}
