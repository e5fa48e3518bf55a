import type { ReactElement } from 'react';
import { padTwoDigits } from '../../utils/formatDuration';
import { parseTimeOfDay } from '../../utils/localDate';
import { EqualColumns } from '../EqualColumns';
import { NumberWheel } from './NumberWheel';
import { WheelField, type WheelFieldProps } from './WheelField';

/** `value` is a time of day as "HH:mm". */
export function TimeField({
  value,
  onChange,
  ...fieldProps
}: WheelFieldProps<string>): ReactElement {
  return (
    <WheelField
      {...fieldProps}
      value={parseTimeOfDay(value)}
      valueText={value}
      onChange={parts => onChange(parts.map(padTwoDigits).join(':'))}
      renderWheels={([hour, minute], setDraft) => (
        <EqualColumns>
          <NumberWheel
            label="Hour"
            max={23}
            value={hour}
            formatValue={padTwoDigits}
            onChange={newHour => setDraft([newHour, minute])}
          />
          <NumberWheel
            label="Minute"
            max={59}
            value={minute}
            formatValue={padTwoDigits}
            onChange={newMinute => setDraft([hour, newMinute])}
          />
        </EqualColumns>
      )}
    />
  );
}
