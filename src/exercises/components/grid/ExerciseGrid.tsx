import type { FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { SearchField } from '../../../components/fields/SearchField';
import { ScreenList } from '../../../components/screen/ScreenList';
import { spacing } from '../../../constants/theme';
import {
  useGridContent,
  type GridContentOptions,
} from '../../hooks/useGridContent';
import type { GridRow } from '../../utils/gridRows';
import { ExerciseGridRow, type TileInteractionProps } from './ExerciseGridRow';
import { FilterChipRow } from './FilterChipRow';
import { NoMatches } from './NoMatches';
import { ResultBar } from './ResultBar';

export type ExerciseGridRef = FlashListRef<GridRow>;

interface ExerciseGridProps extends GridContentOptions, TileInteractionProps {
  onCreate: (initialName?: string) => void;
  ref?: Ref<ExerciseGridRef>;
}

/** The search field, the filters and the tiles of the library and the picker. */
export function ExerciseGrid({
  selectedIds,
  onPressExercise,
  onOpenDetail,
  onCreate,
  ref,
  ...contentOptions
}: ExerciseGridProps): ReactElement {
  const { controls, source } = contentOptions;
  const { result, rows, newName, prepareSearch } =
    useGridContent(contentOptions);
  const matchCount = result.matches.length;
  const resultActions = { controls, newName, onCreate };

  return (
    <ScreenList
      ref={ref}
      data={rows}
      keyExtractor={row => row.key}
      getItemType={row => row.kind}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.row,
            index === 0 && item.kind === 'header' && styles.firstHeader,
          ]}
        >
          <ExerciseGridRow
            row={item}
            favoriteIds={source.favoriteIds}
            selectedIds={selectedIds}
            onPressExercise={onPressExercise}
            onOpenDetail={onOpenDetail}
          />
        </View>
      )}
      header={
        <>
          <SearchField
            label="Search exercises"
            text={controls.searchText}
            onChangeText={controls.changeSearchText}
            onFocus={prepareSearch}
          />
          <FilterChipRow controls={controls} result={result} />
          {rows.length > 0 && (
            <ResultBar matchCount={matchCount} {...resultActions} />
          )}
        </>
      }
      ListEmptyComponent={<NoMatches {...resultActions} />}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.sm },
  firstHeader: { marginTop: -spacing.sm },
});
