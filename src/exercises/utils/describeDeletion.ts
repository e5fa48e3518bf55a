export const MAX_NAMED_WORKOUT_COUNT = 5;

const RESTORE_HINT =
  'Your logs keep it, and you can restore it from My exercises.';

/** The message of the delete confirmation, given the workouts that use the exercise. */
export function describeDeletion(workoutNames: readonly string[]): string {
  const names = workoutNames
    .slice(0, MAX_NAMED_WORKOUT_COUNT)
    .map(name => `“${name}”`);
  if (workoutNames.length > MAX_NAMED_WORKOUT_COUNT) {
    names.push('other workouts');
  }
  const lastName = names.pop();
  if (lastName === undefined) {
    return RESTORE_HINT;
  }
  const list =
    names.length > 0 ? `${names.join(', ')} and ${lastName}` : lastName;
  return `It’s used in ${list}, which will still run. ${RESTORE_HINT}`;
}
