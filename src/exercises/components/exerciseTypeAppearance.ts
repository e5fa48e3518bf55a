import type { IconName } from '../../components/Icon';
import { palette, type ColorPair } from '../../constants/theme';
import type { ExerciseType } from '../models/categories';

export const EXERCISE_TYPE_APPEARANCE: Record<
  ExerciseType,
  ColorPair & { icon: IconName }
> = {
  strength: { ...palette.purple, icon: 'weight-lifter' },
  cardio: { ...palette.pink, icon: 'run-fast' },
  stretch: { ...palette.teal, icon: 'yoga' },
  mobility: { ...palette.blue, icon: 'gymnastics' },
  plyometric: { ...palette.orange, icon: 'human-handsup' },
};
