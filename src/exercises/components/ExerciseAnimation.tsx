import { Image } from 'expo-image';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { ExerciseSummary } from '../models/exercise';
import { ExercisePicture } from './ExercisePicture';
import { listKeyPoses } from './keyPoses';

const POSE_DURATION_MS = 1100;

interface ExerciseAnimationProps {
  exercise: ExerciseSummary;
  isPaused?: boolean;
}

/** Fills its parent, and alternates the exercise's key poses if it has several. */
export function ExerciseAnimation({
  exercise,
  isPaused = false,
}: ExerciseAnimationProps): ReactElement {
  const poses = listKeyPoses(exercise);
  const isMotionReduced = useReducedMotion();
  const isPlaying = poses.length > 1 && !isPaused && !isMotionReduced;
  const [tickCount, setTickCount] = useState(0);

  useEffect(() => {
    if (!isPlaying) {
      return undefined;
    }
    const intervalId = setInterval(
      () => setTickCount(count => count + 1),
      POSE_DURATION_MS,
    );
    return () => clearInterval(intervalId);
  }, [isPlaying]);

  if (poses.length === 0) {
    return <ExercisePicture exercise={exercise} photoFit="contain" />;
  }
  // The last pose is the most recognizable; the first is often plain standing.
  const visibleIndex = isMotionReduced
    ? poses.length - 1
    : tickCount % poses.length;
  // Every pose stays mounted, so that no image is decoded at a pose change.
  return (
    <View style={styles.container}>
      {poses.map((source, index) => (
        <Image
          key={index}
          testID={index === visibleIndex ? `pose-${index}` : undefined}
          source={source}
          recyclingKey={exercise.id}
          contentFit="contain"
          style={[
            StyleSheet.absoluteFill,
            index !== visibleIndex && styles.hidden,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  hidden: { opacity: 0 },
});
