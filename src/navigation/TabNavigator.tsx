import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useEntitlementRefresh } from '../subscription/hooks/useEntitlement';
import { useExerciseDraftRecovery } from './hooks/useExerciseDraftRecovery';
import { useImportLinks } from './hooks/useImportLinks';
import { useReminderNavigation } from './hooks/useReminderNavigation';
import { useSessionRecovery } from './hooks/useSessionRecovery';
import type { TabParams } from './routes';
import { CalendarStack } from './stacks/CalendarStack';
import { ExercisesStack } from './stacks/ExercisesStack';
import { LogsStack } from './stacks/LogsStack';
import { SettingsStack } from './stacks/SettingsStack';
import { WorkoutsStack } from './stacks/WorkoutsStack';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

/** Always mounted, so it also hosts the hooks that run unprompted. */
export function TabNavigator(): ReactElement {
  useSessionRecovery();
  useReminderNavigation();
  useImportLinks();
  useEntitlementRefresh();
  useExerciseDraftRecovery();

  return (
    <Tab.Navigator
      tabBar={props => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="WorkoutsTab" component={WorkoutsStack} />
      <Tab.Screen name="ExercisesTab" component={ExercisesStack} />
      <Tab.Screen name="CalendarTab" component={CalendarStack} />
      <Tab.Screen name="LogsTab" component={LogsStack} />
      <Tab.Screen name="SettingsTab" component={SettingsStack} />
    </Tab.Navigator>
  );
}
