import type { ReactElement } from 'react';
import { Easing } from 'react-native';
import { AnimatedCircularProgress } from 'react-native-circular-progress';
import { useReducedMotion } from 'react-native-reanimated';
import type { ColorPair } from '../../constants/theme';
import { useTimeValue } from '../hooks/useSessionStore';
import { TICK_INTERVAL_MS } from '../models/player';
import { getRemainingFraction } from '../utils/playerTime';

interface StepRingProps {
  size: number;
  strokeWidth: number;
  colorPair: ColorPair;
}

export function StepRing({
  size,
  strokeWidth,
  colorPair,
}: StepRingProps): ReactElement {
  const fill = 100 * useTimeValue(getRemainingFraction);
  const isMotionReduced = useReducedMotion();
  return (
    <AnimatedCircularProgress
      size={size}
      width={strokeWidth}
      prefill={fill}
      fill={fill}
      duration={isMotionReduced ? 0 : TICK_INTERVAL_MS}
      easing={Easing.linear}
      rotation={0}
      lineCap="round"
      tintColor={colorPair.color}
      backgroundColor={colorPair.tint}
    />
  );
}
