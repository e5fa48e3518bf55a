/** Follows the wall clock forwards, and ignores its jumps backwards. */
export interface MonotonicClock {
  now: number;
  /** How far the wall clock has been set back in total. */
  clockOffsetMs: number;
}

export function advanceClock(
  previous: MonotonicClock,
  wallTime: number,
): MonotonicClock {
  const now = Math.max(previous.now, wallTime + previous.clockOffsetMs);
  return { now, clockOffsetMs: now - wallTime };
}
