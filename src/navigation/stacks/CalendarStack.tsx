import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { CalendarScreen } from '../../screens/CalendarScreen';
import { useStackDefaults } from '../hooks/useStackDefaults';
import type { CalendarStackParams } from '../routes';

const Stack = createStackNavigator<CalendarStackParams>();

export function CalendarStack(): ReactElement {
  const defaults = useStackDefaults();
  return (
    <Stack.Navigator {...defaults}>
      <Stack.Screen name="Calendar" component={CalendarScreen} />
    </Stack.Navigator>
  );
}
