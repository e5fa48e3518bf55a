import type { ReactElement } from 'react';
import { AppText } from '../AppText';
import { useScreenLayout } from './ScreenContext';

export function LargeTitle(): ReactElement | null {
  const { largeTitle } = useScreenLayout();
  if (largeTitle === null) {
    return null;
  }
  return (
    <AppText role="heading" variant="largeTitle">
      {largeTitle}
    </AppText>
  );
}
