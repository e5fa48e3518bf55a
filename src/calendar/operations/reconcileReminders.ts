import { Mutex } from 'async-mutex';
import type { Queryable } from '../../database/database';
import type { Services } from '../../services/services';
import { UserFacingError } from '../../utils/UserFacingError';
import { listNamedSchedules } from '../repositories/scheduleRepository';
import { planReminders } from '../utils/planReminders';
import { isReminderId } from '../utils/reminderIds';

type ReminderServices = Pick<Services, 'clock' | 'notifications'>;

async function reconcileReminders(
  database: Queryable,
  { clock, notifications }: ReminderServices,
): Promise<void> {
  const schedules = await listNamedSchedules(database);
  const reminders = planReminders(schedules, clock.now());

  const expectedIds = new Set(reminders.map(({ id }) => id));
  for (const id of await notifications.listScheduledIds()) {
    if (isReminderId(id) && !expectedIds.has(id)) {
      await notifications.cancelNotification(id);
    }
  }
  if ((await notifications.getPermission()) !== 'granted') {
    return;
  }

  // Pending reminders are replaced too: a new workout name, time zone or
  // exact-alarm permission applies only to what is scheduled after it.
  const results = await Promise.allSettled(
    reminders.map(reminder => notifications.scheduleNotification(reminder)),
  );
  const failure = results.find(result => result.status === 'rejected');
  if (failure) {
    throw new UserFacingError(
      'Couldn’t set a reminder. Repertoire will try again when you next open it.',
      { cause: failure.reason },
    );
  }
}

/**
 * Returns the function that makes the pending reminders match the stored
 * schedules. Its calls run one after another.
 */
export function createReminderReconciler(
  database: Queryable,
  services: ReminderServices,
): () => Promise<void> {
  const mutex = new Mutex();
  return () => mutex.runExclusive(() => reconcileReminders(database, services));
}
