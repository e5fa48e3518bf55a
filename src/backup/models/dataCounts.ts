/** How much a backup or the device holds. Deleted exercises do not count. */
export interface DataCounts {
  workouts: number;
  sessions: number;
  customExercises: number;
  photos: number;
  schedules: number;
}
