import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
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
  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={(_progress, _translation, swipeable) => (
        <View style={styles.action}>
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
  action: { justifyContent: 'center', paddingHorizontal: spacing.lg },
  button: { backgroundColor: colors.destructive },
});
