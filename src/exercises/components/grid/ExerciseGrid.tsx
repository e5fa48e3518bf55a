import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { useEffect, type ReactElement, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { SearchField } from '../../../components/fields/SearchField';
import { ScreenList } from '../../../components/screen/ScreenList';
import { spacing } from '../../../constants/theme';
import { useIsKeyboardVisible } from '../../../hooks/useIsKeyboardVisible';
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
  ref: RefObject<ExerciseGridRef | null>;
  /** Keeps the search field above the list instead of scrolling with it. */
  isSearchPinned?: boolean;
  onCreate: (initialName?: string) => void;
}

/** The search field, the filters and the tiles of the library and the picker. */
export function ExerciseGrid({
  ref,
  isSearchPinned = false,
  selectedIds,
  onPressExercise,
  onOpenDetail,
  onCreate,
  ...contentOptions
}: ExerciseGridProps): ReactElement {
  const { controls, source } = contentOptions;
  const { result, rows, newName } = useGridContent(contentOptions);
  const resultActions = { controls, newName, onCreate };
  // Above a keyboard, only the result bar and one row of tiles fit.
  const isTyping = useIsKeyboardVisible() && controls.searchText !== '';

  useEffect(() => {
    ref.current?.scrollToOffset({ offset: 0, animated: false });
  }, [ref, controls.searchText, controls.sortOrder]);

  function renderRow({
    item,
    index,
  }: ListRenderItemInfo<GridRow>): ReactElement {
    const isFirstHeader = index === 0 && item.kind === 'header';
    return (
      <View style={[styles.row, isFirstHeader && styles.firstHeader]}>
        <ExerciseGridRow
          row={item}
          favoriteIds={source.favoriteIds}
          selectedIds={selectedIds}
          onPressExercise={onPressExercise}
          onOpenDetail={onOpenDetail}
        />
      </View>
    );
  }

  const searchField = (
    <SearchField
      label="Search exercises"
      text={controls.searchText}
      onChangeText={controls.changeSearchText}
    />
  );
  return (
    <>
      {isSearchPinned && <View style={styles.pinned}>{searchField}</View>}
      <ScreenList
        ref={ref}
        data={rows}
        keyExtractor={row => row.key}
        getItemType={row => row.kind}
        renderItem={renderRow}
        header={
          <>
            {!isSearchPinned && searchField}
            {!isTyping && <FilterChipRow controls={controls} result={result} />}
            {(rows.length > 0 || isTyping) && (
              <ResultBar
                matchCount={result.matches.length}
                {...resultActions}
              />
            )}
          </>
        }
        ListEmptyComponent={isTyping ? null : <NoMatches {...resultActions} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  pinned: {
    paddingHorizontal: spacing.screenMargin,
    paddingBottom: spacing.sm,
  },
  row: { paddingBottom: spacing.sm },
  firstHeader: { marginTop: -spacing.sm },
});
