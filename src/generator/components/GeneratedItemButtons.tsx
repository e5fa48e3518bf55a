import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { accent, colors } from '../../constants/theme';
import { useRequiredContext } from '../../contexts/useRequiredContext';
import { useEditorDependencies } from '../../workouts/hooks/EditorContext';
import type { BlockItem } from '../../workouts/models/block';
import { GeneratedDraftContext } from '../hooks/GeneratedDraftContext';

/** In a narrower window, relative to the text size, the buttons are stacked. */
const MIN_INLINE_WIDTH = 330;

export function GeneratedItemButtons({
  item,
}: {
  item: BlockItem;
}): ReactElement {
  const { lockedIds, toggleLock, swapExercise } = useRequiredContext(
    GeneratedDraftContext,
    'GeneratedDraftContext',
  );
  const { id, name } = useEditorDependencies().getExercise(item.exerciseId);
  const { width, fontScale } = useWindowDimensions();
  const isLocked = lockedIds.includes(id);
  return (
    <View style={width / fontScale >= MIN_INLINE_WIDTH && styles.inline}>
      <IconButton
        variant="plain"
        icon={isLocked ? 'lock' : 'lock-open-variant-outline'}
        iconColor={isLocked ? accent.color : colors.secondaryText}
        label={`${isLocked ? 'Unlock' : 'Lock'} ${name}`}
        onPress={() => toggleLock(id)}
      />
      <IconButton
        variant="plain"
        icon="swap-horizontal"
        iconColor={colors.secondaryText}
        label={`Swap ${name}`}
        isDisabled={isLocked}
        onPress={() => swapExercise(item)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ inline: { flexDirection: 'row' } });
