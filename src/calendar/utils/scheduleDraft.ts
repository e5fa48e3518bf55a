import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import { formatTimeOfDay } from '../../utils/formatDate';
import { toLocalDate, type LocalDate } from '../../utils/localDate';
import { type FieldErrors, toFieldErrors } from '../../utils/validation';
import {
  scheduleSchema,
  type RepeatRule,
  type Schedule,
} from '../models/schedule';
import { getWeekday, shiftDate } from './calendarDays';
import { findNextOccurrence, hasEndedBefore } from './occurrences';

const DEFAULT_TIME_OF_DAY = '18:00';

/** The default time on `preferredDate`, or a later start if that has passed. */
function getDefaultStart(
  preferredDate: LocalDate,
  now: number,
): Pick<Schedule, 'startDate' | 'timeOfDay'> {
  const today = toLocalDate(now);
  if (preferredDate > today) {
    return { startDate: preferredDate, timeOfDay: DEFAULT_TIME_OF_DAY };
  }
  if (formatTimeOfDay(now) < DEFAULT_TIME_OF_DAY) {
    return { startDate: today, timeOfDay: DEFAULT_TIME_OF_DAY };
  }
  const nextHour = startOfHour(addHours(now, 1));
  return toLocalDate(nextHour) === today
    ? { startDate: today, timeOfDay: formatTimeOfDay(nextHour) }
    : { startDate: shiftDate(today, 1), timeOfDay: DEFAULT_TIME_OF_DAY };
}

/** `workoutId` is empty until the user chooses a workout. */
export function createScheduleDraft(
  id: string,
  now: number,
  {
    workoutId = '',
    startDate = toLocalDate(now),
  }: Partial<Pick<Schedule, 'workoutId' | 'startDate'>>,
): Schedule {
  return {
    id,
    workoutId,
    ...getDefaultStart(startDate, now),
    repeat: 'none',
    weekdays: [],
    remind: true,
  };
}

/** A schedule that becomes weekly starts with the weekday of its start date. */
export function changeRepeatRule(
  draft: Schedule,
  repeat: RepeatRule,
): Schedule {
  if (repeat === draft.repeat) {
    return draft;
  }
  const weekdays = repeat === 'weekly' ? [getWeekday(draft.startDate)] : [];
  return { ...draft, repeat, weekdays };
}

export function validateSchedule(
  draft: Schedule,
  now: number,
): FieldErrors<Schedule> {
  const errors = toFieldErrors(scheduleSchema.safeParse(draft).error);
  if (hasEndedBefore(draft, toLocalDate(now))) {
    errors.startDate = 'Choose today or a later date';
  } else if (draft.repeat === 'none' && !findNextOccurrence(draft, now)) {
    errors.timeOfDay = 'Choose a time that hasn’t passed';
  }
  return errors;
}
