import type { ReactElement } from 'react';
import { Icon } from '../../components/Icon';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { colors } from '../../constants/theme';
import { ExerciseThumbnail } from '../../exercises/components/ExerciseThumbnail';
import { formatCount } from '../../utils/formatNumber';
import type { SessionDetail } from '../models/session';
import { SetLogRow } from './SetLogRow';

interface SessionSetsProps {
  session: SessionDetail;
  onOpenChart: (chart: { exerciseId: string }) => unknown;
}

/** One card per exercise. Renders nothing for a session without sets. */
export function SessionSets({
  session,
  onOpenChart,
}: SessionSetsProps): ReactElement | null {
  if (session.setCount === 0) {
    return null;
  }
  const recordSetIds = new Set(session.records.map(record => record.setLogId));
  return (
    <Section title="Sets">
      {session.exerciseLogs.map(({ exercise, sets }) => (
        <ListCard key={exercise.id}>
          <ListRow
            title={exercise.name}
            subtitle={formatCount(sets.length, 'set')}
            leading={<ExerciseThumbnail exercise={exercise} />}
            trailing={<Icon name="chart-line" color={colors.secondaryText} />}
            onPress={() => onOpenChart({ exerciseId: exercise.id })}
          />
          {sets.map(set => (
            <SetLogRow
              key={set.id}
              set={set}
              isRecord={recordSetIds.has(set.id)}
            />
          ))}
        </ListCard>
      ))}
    </Section>
  );
}
