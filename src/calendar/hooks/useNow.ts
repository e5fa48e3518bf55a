import { useEffect, useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useForegroundEffect } from '../../hooks/useForegroundEffect';

const MINUTE_MS = 60_000;

/** The clock's time, read again at each full minute and on foreground. */
export function useNow(): number {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.now());

  useForegroundEffect(() => setNow(clock.now()));
  useEffect(() => {
    const delayMs = MINUTE_MS - (now % MINUTE_MS);
    const timeoutId = setTimeout(() => setNow(clock.now()), delayMs);
    return () => clearTimeout(timeoutId);
  }, [clock, now]);

  return now;
}
