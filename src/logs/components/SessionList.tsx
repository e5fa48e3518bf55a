import type { ListRenderItemInfo } from '@shopify/flash-list';
import {
  useCallback,
  useDeferredValue,
  useMemo,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Caption } from '../../components/Caption';
import { EmptyState } from '../../components/EmptyState';
import { ListCardCell } from '../../components/ListCardCell';
import { LoadingState } from '../../components/LoadingState';
import { ScreenList } from '../../components/screen/ScreenList';
import { Section } from '../../components/Section';
import { spacing } from '../../constants/theme';
import { useSessionSummaries } from '../hooks/useSessions';
import {
  groupSessionsByMonth,
  type SessionListItem,
} from '../utils/sessionListItems';
import { SessionRow } from './SessionRow';

interface SessionListProps {
  header: ReactNode;
  onOpenSession: (sessionId: string) => unknown;
  onOpenWorkouts: () => unknown;
  onLogPastWorkout: () => unknown;
}

/** All completed sessions, newest first and grouped by month. */
export function SessionList({
  header,
  onOpenSession,
  onOpenWorkouts,
  onLogPastWorkout,
}: SessionListProps): ReactElement {
  const {
    items: latestSessions,
    hasNextPage,
    loadNextPage,
  } = useSessionSummaries();
  // A new session moves every row. The summary that covers them renders first.
  const sessions = useDeferredValue(latestSessions);
  const items = useMemo(
    () => groupSessionsByMonth(sessions ?? [], hasNextPage),
    [sessions, hasNextPage],
  );

  const renderItem = useCallback(
    ({ item, index }: ListRenderItemInfo<SessionListItem>) => {
      if (item.kind === 'month') {
        return (
          <View style={[styles.month, index > 0 && styles.laterMonth]}>
            <Section
              title={item.title}
              trailing={<Caption variant="callout">{item.total}</Caption>}
            />
          </View>
        );
      }
      return (
        <ListCardCell index={item.index} count={item.count}>
          <SessionRow
            showsDate
            session={item.session}
            onPress={() => onOpenSession(item.session.id)}
          />
        </ListCardCell>
      );
    },
    [onOpenSession],
  );

  const emptyState = (
    <EmptyState
      icon="clipboard-text-clock-outline"
      title="No sessions yet"
      message="Finish a workout and it’s logged here, with every set and record."
    >
      <Button label="Go to workouts" onPress={onOpenWorkouts} />
      <Button
        variant="secondary"
        label="Add a past workout"
        onPress={onLogPastWorkout}
      />
    </EmptyState>
  );

  return (
    <ScreenList
      header={header}
      data={items}
      keyExtractor={item => item.key}
      getItemType={item => item.kind}
      renderItem={renderItem}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      ListEmptyComponent={sessions ? emptyState : <LoadingState />}
    />
  );
}

const styles = StyleSheet.create({
  month: { paddingBottom: spacing.sm },
  laterMonth: { paddingTop: spacing.md },
});
