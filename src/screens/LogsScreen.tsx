import type { ReactElement } from 'react';
import { Screen } from '../components/screen/Screen';
import { ScreenScrollView } from '../components/screen/ScreenScrollView';

export function LogsScreen(): ReactElement {
  return (
    <Screen title="Logs" titleMode="large">
      <ScreenScrollView />
    </Screen>
  );
}
