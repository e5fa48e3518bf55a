import type { ReactElement } from 'react';
import { Screen } from '../components/screen/Screen';
import { ScreenScrollView } from '../components/screen/ScreenScrollView';

export function ExercisesScreen(): ReactElement {
  return (
    <Screen title="Exercises" titleMode="large">
      <ScreenScrollView />
    </Screen>
  );
}
