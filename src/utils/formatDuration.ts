import type { Quantity } from './quantity';

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** 3725 → 1 hour, 2 minutes and 5 seconds. A fraction of a second is dropped. */
export function splitDuration(
  durationSec: number,
): Record<'hours' | 'minutes' | 'seconds', number> {
  return {
    hours: Math.floor(durationSec / 3600),
    minutes: Math.floor(durationSec / 60) % 60,
    seconds: Math.floor(durationSec) % 60,
  };
}

/** 27 → "0:27"; 3725 → "1:02:05" */
export function formatClock(durationSec: number): string {
  const { hours, minutes, seconds } = splitDuration(durationSec);
  return hours > 0
    ? `${hours}:${padTwoDigits(minutes)}:${padTwoDigits(seconds)}`
    : `${minutes}:${padTwoDigits(seconds)}`;
}

/** Exact: 90 → 90 s; 120 → 2 min; 150 → 2:30 min */
export function toDurationQuantity(durationSec: number): Quantity {
  if (durationSec < 120) {
    return { value: String(durationSec), unit: 's' };
  }
  const minutes = Math.floor(durationSec / 60);
  const seconds = durationSec % 60;
  const value =
    seconds === 0 ? String(minutes) : `${minutes}:${padTwoDigits(seconds)}`;
  return { value, unit: 'min' };
}

/** Rounded, for totals and estimates: 45 → 45 s; 2832 → 47 min */
export function toRoundedDurationQuantity(durationSec: number): Quantity {
  return durationSec < 60
    ? { value: String(Math.round(durationSec)), unit: 's' }
    : { value: String(Math.round(durationSec / 60)), unit: 'min' };
}
