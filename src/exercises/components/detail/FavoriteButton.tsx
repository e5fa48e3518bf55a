import type { ReactElement } from 'react';
import { IconButton } from '../../../components/IconButton';
import { accent } from '../../../constants/theme';
import {
  useExercisePreferences,
  useUpdateExercisePreference,
} from '../../hooks/useExercisePreferences';

export function FavoriteButton({
  exerciseId,
}: {
  exerciseId: string;
}): ReactElement {
  const isFavorite = useExercisePreferences()?.favoriteIds.has(exerciseId);
  const updatePreference = useUpdateExercisePreference();
  return (
    <IconButton
      icon={isFavorite ? 'heart' : 'heart-outline'}
      iconColor={isFavorite ? accent.color : undefined}
      label={isFavorite ? 'Remove from favourites' : 'Add to favourites'}
      onPress={() => updatePreference(exerciseId, { isFavorite: !isFavorite })}
    />
  );
}
