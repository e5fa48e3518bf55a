import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

/** A calendar day as "yyyy-MM-dd". It has no time zone and sorts as text. */
export const localDateSchema = z.iso.date();
export type LocalDate = string;

/** The calendar day of `instant` in the device's time zone. */
export function toLocalDate(instant: number | Date): LocalDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** The start of `localDate` in the device's time zone. */
export function parseLocalDate(localDate: LocalDate): Date {
  return parseISO(localDate);
}

/** "18:05" → [18, 5] */
export function parseTimeOfDay(
  timeOfDay: string,
): [hour: number, minute: number] {
  const [hour, minute] = timeOfDay.split(':').map(Number);
  return [hour, minute];
}
