import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../../constants/theme';
import type { ExerciseSummary } from '../models/exercise';
import { ExercisePicture } from './ExercisePicture';

interface ExerciseThumbnailProps {
  exercise: ExerciseSummary;
  size?: number;
}

export function ExerciseThumbnail({
  exercise,
  size = sizes.thumbnail,
}: ExerciseThumbnailProps): ReactElement {
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      <ExercisePicture exercise={exercise} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderRadius: radii.field,
    backgroundColor: colors.separator,
  },
});
