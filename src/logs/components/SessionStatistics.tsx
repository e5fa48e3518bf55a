import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { EqualColumns } from '../../components/EqualColumns';
import { Statistic } from '../../components/Statistic';
import { metricColors } from '../../constants/theme';
import { useSettings } from '../../settings/hooks/useSettings';
import { toDisplayValue } from '../../settings/utils/units';
import { formatClock } from '../../utils/formatDuration';
import { formatNumber } from '../../utils/formatNumber';
import type { SessionDetail } from '../models/session';

export function SessionStatistics({
  session,
}: {
  session: SessionDetail;
}): ReactElement {
  const { weightUnit } = useSettings();
  const { setCount, plannedSetCount } = session;
  const isWithinPlan = plannedSetCount !== null && setCount <= plannedSetCount;
  const volume = Math.round(toDisplayValue(session.volumeKg, weightUnit));
  return (
    <Card>
      <EqualColumns>
        <Statistic
          label="Duration"
          value={formatClock(session.activeDurationSec)}
          color={metricColors.time.color}
        />
        <Statistic
          label="Sets done"
          value={setCount}
          unit={isWithinPlan ? `of ${plannedSetCount}` : undefined}
          color={metricColors.reps.color}
        />
      </EqualColumns>
      <EqualColumns>
        <Statistic
          label="Volume"
          value={formatNumber(volume)}
          unit={weightUnit}
          color={metricColors.weight.color}
        />
        <Statistic
          label="New records"
          value={session.records.length}
          color={metricColors.record.color}
        />
      </EqualColumns>
    </Card>
  );
}
