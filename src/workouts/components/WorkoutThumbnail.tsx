import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { ThumbnailFrame } from '../../components/ThumbnailFrame';
import { colors } from '../../constants/theme';
import { ExerciseThumbnail } from '../../exercises/components/ExerciseThumbnail';
import type { WorkoutSummary } from '../models/workout';

/** The workout's first exercise, or a placeholder of the same size. */
export function WorkoutThumbnail({
  workout,
}: {
  workout: WorkoutSummary | undefined;
}): ReactElement {
  if (workout) {
    return <ExerciseThumbnail exercise={workout.previewExercises[0]} />;
  }
  return (
    <ThumbnailFrame style={styles.placeholder}>
      <Icon name="lightning-bolt" color={colors.secondaryText} />
    </ThumbnailFrame>
  );
}

const styles = StyleSheet.create({
  placeholder: { alignItems: 'center', justifyContent: 'center' },
});
