import type { ReactElement } from 'react';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridRenderItem } from 'react-native-sortables';
import { useGrowingCount } from '../hooks/useGrowingCount';
import { moveItem } from '../utils/collections';

/** About one screen of rows. */
const MOUNT_BATCH_SIZE = 8;

interface SortableListProps<Item> {
  items: Item[];
  /** While it keeps its identity, only changed items render again. */
  renderItem: SortableGridRenderItem<Item>;
  onReorder: (items: Item[]) => void;
  gap: number;
  /** The scroll view that follows a drag to its edge. */
  scrollViewRef?: AnimatedRef<Animated.ScrollView>;
}

/** A column whose items are reordered by the DragHandle inside each. */
export function SortableList<Item extends { id: string }>({
  items,
  renderItem,
  onReorder,
  gap,
  scrollViewRef,
}: SortableListProps<Item>): ReactElement {
  const mountedCount = useGrowingCount(items.length, MOUNT_BATCH_SIZE);
  return (
    <Sortable.Grid
      data={items.slice(0, mountedCount)}
      renderItem={renderItem}
      rowGap={gap}
      scrollableRef={scrollViewRef}
      customHandle
      overDrag="vertical"
      dragActivationDelay={0}
      enableActiveItemSnap={false}
      activeItemScale={1.02}
      inactiveItemOpacity={0.7}
      itemEntering={null}
      itemExiting={null}
      itemsLayoutTransitionMode="reorder"
      onDragEnd={({ fromIndex, toIndex }) => {
        if (fromIndex !== toIndex) {
          onReorder(moveItem(items, fromIndex, toIndex));
        }
      }}
    />
  );
}
