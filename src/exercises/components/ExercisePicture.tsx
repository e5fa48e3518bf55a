import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ILLUSTRATIONS } from '../../assets/exercises/illustrations';
import { useServices } from '../../contexts/ServicesContext';
import type { ExerciseSummary } from '../models/exercise';
import { ExerciseTypePicture } from './ExerciseTypePicture';

interface ExercisePictureProps {
  exercise: ExerciseSummary;
  /** The space around an illustration. Other pictures reach the edges. */
  illustrationMargin?: number;
  /** `cover` crops a photo to its parent; `contain` shows all of it. */
  photoFit?: 'cover' | 'contain';
}

/** Fills its parent with the exercise's photo or still illustration. */
export function ExercisePicture({
  exercise: { id, type, photoFileName, illustrationSlug },
  illustrationMargin = 0,
  photoFit = 'cover',
}: ExercisePictureProps): ReactElement {
  const { photoStore } = useServices();
  const source = photoFileName
    ? photoStore.getUri(photoFileName)
    : ILLUSTRATIONS[illustrationSlug ?? '']?.thumbnail;
  if (!source) {
    return <ExerciseTypePicture type={type} />;
  }
  return (
    <Image
      source={source}
      recyclingKey={id}
      // A copy in the disk cache would outlive the deletion of the photo.
      cachePolicy="memory"
      contentFit={photoFileName ? photoFit : 'contain'}
      style={[styles.picture, !photoFileName && { margin: illustrationMargin }]}
    />
  );
}

const styles = StyleSheet.create({ picture: { flex: 1 } });
