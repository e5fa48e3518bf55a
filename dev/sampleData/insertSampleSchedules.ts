import { saveSchedule } from '../../src/calendar/repositories/scheduleRepository';
import type { Queryable } from '../../src/database/database';
import { toLocalDate } from '../../src/utils/localDate';
import type { Workout } from '../../src/workouts/models/workout';

const WEEKLY_PLAN = [
  { weekdays: [1, 5], timeOfDay: '18:00' },
  { weekdays: [3], timeOfDay: '12:30' },
];

/** Schedules the first two of `workouts`, without reminders. */
export async function insertSampleSchedules(
  transaction: Queryable,
  workouts: Workout[],
  now: number,
  createId: () => string,
): Promise<void> {
  for (const [index, slot] of WEEKLY_PLAN.entries()) {
    await saveSchedule(transaction, {
      ...slot,
      id: createId(),
      workoutId: workouts[index].id,
      startDate: toLocalDate(now),
      repeat: 'weekly',
      remind: false,
    });
  }
}
