import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { LargeTitle } from './LargeTitle';
import { useScreenLayout } from './ScreenContext';

interface ScreenListProps<Item> extends FlashListProps<Item> {
  /** Scrolls with the list, below the large title. */
  header?: ReactNode;
  ref?: Ref<FlashListRef<Item>>;
}

export function ScreenList<Item>({
  header,
  ...listProps
}: ScreenListProps<Item>): ReactElement {
  const { bottomPadding, onScroll } = useScreenLayout();
  return (
    <FlashList
      onScroll={onScroll}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: spacing.screenMargin,
        paddingBottom: bottomPadding,
      }}
      ListHeaderComponent={
        <View style={styles.header}>
          <LargeTitle />
          {header}
        </View>
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.md },
});
