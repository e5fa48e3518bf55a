import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { colors, radii, sizes } from '../../constants/theme';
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
    <View style={styles.placeholder}>
      <Icon name="lightning-bolt" color={colors.secondaryText} />
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.separator,
  },
});
