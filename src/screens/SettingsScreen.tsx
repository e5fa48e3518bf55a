import type { ReactElement } from 'react';
import { Screen } from '../components/screen/Screen';
import { ScreenScrollView } from '../components/screen/ScreenScrollView';

export function SettingsScreen(): ReactElement {
  return (
    <Screen title="Settings" titleMode="large">
      <ScreenScrollView />
    </Screen>
  );
}
