import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { PrivacyScreen } from '../../screens/PrivacyScreen';
import { PublishedCodesScreen } from '../../screens/PublishedCodesScreen';
import { SettingsScreen } from '../../screens/SettingsScreen';
import { useStackDefaults } from '../hooks/useStackDefaults';
import type { SettingsStackParams } from '../routes';

const Stack = createStackNavigator<SettingsStackParams>();

export function SettingsStack(): ReactElement {
  const defaults = useStackDefaults();
  return (
    <Stack.Navigator {...defaults}>
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="PublishedCodes" component={PublishedCodesScreen} />
    </Stack.Navigator>
  );
}
