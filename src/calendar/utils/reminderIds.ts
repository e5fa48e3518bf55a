import type { Schedule } from '../models/schedule';

/** `suffix` distinguishes the reminders of one schedule. */
export function createReminderId(schedule: Schedule, suffix: string): string {
  return `reminder:${schedule.workoutId}:${schedule.id}:${suffix}`;
}

export function isReminderId(notificationId: string): boolean {
  return notificationId.startsWith('reminder:');
}

export function getReminderWorkoutId(reminderId: string): string {
  const [, workoutId] = reminderId.split(':');
  return workoutId;
}
