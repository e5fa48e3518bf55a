import type {
  LocalNotification,
  NotificationTrigger,
} from '../../services/notifications';
import { parseTimeOfDay, toLocalDate } from '../../utils/localDate';
import type { NamedSchedule } from '../models/schedule';
import {
  findNextOccurrence,
  hasEndedBefore,
  listNextOccurrences,
} from './occurrences';
import { createReminderId } from './reminderIds';

/** iOS holds 64 pending notifications, of which the timer needs 10. */
const MAX_REMINDER_COUNT = 50;

const REMINDER_BODY = 'Time to train. Tap to open your workout.';
const LAST_REMINDER_BODY =
  'Time to train. Open Repertoire to keep your reminders coming.';

interface PlannedReminder {
  schedule: NamedSchedule;
  idSuffix: string;
  trigger: NotificationTrigger;
  firstFireAt: number;
}

/** A weekly trigger has one weekday, so each weekday is planned separately. */
function splitByWeekday(schedule: NamedSchedule): NamedSchedule[] {
  return schedule.repeat === 'weekly'
    ? schedule.weekdays.map(weekday => ({ ...schedule, weekdays: [weekday] }))
    : [schedule];
}

/**
 * A repeating trigger has no start date. Returns null if it would fire before
 * that of `schedule`, or if `schedule` does not repeat.
 */
function planRepeatingReminder(
  schedule: NamedSchedule,
  now: number,
): PlannedReminder | null {
  const { repeat, startDate, timeOfDay, weekdays } = schedule;
  const firstFiring = findNextOccurrence(
    { ...schedule, startDate: toLocalDate(now) },
    now,
  );
  if (repeat === 'none' || !firstFiring || firstFiring.localDate < startDate) {
    return null;
  }
  const [hour, minute] = parseTimeOfDay(timeOfDay);
  const [weekday] = weekdays;
  return {
    schedule,
    idSuffix: repeat === 'daily' ? 'daily' : `weekday-${weekday}`,
    trigger:
      repeat === 'daily'
        ? { type: 'daily', hour, minute }
        : { type: 'weekly', weekday, hour, minute },
    firstFireAt: firstFiring.startsAt,
  };
}

function planDatedReminders(
  schedule: NamedSchedule,
  now: number,
): PlannedReminder[] {
  return listNextOccurrences(schedule, now, MAX_REMINDER_COUNT).map(
    ({ localDate, startsAt }) => ({
      schedule,
      idSuffix: localDate,
      trigger: { type: 'date', fireAt: startsAt },
      firstFireAt: startsAt,
    }),
  );
}

/** The notifications that should be pending at `now`, nearest first. */
export function planReminders(
  schedules: readonly NamedSchedule[],
  now: number,
): LocalNotification[] {
  const today = toLocalDate(now);
  return schedules
    .filter(schedule => schedule.remind && !hasEndedBefore(schedule, today))
    .flatMap(splitByWeekday)
    .flatMap(
      schedule =>
        planRepeatingReminder(schedule, now) ??
        planDatedReminders(schedule, now),
    )
    .sort((a, b) => a.firstFireAt - b.firstFireAt)
    .slice(0, MAX_REMINDER_COUNT)
    .map(({ schedule, idSuffix, trigger }, index) => ({
      id: createReminderId(schedule, idSuffix),
      channel: 'reminder',
      title: schedule.workoutName,
      body:
        index === MAX_REMINDER_COUNT - 1 ? LAST_REMINDER_BODY : REMINDER_BODY,
      trigger,
    }));
}
