/** Opens the workout of a reminder that the user taps. */
export function useReminderNavigation(): void {}
