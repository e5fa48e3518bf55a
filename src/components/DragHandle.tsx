import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { colors, sizes } from '../constants/theme';
import { Icon } from './Icon';

/** Drags an item of the nearest SortableList. Offer a tap alternative too. */
export function DragHandle({ label }: { label: string }): ReactElement {
  return (
    <Sortable.Handle>
      <View role="img" aria-label={label} style={styles.handle}>
        <Icon name="drag-horizontal-variant" color={colors.secondaryText} />
      </View>
    </Sortable.Handle>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
