import type { ReactElement } from 'react';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridRenderItem } from 'react-native-sortables';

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
  return (
    <Sortable.Grid
      data={items}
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
      onDragEnd={({ data, fromIndex, toIndex }) => {
        if (fromIndex !== toIndex) {
          onReorder(data);
        }
      }}
    />
  );
}
