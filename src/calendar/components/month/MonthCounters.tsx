import type { ReactElement } from 'react';
import { Card } from '../../../components/Card';
import { EqualColumns } from '../../../components/EqualColumns';
import { Statistic } from '../../../components/Statistic';
import { accent, palette } from '../../../constants/theme';
import { type Quantity, toCountQuantity } from '../../../utils/quantity';
import type { CalendarMonth } from '../../hooks/useCalendarMonth';

/** A no-break space keeps the figure's height while its count loads. */
const LOADING_QUANTITY = { value: '\u00a0', unit: '' };

function toDayQuantity(dayCount: number | null | undefined): Quantity {
  if (dayCount === undefined) {
    return LOADING_QUANTITY;
  }
  return dayCount === null
    ? { value: '—', unit: '' }
    : toCountQuantity(dayCount, 'day');
}

export function MonthCounters({
  dayCounts,
}: Pick<CalendarMonth, 'dayCounts'>): ReactElement {
  return (
    <Card>
      <EqualColumns>
        <Statistic
          label="Trained"
          color={accent.color}
          {...toDayQuantity(dayCounts?.trained)}
        />
        <Statistic
          label="Skipped"
          color={palette.pink.color}
          {...toDayQuantity(dayCounts?.skipped)}
        />
      </EqualColumns>
    </Card>
  );
}
