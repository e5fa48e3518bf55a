import type { ReactElement } from 'react';
import { Caption } from '../../components/Caption';
import { Figure } from '../../components/Figure';
import { ListRow } from '../../components/ListRow';
import { metricColors } from '../../constants/theme';
import { ExerciseThumbnail } from '../../exercises/components/ExerciseThumbnail';
import { formatDay, formatTimeOfDay } from '../../utils/formatDate';
import { toRoundedDurationQuantity } from '../../utils/formatDuration';
import { formatCount } from '../../utils/formatNumber';
import type { SessionSummary } from '../models/session';

const NO_BREAK_SPACE = '\u00a0';

interface SessionRowProps {
  session: SessionSummary;
  /** Shows the day in place of the time of day. */
  showsDate?: boolean;
  onPress: () => unknown;
}

/** A row for a ListCard. */
export function SessionRow({
  session,
  showsDate = false,
  onPress,
}: SessionRowProps): ReactElement {
  const { firstExercise, recordCount } = session;
  const start = showsDate
    ? formatDay(session.localDate, 'medium')
    : formatTimeOfDay(session.startedAt);
  return (
    <ListRow
      title={session.workoutName}
      subtitle={
        <>
          {start} · {formatCount(session.setCount, 'set')}
          {recordCount > 0 && ' · '}
          {recordCount > 0 && (
            <Caption color={metricColors.record.color}>
              {formatCount(recordCount, 'PR').replace(' ', NO_BREAK_SPACE)}
            </Caption>
          )}
        </>
      }
      leading={firstExercise && <ExerciseThumbnail exercise={firstExercise} />}
      trailing={
        <Figure
          {...toRoundedDurationQuantity(session.activeDurationSec)}
          color={metricColors.time.color}
        />
      }
      onPress={onPress}
    />
  );
}
