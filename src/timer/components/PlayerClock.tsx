import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Figure, type FigureProps } from '../../components/Figure';
import { formatClock } from '../../utils/formatDuration';
import { useTimeValue } from '../hooks/useSessionStore';
import type { Player } from '../models/player';

interface PlayerClockProps extends Pick<FigureProps, 'color' | 'size'> {
  label: string;
  getSeconds: (player: Player, now: number) => number;
}

/** Re-renders once a second. Its accessible name is "label: 0:27". */
export function PlayerClock({
  label,
  getSeconds,
  ...figureProps
}: PlayerClockProps): ReactElement {
  const time = formatClock(useTimeValue(getSeconds));
  return (
    <View accessible role="timer" aria-label={`${label}: ${time}`}>
      <Figure value={time} {...figureProps} />
    </View>
  );
}
