import type { Clock } from '../../src/services/clock';

export interface FakeClock extends Clock {
  setTime(instant: Date): void;
  advanceSeconds(durationSec: number): void;
}

/** A clock that moves only when told to. */
export function createFakeClock(initialTime: Date): FakeClock {
  let currentTime = initialTime.getTime();
  return {
    now: () => currentTime,
    setTime(instant) {
      currentTime = instant.getTime();
    },
    advanceSeconds(durationSec) {
      currentTime += durationSec * 1000;
    },
  };
}
