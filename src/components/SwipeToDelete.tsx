import {
  useEffect,
  useRef,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { colors, sizes, spacing } from '../constants/theme';
import { IconButton } from './IconButton';

interface SwipeToDeleteProps extends PropsWithChildren {
  label: string;
  onDelete: () => unknown;
}

/** A swipe to the left reveals a delete button. Offer a tap alternative too. */
export function SwipeToDelete({
  label,
  onDelete,
  children,
}: SwipeToDeleteProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);
  // A list recycles this view for another row, which must not appear swiped.
  // reset() would leave on the tap gesture that cancels presses inside an open row.
  useEffect(() => swipeableRef.current?.close(), [label]);

  return (
    <Swipeable
      ref={swipeableRef}
      childrenContainerStyle={styles.content}
      overshootRight={false}
      renderRightActions={(_progress, _translation, swipeable) => (
        <View aria-hidden style={styles.action}>
          <IconButton
            variant="accent"
            icon="trash-can-outline"
            label={label}
            size={sizes.button}
            style={styles.button}
            onPress={() => {
              swipeable.close();
              return onDelete();
            }}
          />
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  content: { backgroundColor: colors.background },
  action: { justifyContent: 'center', paddingHorizontal: spacing.lg },
  button: { backgroundColor: colors.destructive },
});
