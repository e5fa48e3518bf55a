import type { ReactElement } from 'react';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { metricColors } from '../../constants/theme';
import { ExerciseThumbnail } from '../../exercises/components/ExerciseThumbnail';
import type { Metric } from '../../exercises/models/metrics';
import { useSettings } from '../../settings/hooks/useSettings';
import type { SessionDetail } from '../models/session';
import { formatResult } from '../utils/chartText';
import { MetricFigure } from './MetricFigure';

interface SessionRecordsProps {
  session: SessionDetail;
  onOpenChart: (chart: { exerciseId: string; metric: Metric }) => unknown;
}

/** Renders nothing for a session without new records. */
export function SessionRecords({
  session,
  onOpenChart,
}: SessionRecordsProps): ReactElement | null {
  const units = useSettings();
  if (session.records.length === 0) {
    return null;
  }
  return (
    <Section title="New personal records">
      <ListCard tint={metricColors.record.tint}>
        {session.records.map(({ exercise, metric, value, previousValue }) => (
          <ListRow
            key={`${exercise.id}/${metric}`}
            title={exercise.name}
            subtitle={`Was ${formatResult(metric, previousValue, units)}`}
            leading={<ExerciseThumbnail exercise={exercise} />}
            trailing={
              <MetricFigure
                metric={metric}
                storedValue={value}
                color={metricColors.record.color}
                size="medium"
              />
            }
            onPress={() => onOpenChart({ exerciseId: exercise.id, metric })}
          />
        ))}
      </ListCard>
    </Section>
  );
}
