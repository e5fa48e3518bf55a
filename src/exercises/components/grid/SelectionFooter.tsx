import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { HorizontalScroll } from '../../../components/HorizontalScroll';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import {
  accent,
  colors,
  radii,
  sizes,
  spacing,
} from '../../../constants/theme';
import { formatCount } from '../../../utils/formatNumber';
import type { ExerciseSummary } from '../../models/exercise';
import { ExerciseThumbnail } from '../ExerciseThumbnail';

interface SelectionFooterProps {
  /** In the order of selection. */
  exercises: ExerciseSummary[];
  onDeselect: (exerciseId: string) => void;
  onConfirm: () => unknown;
}

export function SelectionFooter({
  exercises,
  onDeselect,
  onConfirm,
}: SelectionFooterProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  if (exercises.length === 0) {
    return (
      <Button
        variant="secondary"
        label="Select exercises"
        isDisabled
        onPress={onConfirm}
      />
    );
  }
  return (
    <>
      <HorizontalScroll
        ref={scrollRef}
        onContentSizeChange={() => scrollRef.current?.scrollToEnd()}
      >
        {exercises.map((exercise, index) => (
          <Touchable
            key={exercise.id}
            aria-label={`Deselect ${exercise.name}, number ${index + 1}`}
            onPress={() => onDeselect(exercise.id)}
            style={styles.item}
          >
            <ExerciseThumbnail exercise={exercise} size={sizes.touchTarget} />
            <View style={styles.markers}>
              <AppText variant="captionStrong" color={accent.color}>
                {index + 1}
              </AppText>
              <Icon
                name="close"
                size={sizes.iconSmall}
                color={colors.secondaryText}
              />
            </View>
          </Touchable>
        ))}
      </HorizontalScroll>
      <Button
        label={`Add ${formatCount(exercises.length, 'exercise')}`}
        onPress={onConfirm}
      />
    </>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.card,
  },
  markers: { alignItems: 'center', paddingHorizontal: spacing.xs },
});
