import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { ExercisesScreen } from '../../screens/ExercisesScreen';
import { useStackDefaults } from '../hooks/useStackDefaults';
import type { ExercisesStackParams } from '../routes';

const Stack = createStackNavigator<ExercisesStackParams>();

export function ExercisesStack(): ReactElement {
  const defaults = useStackDefaults();
  return (
    <Stack.Navigator {...defaults}>
      <Stack.Screen name="Exercises" component={ExercisesScreen} />
    </Stack.Navigator>
  );
}
