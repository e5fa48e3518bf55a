import { useEffect, useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';

interface Cooldown {
  remainingSec: number;
  restartCooldown: () => void;
}

/** Counts down from mount. It follows the clock, also in the background. */
export function useCooldown(durationSec: number): Cooldown {
  const { clock } = useServices();
  const [startTime, setStartTime] = useState(() => clock.now());
  const [currentTime, setCurrentTime] = useState(startTime);
  const elapsedSec = Math.max(0, Math.round((currentTime - startTime) / 1000));
  const isRunning = elapsedSec < durationSec;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const timer = setInterval(() => setCurrentTime(clock.now()), 1000);
    return () => clearInterval(timer);
  }, [clock, isRunning]);

  return {
    remainingSec: isRunning ? durationSec - elapsedSec : 0,
    restartCooldown: () => setStartTime(clock.now()),
  };
}
