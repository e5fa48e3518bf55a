import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, sizes } from '../../constants/theme';
import { useServices } from '../../contexts/ServicesContext';
import { ExerciseThumbnail } from '../../exercises/components/ExerciseThumbnail';
import type { ExerciseImport } from '../models/importPlan';

/** The sender's picture of an exercise, which is not on this device yet. */
export function SharedExerciseThumbnail({
  exerciseImport: { sharedExercise, photoBytes },
}: {
  exerciseImport: ExerciseImport;
}): ReactElement {
  const { shareApi } = useServices();
  if (!sharedExercise.photoUrl || !photoBytes) {
    return (
      <ExerciseThumbnail
        exercise={{ ...sharedExercise, photoFileName: null }}
      />
    );
  }
  return (
    <Image
      aria-hidden
      source={shareApi.resolveUrl(sharedExercise.photoUrl)}
      recyclingKey={sharedExercise.id}
      cachePolicy="memory"
      style={styles.photo}
    />
  );
}

const styles = StyleSheet.create({
  photo: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    borderRadius: radii.field,
    backgroundColor: colors.separator,
  },
});
