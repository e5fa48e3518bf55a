import type { ReactElement } from 'react';
import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { EmptyState } from '../components/EmptyState';
import { IconButton } from '../components/IconButton';
import { LoadingState } from '../components/LoadingState';
import { Screen } from '../components/screen/Screen';
import { ScreenScrollView } from '../components/screen/ScreenScrollView';
import { Section } from '../components/Section';
import { useDialogs } from '../hooks/useDialogs';
import { useToday } from '../hooks/useToday';
import { SessionHeader } from '../logs/components/SessionHeader';
import { SessionRecords } from '../logs/components/SessionRecords';
import { SessionSets } from '../logs/components/SessionSets';
import { SessionStatistics } from '../logs/components/SessionStatistics';
import { useDeleteSession, useSessionDetail } from '../logs/hooks/useSessions';
import type { RootScreenProps, RootStackParams } from '../navigation/routes';
import { formatDay } from '../utils/formatDate';

const DELETE_CONFIRMATION = {
  title: 'Delete this session?',
  message:
    'Its sets are removed from your logs, charts and records. This can’t be undone.',
  confirmLabel: 'Delete',
  isDestructive: true,
};

export function SessionDetailScreen({
  route,
  navigation,
}: RootScreenProps<'SessionDetail'>): ReactElement {
  const { sessionId } = route.params;
  const session = useSessionDetail(sessionId);
  const today = useToday();
  const deleteSession = useDeleteSession();
  const { confirmAction } = useDialogs();

  async function confirmDeletion(): Promise<void> {
    if (await confirmAction(DELETE_CONFIRMATION)) {
      await deleteSession(sessionId);
      navigation.goBack();
    }
  }

  function openChart(chart: RootStackParams['ExerciseChart']): void {
    navigation.navigate('ExerciseChart', chart);
  }

  if (!session) {
    return (
      <Screen title="" onBack={navigation.goBack}>
        {session === undefined ? (
          <LoadingState />
        ) : (
          <EmptyState
            icon="trash-can-outline"
            title="Session deleted"
            message="Go back to see your other sessions."
          />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      title={formatDay(session.localDate, 'medium', today)}
      onBack={navigation.goBack}
      actions={
        <>
          <IconButton
            icon="trash-can-outline"
            label="Delete session"
            onPress={confirmDeletion}
          />
          <IconButton
            icon="pencil-outline"
            label="Edit session"
            onPress={() => navigation.navigate('SessionEditor', { sessionId })}
          />
        </>
      }
    >
      <ScreenScrollView>
        <SessionHeader session={session} />
        <SessionStatistics session={session} />
        <SessionRecords session={session} onOpenChart={openChart} />
        {session.notes !== null && (
          <Section title="Notes">
            <Card>
              <AppText selectable>{session.notes}</AppText>
            </Card>
          </Section>
        )}
        <SessionSets session={session} onOpenChart={openChart} />
      </ScreenScrollView>
    </Screen>
  );
}
