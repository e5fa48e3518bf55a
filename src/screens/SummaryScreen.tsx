import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { BackHandler } from 'react-native';
import { Button } from '../components/Button';
import { TextField } from '../components/fields/TextField';
import { LoadingState } from '../components/LoadingState';
import { Screen } from '../components/screen/Screen';
import { ScreenScrollView } from '../components/screen/ScreenScrollView';
import { Section } from '../components/Section';
import { SessionHeader } from '../logs/components/SessionHeader';
import { SessionRecords } from '../logs/components/SessionRecords';
import { SessionSets } from '../logs/components/SessionSets';
import { SessionStatistics } from '../logs/components/SessionStatistics';
import { useSessionDetail } from '../logs/hooks/useSessions';
import { useDiscardGuard } from '../navigation/hooks/useDiscardGuard';
import type { RootScreenProps, RootStackParams } from '../navigation/routes';
import { TargetUpdateCard } from '../timer/components/TargetUpdateCard';
import { useAutosavedNotes } from '../timer/hooks/useAutosavedNotes';

export function SummaryScreen({
  navigation,
  route,
}: RootScreenProps<'Summary'>): ReactElement {
  const session = useSessionDetail(route.params.sessionId);
  const notes = useAutosavedNotes(route.params.sessionId);
  useDiscardGuard(notes.error !== undefined);

  function openChart(chart: RootStackParams['ExerciseChart']): void {
    navigation.navigate('ExerciseChart', chart);
  }

  const openLogs = useCallback(() => {
    navigation.popTo('Tabs', {
      screen: 'LogsTab',
      params: { screen: 'Logs', params: { tab: 'sessions' } },
    });
  }, [navigation]);

  // Android Back must not reveal the editor, whose copy predates Update targets.
  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          openLogs();
          return true;
        },
      );
      return () => subscription.remove();
    }, [openLogs]),
  );

  return (
    <Screen
      title="Summary"
      footer={<Button label="Close" onPress={openLogs} />}
    >
      {session === undefined && <LoadingState />}
      {session && (
        <ScreenScrollView>
          <SessionHeader session={session} />
          <SessionStatistics session={session} />
          <SessionRecords session={session} onOpenChart={openChart} />
          {session.workoutId !== null && (
            <TargetUpdateCard workoutId={session.workoutId} />
          )}
          <Section title="Notes">
            <TextField
              label="Notes"
              isLabelHidden
              multiline
              placeholder="How did it go?"
              {...notes}
            />
          </Section>
          <SessionSets session={session} onOpenChart={openChart} />
        </ScreenScrollView>
      )}
    </Screen>
  );
}
