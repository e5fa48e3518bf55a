import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { LogsScreen } from '../../screens/LogsScreen';
import { useStackDefaults } from '../hooks/useStackDefaults';
import type { LogsStackParams } from '../routes';

const Stack = createStackNavigator<LogsStackParams>();

export function LogsStack(): ReactElement {
  const defaults = useStackDefaults();
  return (
    <Stack.Navigator {...defaults}>
      <Stack.Screen name="Logs" component={LogsScreen} />
    </Stack.Navigator>
  );
}
