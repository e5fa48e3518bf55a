import type { ReactElement } from 'react';
import { Screen } from '../components/screen/Screen';
import { ScreenScrollView } from '../components/screen/ScreenScrollView';
import { useRootNavigation } from '../navigation/hooks/useRootNavigation';

export function WorkoutEditorScreen(): ReactElement {
  const navigation = useRootNavigation();
  return (
    <Screen title="WorkoutEditor" onBack={navigation.goBack}>
      <ScreenScrollView />
    </Screen>
  );
}
