import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import type { NamedSchedule } from '../models/schedule';
import { listNamedSchedules } from '../repositories/scheduleRepository';

export const SCHEDULES_QUERY = {
  key: ['schedules'],
  entities: ['schedules', 'workouts'],
  read: listNamedSchedules,
} as const;

export function useSchedules(): NamedSchedule[] | undefined {
  return useDatabaseQuery(SCHEDULES_QUERY);
}

/** Returns no schedules while loading. */
export function useWorkoutSchedules(workoutId: string): NamedSchedule[] {
  const schedules = useSchedules() ?? [];
  return schedules.filter(schedule => schedule.workoutId === workoutId);
}
