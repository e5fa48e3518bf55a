import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { AppText } from '../../components/AppText';
import { accent, colors, metricColors, radii } from '../../constants/theme';
import { ExerciseAnimation } from '../../exercises/components/ExerciseAnimation';
import { listKeyPoses } from '../../exercises/components/keyPoses';
import type { Exercise } from '../../exercises/models/exercise';
import type { Player } from '../models/player';
import {
  DIAL_LABEL_HEIGHT,
  getDialLayout,
  MIN_DIAL_HEIGHT,
} from '../utils/dialLayout';
import { getStepClockSec } from '../utils/playerTime';
import { getStepClockLabel } from '../utils/stepLabels';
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

const INITIAL_LAYOUT = getDialLayout(320, 320);
const STROKE_TO_SIZE_RATIO = 0.05;
const PICTURE_INSET_TO_SIZE_RATIO = 0.12;

interface StepDialProps {
  player: Player;
  exercise: Exercise;
}

/** The ring around the picture, above the clock or, if short of height, beside it. */
export function StepDial({ player, exercise }: StepDialProps): ReactElement {
  const [layout, setLayout] = useState(INITIAL_LAYOUT);
  const { isStacked, ringSize } = layout;
  const strokeWidth = ringSize * STROKE_TO_SIZE_RATIO;
  const isIllustrated = listKeyPoses(exercise).length > 0;
  const pictureStyle = isIllustrated
    ? { margin: ringSize * PICTURE_INSET_TO_SIZE_RATIO }
    : [styles.roundPicture, { margin: 2 * strokeWidth }];
  const isPaused = player.pausedAt !== null;
  const { label, ...colorPair } =
    APPEARANCES[isPaused ? 'paused' : getCurrentStep(player).kind];

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A screen that is covered by another can measure as empty.
    if (width > 0) {
      setLayout(getDialLayout(width, height));
    }
  }

  return (
    <View style={styles.area} onLayout={handleLayout}>
      <View style={[styles.dial, !isStacked && styles.row]}>
        <View aria-hidden>
          <View style={[StyleSheet.absoluteFill, pictureStyle]}>
            <ExerciseAnimation exercise={exercise} isPaused={isPaused} />
          </View>
          <StepRing
            key={player.transitionCount}
            size={ringSize}
            strokeWidth={strokeWidth}
            colorPair={colorPair}
          />
        </View>
        <View style={[styles.clock, !isStacked && styles.clockInRow]}>
          <View style={isStacked && styles.label}>
            {label !== null && (
              <AppText variant="section" color={colorPair.color}>
                {label}
              </AppText>
            )}
          </View>
          <PlayerClock
            label={getStepClockLabel(player)}
            getSeconds={getStepClockSec}
            color={colorPair.color}
            maxFontSize={layout.clockFontSize}
            maxWidth={layout.clockWidth}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, minHeight: MIN_DIAL_HEIGHT },
  // Out of the flow, so that its size does not affect the measured area.
  dial: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  row: { flexDirection: 'row' },
  roundPicture: { overflow: 'hidden', borderRadius: radii.pill },
  clock: { alignItems: 'center' },
  clockInRow: { flex: 1 },
  label: { height: DIAL_LABEL_HEIGHT, justifyContent: 'flex-end' },
});
