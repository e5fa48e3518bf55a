import { eq } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { schedules } from '../../database/schema/schedules';
import type { Schedule } from '../models/schedule';

/** Lists every schedule, earliest time of day first. */
export async function listSchedules(database: Queryable): Promise<Schedule[]> {
  return database
    .select()
    .from(schedules)
    .orderBy(schedules.timeOfDay, schedules.id);
}

export async function saveSchedule(
  transaction: Queryable,
  schedule: Schedule,
): Promise<void> {
  await transaction
    .insert(schedules)
    .values(schedule)
    .onConflictDoUpdate({ target: schedules.id, set: schedule });
}

export async function deleteSchedule(
  transaction: Queryable,
  scheduleId: string,
): Promise<void> {
  await transaction.delete(schedules).where(eq(schedules.id, scheduleId));
}
