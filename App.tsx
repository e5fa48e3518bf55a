import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ReminderReconciler } from './src/calendar/components/ReminderReconciler';
import { DialogProvider } from './src/components/overlays/DialogProvider';
import { ToastHost } from './src/components/overlays/ToastHost';
import { RetryBoundary } from './src/components/RetryBoundary';
import { colors } from './src/constants/theme';
import { ServicesContext } from './src/contexts/ServicesContext';
import { createQueryClient } from './src/database/queryCache';
import { RootNavigator } from './src/navigation/RootNavigator';
import { StartupScreen } from './src/screens/StartupScreen';
import type { Services } from './src/services/services';
import { SessionProvider } from './src/timer/components/SessionProvider';

/** Needs a SafeAreaProvider that fills the window, because its modals do. */
export function App({ services }: { services: Services }): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>
          <RetryBoundary>
            <StartupScreen>
              <ReminderReconciler />
              <SessionProvider>
                <DialogProvider>
                  <RootNavigator />
                </DialogProvider>
              </SessionProvider>
            </StartupScreen>
          </RetryBoundary>
        </QueryClientProvider>
      </ServicesContext>
      <ToastHost />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
