import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ThumbnailFrame } from '../../components/ThumbnailFrame';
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
    <ThumbnailFrame>
      <Image
        source={shareApi.resolveUrl(sharedExercise.photoUrl)}
        recyclingKey={sharedExercise.id}
        cachePolicy="memory"
        style={styles.photo}
      />
    </ThumbnailFrame>
  );
}

const styles = StyleSheet.create({ photo: { flex: 1 } });
