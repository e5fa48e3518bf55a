import type { ReactElement } from 'react';
import { Screen } from '../components/screen/Screen';
import { ScreenScrollView } from '../components/screen/ScreenScrollView';

export function WorkoutsScreen(): ReactElement {
  return (
    <Screen title="Workouts" titleMode="large">
      <ScreenScrollView />
    </Screen>
  );
}
