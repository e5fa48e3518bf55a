import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { App } from '../App';
import { Caption } from '../src/components/Caption';
import { Touchable } from '../src/components/Touchable';
import { colors, spacing } from '../src/constants/theme';
import type { DevServices } from './devServices';
import { DevPanel } from './panel/DevPanel';

/** The app, with the dev panel below it. */
export function DevApp({ services }: { services: DevServices }): ReactElement {
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const [launchCount, setLaunchCount] = useState(0);
  return (
    <SafeAreaProvider>
      <View style={styles.app}>
        <App key={launchCount} services={services} />
      </View>
      <SafeAreaView
        edges={['bottom']}
        style={[styles.drawer, isPanelOpen && styles.openDrawer]}
      >
        <Touchable
          aria-expanded={isPanelOpen}
          onPress={() => setIsPanelOpen(!isPanelOpen)}
          style={styles.handle}
        >
          <Caption isCentered>Dev panel</Caption>
        </Touchable>
        {isPanelOpen && (
          <DevPanel
            services={services}
            onRestartApp={() => setLaunchCount(count => count + 1)}
          />
        )}
      </SafeAreaView>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1, overflow: 'hidden' },
  drawer: { backgroundColor: colors.card },
  openDrawer: { flex: 1 },
  handle: { padding: spacing.xxs },
});
