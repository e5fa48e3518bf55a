import type { ReactElement } from 'react';
import type { RootScreenProps } from '../navigation/routes';
import { ImportFlow } from '../sharing/components/ImportFlow';

export function ImportWorkoutScreen({
  navigation,
  route,
}: RootScreenProps<'ImportWorkout'>): ReactElement {
  const { code } = route.params;

  /** A link can open this screen over an editor or the player, which stay open. */
  function closeAfterSave(): void {
    if (navigation.getState().routes.at(-2)?.name === 'Tabs') {
      navigation.popTo('Tabs', { screen: 'WorkoutsTab' });
    } else {
      navigation.goBack();
    }
  }

  return (
    <ImportFlow
      key={code}
      initialCode={code}
      onSaved={closeAfterSave}
      onBack={navigation.goBack}
    />
  );
}
