import { useWindowDimensions } from 'react-native';

const MIN_TALL_WINDOW_HEIGHT = 760;

export function useIsWindowShort(): boolean {
  return useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT;
}
