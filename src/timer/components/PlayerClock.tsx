import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { figureSizes, fonts } from '../../constants/theme';
import { formatClock } from '../../utils/formatDuration';
import { useTimeValue } from '../hooks/useSessionStore';
import type { Player } from '../models/player';

const CHARACTER_WIDTH_EM = 0.45;

interface PlayerClockProps {
  label: string;
  getSeconds: (player: Player, now: number) => number;
  color: string;
  maxFontSize?: number;
  /** The digits shrink to fit it. */
  maxWidth?: number;
}

/** Re-renders once a second. Its accessible name is "label: 0:27". */
export function PlayerClock({
  label,
  getSeconds,
  color,
  maxFontSize = figureSizes.medium.value,
  maxWidth = Infinity,
}: PlayerClockProps): ReactElement {
  const time = formatClock(useTimeValue(getSeconds));
  const fontSize = Math.min(
    maxFontSize,
    maxWidth / (time.length * CHARACTER_WIDTH_EM),
  );
  return (
    <Text
      role="timer"
      aria-label={`${label}: ${time}`}
      allowFontScaling={false}
      style={[styles.digits, { color, fontSize, lineHeight: fontSize }]}
    >
      {time}
    </Text>
  );
}

const styles = StyleSheet.create({
  digits: { fontFamily: fonts.figure, fontVariant: ['tabular-nums'] },
});
