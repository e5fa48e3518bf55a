import { randomUUID } from 'node:crypto';
import { saveSchedule } from '../../src/calendar/repositories/scheduleRepository';
import { saveWorkout } from '../../src/workouts/repositories/workoutRepository';
import { buildWorkout } from './builders';

export const SUNDAY = 0;
export const MONDAY = 1;
export const FRIDAY = 5;

/** Once, at 19:00 on Friday 8 January 2027, with a reminder. */
export function buildSchedule(overrides = {}) {
  return {
    id: randomUUID(),
    workoutId: randomUUID(),
    startDate: '2027-01-08',
    repeat: 'none',
    weekdays: [],
    timeOfDay: '19:00',
    remind: true,
    ...overrides,
  };
}

/** Saves "Leg day" with one schedule for each entry of `scheduleOverrides`. */
export async function saveScheduledWorkout(database, scheduleOverrides) {
  const workout = buildWorkout();
  await saveWorkout(database, workout);
  const schedules = scheduleOverrides.map(overrides =>
    buildSchedule({ workoutId: workout.id, ...overrides }),
  );
  for (const schedule of schedules) {
    await saveSchedule(database, schedule);
  }
  return { workout, schedules };
}
