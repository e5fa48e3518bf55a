import type { ReactElement } from 'react';
import { IconButton } from '../../../components/IconButton';
import { useDialogs, type DialogAction } from '../../../hooks/useDialogs';
import type { LibraryControls } from '../../hooks/useLibraryControls';
import {
  FACETS,
  SORT_ORDERS,
  type SortOrder,
} from '../../models/exerciseFilters';
import type { Ranking } from '../../utils/queryLibrary';

const RANKING_LABELS: Record<Ranking, string> = {
  relevance: 'Best match',
  recency: 'Most recent',
};

export function SortButton({
  controls: { ranking, sortOrder, selectSortOrder },
}: {
  controls: LibraryControls;
}): ReactElement {
  const { showMenu } = useDialogs();
  const createOption = (
    order: SortOrder | null,
    label: string,
  ): DialogAction => ({
    label,
    isSelected: order === sortOrder,
    onPress: () => selectSortOrder(order),
  });
  const options = [
    ...(ranking ? [createOption(null, RANKING_LABELS[ranking])] : []),
    ...SORT_ORDERS.map(order =>
      createOption(order, order === 'name' ? 'Name' : FACETS[order].title),
    ),
  ];
  return (
    <IconButton
      icon="sort"
      label="Sort"
      onPress={() => showMenu({ title: 'Sort by', options })}
    />
  );
}
