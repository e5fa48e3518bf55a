/** The code that this device published last for a workout. */
export interface WorkoutShare {
  workoutId: string;
  code: string;
  ownerEmail: string;
  /** The published content, for detecting later changes to the workout. */
  snapshot: string;
}
