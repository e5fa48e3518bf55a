import { addYears } from 'date-fns/addYears';
import { format } from 'date-fns/format';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { setDate } from 'date-fns/setDate';
import { setMonth } from 'date-fns/setMonth';
import type { ReactElement } from 'react';
import {
  parseLocalDate,
  toLocalDate,
  type LocalDate,
} from '../../utils/localDate';
import { AppText } from '../AppText';
import { EqualColumns } from '../EqualColumns';
import { NumberWheel } from './NumberWheel';
import { WheelField, type WheelFieldProps } from './WheelField';

/** The year wheel extends this far to each side of `value`. */
const YEAR_RADIUS = 10;

/** A day beyond the end of the chosen month becomes that month's last day. */
export function DateField({
  value,
  onChange,
  ...fieldProps
}: WheelFieldProps<LocalDate>): ReactElement {
  const date = parseLocalDate(value);
  return (
    <WheelField
      {...fieldProps}
      value={date}
      valueText={format(date, 'EEE d MMM yyyy')}
      onChange={draft => onChange(toLocalDate(draft))}
      renderWheels={(draft, setDraft) => (
        <>
          <EqualColumns>
            <NumberWheel
              label="Day"
              min={1}
              max={getDaysInMonth(draft)}
              value={draft.getDate()}
              onChange={day => setDraft(setDate(draft, day))}
            />
            <NumberWheel
              label="Month"
              max={11}
              value={draft.getMonth()}
              formatValue={month => format(setMonth(draft, month), 'MMM')}
              onChange={month => setDraft(setMonth(draft, month))}
            />
            <NumberWheel
              label="Year"
              min={date.getFullYear() - YEAR_RADIUS}
              max={date.getFullYear() + YEAR_RADIUS}
              value={draft.getFullYear()}
              onChange={year =>
                setDraft(addYears(draft, year - draft.getFullYear()))
              }
            />
          </EqualColumns>
          <AppText isCentered>{format(draft, 'EEEE d MMMM yyyy')}</AppText>
        </>
      )}
    />
  );
}
