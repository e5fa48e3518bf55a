import { eq, getTableColumns } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { schedules } from '../../database/schema/schedules';
import { workouts } from '../../database/schema/workouts';
import type { NamedSchedule, Schedule } from '../models/schedule';

/** Lists every schedule, earliest time of day first. */
export async function listSchedules(database: Queryable): Promise<Schedule[]> {
  return database
    .select()
    .from(schedules)
    .orderBy(schedules.timeOfDay, schedules.id);
}

/** Lists every schedule with its workout's name, earliest time of day first. */
export async function listNamedSchedules(
  database: Queryable,
): Promise<NamedSchedule[]> {
  return database
    .select({ ...getTableColumns(schedules), workoutName: workouts.name })
    .from(schedules)
    .innerJoin(workouts, eq(workouts.id, schedules.workoutId))
    .orderBy(schedules.timeOfDay, workouts.normalizedName, schedules.startDate);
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
