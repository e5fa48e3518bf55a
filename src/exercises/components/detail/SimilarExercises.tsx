import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { HorizontalScroll } from '../../../components/HorizontalScroll';
import { Section } from '../../../components/Section';
import type { Exercise } from '../../models/exercise';
import { listSimilarExercises } from '../../utils/similarExercises';
import { ExerciseTile } from '../ExerciseTile';

const TILE_WIDTH = 152;

interface SimilarExercisesProps {
  exercise: Exercise;
  candidates: readonly Exercise[];
  onPress: (exerciseId: string) => void;
}

export function SimilarExercises({
  exercise,
  candidates,
  onPress,
}: SimilarExercisesProps): ReactElement | null {
  const similarExercises = useMemo(
    () => listSimilarExercises(exercise, candidates),
    [exercise, candidates],
  );
  if (similarExercises.length === 0) {
    return null;
  }
  return (
    <Section title="Similar exercises">
      <HorizontalScroll>
        {similarExercises.map(similar => (
          <View key={similar.id} style={styles.tile}>
            <ExerciseTile exercise={similar} onPress={onPress} />
          </View>
        ))}
      </HorizontalScroll>
    </Section>
  );
}

const styles = StyleSheet.create({ tile: { width: TILE_WIDTH } });
