import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { WorkoutsScreen } from '../../screens/WorkoutsScreen';
import { useStackDefaults } from '../hooks/useStackDefaults';
import type { WorkoutsStackParams } from '../routes';

const Stack = createStackNavigator<WorkoutsStackParams>();

export function WorkoutsStack(): ReactElement {
  const defaults = useStackDefaults();
  return (
    <Stack.Navigator {...defaults}>
      <Stack.Screen name="Workouts" component={WorkoutsScreen} />
    </Stack.Navigator>
  );
}
