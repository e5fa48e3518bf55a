import type { ReactElement } from 'react';
import { ThumbnailFrame } from '../../components/ThumbnailFrame';
import type { ExerciseSummary } from '../models/exercise';
import { ExercisePicture } from './ExercisePicture';

interface ExerciseThumbnailProps {
  exercise: ExerciseSummary;
  size?: number;
}

export function ExerciseThumbnail({
  exercise,
  size,
}: ExerciseThumbnailProps): ReactElement {
  return (
    <ThumbnailFrame size={size}>
      <ExercisePicture exercise={exercise} />
    </ThumbnailFrame>
  );
}
