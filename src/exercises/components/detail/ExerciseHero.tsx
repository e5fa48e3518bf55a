import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { colors, radii, sizes, spacing } from '../../../constants/theme';
import type { ExerciseSummary } from '../../models/exercise';
import { ExerciseAnimation } from '../ExerciseAnimation';
import { listKeyPoses } from '../keyPoses';
import { KeyPoseRow } from './KeyPoseRow';

const ASPECT_RATIO = 1.3;

interface ExerciseHeroProps {
  exercise: ExerciseSummary;
  /** False while another screen covers this one. */
  isVisible: boolean;
}

/** The large picture. Under Reduce Motion, its poses are shown side by side. */
export function ExerciseHero({
  exercise,
  isVisible,
}: ExerciseHeroProps): ReactElement {
  const [isPaused, setIsPaused] = useState(false);
  const isMotionReduced = useReducedMotion();
  const poses = listKeyPoses(exercise);

  if (poses.length < 2 || isMotionReduced) {
    return (
      <View
        accessible
        role="img"
        aria-label={`Picture of ${exercise.name}`}
        style={styles.frame}
      >
        {poses.length < 2 ? (
          <ExerciseAnimation exercise={exercise} />
        ) : (
          <KeyPoseRow poses={poses} />
        )}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={isPaused ? 'Play animation' : 'Pause animation'}
      onPress={() => setIsPaused(!isPaused)}
      style={styles.frame}
    >
      <ExerciseAnimation
        exercise={exercise}
        isPaused={isPaused || !isVisible}
      />
      <View style={styles.indicator}>
        <Icon name={isPaused ? 'play' : 'pause'} size={sizes.iconSmall} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    aspectRatio: ASPECT_RATIO,
    overflow: 'hidden',
    borderRadius: radii.panel,
    backgroundColor: colors.card,
  },
  indicator: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.field,
  },
});
