import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Caption } from '../../components/Caption';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { accent, colors, radii, sizes, spacing } from '../../constants/theme';
import type { Exercise } from '../models/exercise';
import { describeExercise } from '../utils/describeExercise';
import { ExercisePicture } from './ExercisePicture';

const PICTURE_ASPECT_RATIO = 1.22;
const MARKER_SIZE = 28;

interface ExerciseTileProps {
  exercise: Exercise;
  isFavorite?: boolean;
  /** Makes the tile a checkbox: its position in the selection from 1, else 0. */
  selectionNumber?: number;
  onPress: (exerciseId: string) => unknown;
  /** Adds a button for the details, where a press on the tile picks it. */
  onOpenDetail?: (exerciseId: string) => unknown;
}

export const ExerciseTile = memo(function ExerciseTile({
  exercise,
  isFavorite = false,
  selectionNumber,
  onPress,
  onOpenDetail,
}: ExerciseTileProps): ReactElement {
  const description = describeExercise(exercise);
  const isCheckbox = selectionNumber !== undefined;
  const isSelected = Boolean(selectionNumber);
  return (
    <View style={styles.container}>
      <Touchable
        role={isCheckbox ? 'checkbox' : 'button'}
        aria-checked={isCheckbox ? isSelected : undefined}
        aria-label={exercise.name}
        accessibilityHint={
          isFavorite ? `${description}, favourite` : description
        }
        testID="exercise-tile"
        onPress={() => onPress(exercise.id)}
        style={[styles.tile, isSelected && styles.selectedTile]}
      >
        <View style={styles.picture}>
          <ExercisePicture
            exercise={exercise}
            illustrationMargin={spacing.xs}
          />
          {isFavorite && (
            <View
              style={[
                styles.marker,
                isCheckbox ? styles.bottomRight : styles.topRight,
              ]}
            >
              <Icon name="heart" size={sizes.iconSmall} color={accent.color} />
            </View>
          )}
        </View>
        <View style={styles.text}>
          <AppText variant="label" numberOfLines={3}>
            {exercise.name}
          </AppText>
          <Caption numberOfLines={1}>{description}</Caption>
        </View>
        {isSelected && <View style={styles.outline} />}
        {isCheckbox && (
          <View
            style={[
              styles.marker,
              styles.topRight,
              isSelected && styles.selectedMarker,
            ]}
          >
            {isSelected ? (
              <AppText variant="captionStrong" color={colors.onColor}>
                {selectionNumber}
              </AppText>
            ) : (
              <Icon name="plus" size={sizes.iconSmall} />
            )}
          </View>
        )}
      </Touchable>
      {onOpenDetail && (
        <Touchable
          aria-label={`About ${exercise.name}`}
          onPress={() => onOpenDetail(exercise.id)}
          style={styles.detailButton}
        >
          <View style={styles.marker}>
            <Icon name="information-variant" color={colors.secondaryText} />
          </View>
        </Touchable>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  tile: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  selectedTile: { backgroundColor: accent.tint },
  outline: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: accent.color,
  },
  picture: { width: '100%', aspectRatio: PICTURE_ASPECT_RATIO },
  text: { padding: spacing.md, paddingTop: spacing.sm },
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MARKER_SIZE,
    minHeight: MARKER_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.field,
  },
  selectedMarker: { backgroundColor: accent.color },
  topRight: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  bottomRight: { position: 'absolute', bottom: spacing.sm, right: spacing.sm },
  detailButton: { position: 'absolute', top: 0, left: 0, padding: spacing.sm },
});
