import type { ReactElement } from 'react';
import { Screen } from '../components/screen/Screen';
import { ScreenScrollView } from '../components/screen/ScreenScrollView';

export function CalendarScreen(): ReactElement {
  return (
    <Screen title="Calendar" titleMode="large">
      <ScreenScrollView />
    </Screen>
  );
}
