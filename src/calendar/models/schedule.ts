import { z } from 'zod';
import { localDateSchema, type LocalDate } from '../../utils/localDate';

export const REPEAT_RULES = ['none', 'daily', 'weekly'] as const;
export type RepeatRule = (typeof REPEAT_RULES)[number];

export const scheduleSchema = z
  .object({
    id: z.uuid(),
    workoutId: z.uuid('Choose a workout'),
    startDate: localDateSchema,
    repeat: z.enum(REPEAT_RULES),
    /** 0 is Sunday, as in `Date.getDay()`. Read only if `repeat` is weekly. */
    weekdays: z.array(z.int().min(0).max(6)),
    /** "HH:mm" on the wall clock of the device's current time zone. */
    timeOfDay: z.iso.time({ precision: z.TimePrecision.Minute }),
    remind: z.boolean(),
  })
  .refine(
    ({ repeat, weekdays }) => repeat !== 'weekly' || weekdays.length > 0,
    {
      path: ['weekdays'],
      error: 'Choose at least one day',
    },
  );
export type Schedule = z.infer<typeof scheduleSchema>;

export interface NamedSchedule extends Schedule {
  workoutName: string;
}

/** The fields that determine when a schedule occurs. */
export type Recurrence = Pick<
  Schedule,
  'startDate' | 'repeat' | 'weekdays' | 'timeOfDay'
>;

export interface Occurrence {
  localDate: LocalDate;
  /** Epoch milliseconds. */
  startsAt: number;
}
