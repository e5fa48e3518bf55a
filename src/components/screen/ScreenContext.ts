import { createContext } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useRequiredContext } from '../../contexts/useRequiredContext';

/** What a Screen tells the scroll view or list inside it. */
export interface ScreenLayout {
  largeTitle: string | null;
  /** Keeps the last row clear of the tab bar and the home indicator. */
  bottomPadding: number;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

export const ScreenContext = createContext<ScreenLayout | null>(null);

export function useScreenLayout(): ScreenLayout {
  return useRequiredContext(ScreenContext, 'ScreenContext');
}
