import type { ReactElement } from 'react';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { colors, metricColors } from '../../../constants/theme';
import { useToday } from '../../../hooks/useToday';
import { formatDay } from '../../../utils/formatDate';
import type { DatedRecord } from '../../models/personalRecord';
import { MetricFigure } from '../MetricFigure';

interface RecordRowProps {
  record: DatedRecord;
  isBest: boolean;
  onPress: () => unknown;
}

export function RecordRow({
  record,
  isBest,
  onPress,
}: RecordRowProps): ReactElement {
  const isBaseline = record.previousValue === null;
  return (
    <ListRow
      title={formatDay(record.localDate, 'short', useToday())}
      value={isBaseline ? 'First result' : undefined}
      leading={
        <Icon
          name={isBaseline ? 'flag-outline' : 'trophy'}
          color={
            isBest && !isBaseline
              ? metricColors.record.color
              : colors.secondaryText
          }
        />
      }
      trailing={
        <MetricFigure metric={record.metric} storedValue={record.value} />
      }
      onPress={onPress}
    />
  );
}
