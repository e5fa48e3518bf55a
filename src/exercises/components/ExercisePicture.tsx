import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ILLUSTRATIONS } from '../../assets/exercises/illustrations';
import { Icon } from '../../components/Icon';
import { accent } from '../../constants/theme';
import { useServices } from '../../contexts/ServicesContext';
import type { ExerciseSummary } from '../models/exercise';

interface ExercisePictureProps {
  exercise: ExerciseSummary;
}

/** Fills its parent with the exercise's photo or still illustration. */
export function ExercisePicture({
  exercise: { id, photoFileName, illustrationSlug },
}: ExercisePictureProps): ReactElement {
  const { photoStore } = useServices();
  const source = photoFileName
    ? photoStore.getUri(photoFileName)
    : ILLUSTRATIONS[illustrationSlug ?? '']?.thumbnail;
  if (!source) {
    return (
      <View style={styles.picture}>
        <Icon name="dumbbell" color={accent.color} />
      </View>
    );
  }
  return (
    <Image
      source={source}
      recyclingKey={id}
      contentFit={photoFileName ? 'cover' : 'contain'}
      style={styles.picture}
    />
  );
}

const styles = StyleSheet.create({
  picture: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
