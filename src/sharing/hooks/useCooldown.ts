import { useEffect, useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';

interface Cooldown {
  remainingSec: number;
  restartCooldown: () => void;
}

/** Counts down from mount. It follows the clock, also in the background. */
export function useCooldown(durationSec: number): Cooldown {
  const { clock } = useServices();
  const [startedAt, setStartedAt] = useState(() => clock.now());
  const [now, setNow] = useState(startedAt);
  const elapsedSec = Math.max(0, Math.round((now - startedAt) / 1000));
  const isRunning = elapsedSec < durationSec;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const intervalId = setInterval(() => setNow(clock.now()), 1000);
    return () => clearInterval(intervalId);
  }, [clock, isRunning]);

  return {
    remainingSec: isRunning ? durationSec - elapsedSec : 0,
    restartCooldown: () => setStartedAt(clock.now()),
  };
}
