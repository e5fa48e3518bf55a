import type { StackNavigationOptions } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { RetryBoundary } from '../../components/RetryBoundary';

interface StackDefaults {
  screenOptions: StackNavigationOptions;
  screenLayout: (props: { children: ReactElement }) => ReactElement;
}

/** The props that every stack navigator shares. */
export function useStackDefaults(): StackDefaults {
  const isMotionReduced = useReducedMotion();
  return {
    screenOptions: {
      headerShown: false,
      animation: isMotionReduced ? 'fade' : 'slide_from_right',
      cardStyle: { flex: 1 },
    },
    screenLayout: ({ children }) => <RetryBoundary>{children}</RetryBoundary>,
  };
}
