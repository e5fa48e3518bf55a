export interface Clock {
  /** Wall-clock time in epoch milliseconds. */
  now(): number;
}

export const clock: Clock = { now: () => Date.now() };
