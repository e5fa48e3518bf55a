import type { ReactElement } from 'react';
import { formatClock, splitDuration } from '../../utils/formatDuration';
import { EqualColumns } from '../EqualColumns';
import { NumberWheel } from './NumberWheel';
import { WheelField, type WheelFieldProps } from './WheelField';

/** `value` is in seconds. */
export function DurationField({
  value,
  onChange,
  ...fieldProps
}: WheelFieldProps<number>): ReactElement {
  const parts = splitDuration(value);
  return (
    <WheelField
      {...fieldProps}
      value={parts}
      valueText={formatClock(value)}
      onChange={({ hours, minutes, seconds }) =>
        onChange(hours * 3600 + minutes * 60 + seconds)
      }
      renderWheels={(draft, setDraft) => (
        <EqualColumns>
          <NumberWheel
            label="Hours"
            max={Math.max(23, parts.hours)}
            value={draft.hours}
            onChange={hours => setDraft({ ...draft, hours })}
          />
          <NumberWheel
            label="Minutes"
            max={59}
            value={draft.minutes}
            onChange={minutes => setDraft({ ...draft, minutes })}
          />
          <NumberWheel
            label="Seconds"
            max={59}
            value={draft.seconds}
            onChange={seconds => setDraft({ ...draft, seconds })}
          />
        </EqualColumns>
      )}
    />
  );
}
