import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import {
  accent,
  colors,
  metricColors,
  radii,
  spacing,
} from '../../constants/theme';
import { ExerciseAnimation } from '../../exercises/components/ExerciseAnimation';
import type { Exercise } from '../../exercises/models/exercise';
import type { Player } from '../models/player';
import { getStepClockSec, getStepDurationMs } from '../utils/playerTime';
import { getCurrentStep } from '../utils/stepQueries';
import { PlayerClock } from './PlayerClock';
import { StepRing } from './StepRing';

const APPEARANCES = {
  leadIn: { ...metricColors.time, label: 'Get ready' },
  work: { ...accent, label: null },
  rest: { ...metricColors.rest, tint: colors.translucent, label: 'Rest' },
  paused: {
    color: colors.secondaryText,
    tint: colors.translucent,
    label: 'Paused',
  },
};

/** The clock with its label. */
const CLOCK_HEIGHT = 128;
const MIN_CLOCK_WIDTH = 184;
const MIN_STACKED_RING_SIZE = 168;
const STROKE_TO_SIZE_RATIO = 0.05;
const PICTURE_INSET_TO_SIZE_RATIO = 0.12;

interface StepDialProps {
  player: Player;
  exercise: Exercise;
}

/** The ring around the picture, above the clock or, if short of height, beside it. */
export function StepDial({ player, exercise }: StepDialProps): ReactElement {
  const [{ width, height }, setArea] = useState({
    width: MIN_STACKED_RING_SIZE,
    height: MIN_STACKED_RING_SIZE + CLOCK_HEIGHT,
  });
  const isStacked = height - CLOCK_HEIGHT >= MIN_STACKED_RING_SIZE;
  const size = isStacked
    ? Math.min(width, height - CLOCK_HEIGHT)
    : Math.min(height, width - MIN_CLOCK_WIDTH);
  const strokeWidth = size * STROKE_TO_SIZE_RATIO;
  const pictureStyle = exercise.photoFileName
    ? [styles.photo, { margin: 2 * strokeWidth }]
    : { margin: size * PICTURE_INSET_TO_SIZE_RATIO };
  const isPaused = player.pausedAt !== null;
  const { label, ...colorPair } =
    APPEARANCES[isPaused ? 'paused' : getCurrentStep(player).kind];

  return (
    <View
      style={styles.area}
      onLayout={event => setArea(event.nativeEvent.layout)}
    >
      <View style={[styles.dial, !isStacked && styles.row]}>
        <View aria-hidden>
          <View style={[StyleSheet.absoluteFill, pictureStyle]}>
            <ExerciseAnimation exercise={exercise} isPaused={isPaused} />
          </View>
          <StepRing
            key={player.transitionCount}
            size={size}
            strokeWidth={strokeWidth}
            colorPair={colorPair}
          />
        </View>
        <View style={[styles.clock, !isStacked && styles.clockInRow]}>
          {label !== null && (
            <AppText variant="section" color={colorPair.color}>
              {label}
            </AppText>
          )}
          <View style={styles.digits}>
            <PlayerClock
              label={
                getStepDurationMs(player) === null ? 'Set time' : 'Time left'
              }
              getSeconds={getStepClockSec}
              color={colorPair.color}
              size="hero"
            />
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, minHeight: CLOCK_HEIGHT },
  // Out of the flow, so that its size does not affect the measured area.
  dial: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  row: { flexDirection: 'row' },
  photo: { overflow: 'hidden', borderRadius: radii.pill },
  clock: {
    height: CLOCK_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  clockInRow: { flex: 1, justifyContent: 'center' },
  // Removes the empty space that the font has above and below its digits.
  digits: {
    maxWidth: '100%',
    marginTop: -spacing.xl,
    marginBottom: -spacing.lg,
  },
});
