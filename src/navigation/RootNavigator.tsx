import {
  DarkTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { colors } from '../constants/theme';
import { ExerciseChartScreen } from '../screens/ExerciseChartScreen';
import { ExerciseDetailScreen } from '../screens/ExerciseDetailScreen';
import { ExerciseFormScreen } from '../screens/ExerciseFormScreen';
import { ExercisePickerScreen } from '../screens/ExercisePickerScreen';
import { ImportWorkoutScreen } from '../screens/ImportWorkoutScreen';
import { PlayerScreen } from '../screens/PlayerScreen';
import { ScheduleEditorScreen } from '../screens/ScheduleEditorScreen';
import { SessionDetailScreen } from '../screens/SessionDetailScreen';
import { SessionEditorScreen } from '../screens/SessionEditorScreen';
import { ShareWorkoutScreen } from '../screens/ShareWorkoutScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { SummaryScreen } from '../screens/SummaryScreen';
import { WorkoutEditorScreen } from '../screens/WorkoutEditorScreen';
import { useStackDefaults } from './hooks/useStackDefaults';
import { RootScreenLayout } from './RootScreenLayout';
import type { RootStackParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<RootStackParams>();

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background },
};

export function RootNavigator(): ReactElement {
  const defaults = useStackDefaults();
  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      <Stack.Navigator
        {...defaults}
        screenLayout={({ children }) => (
          <RootScreenLayout>{children}</RootScreenLayout>
        )}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen
          name="WorkoutEditor"
          component={WorkoutEditorScreen}
          getId={({ params }) => params.workout.id}
        />
        <Stack.Screen name="ExercisePicker" component={ExercisePickerScreen} />
        <Stack.Screen name="ExerciseDetail" component={ExerciseDetailScreen} />
        <Stack.Screen name="ExerciseForm" component={ExerciseFormScreen} />
        <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
        <Stack.Screen name="SessionEditor" component={SessionEditorScreen} />
        <Stack.Screen name="ExerciseChart" component={ExerciseChartScreen} />
        <Stack.Screen name="ScheduleEditor" component={ScheduleEditorScreen} />
        <Stack.Screen name="ShareWorkout" component={ShareWorkoutScreen} />
        <Stack.Screen name="ImportWorkout" component={ImportWorkoutScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Group
          screenOptions={{ animation: 'fade', gestureEnabled: false }}
        >
          <Stack.Screen name="Player" component={PlayerScreen} />
          <Stack.Screen name="Summary" component={SummaryScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
