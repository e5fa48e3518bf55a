import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useForegroundEffect } from '../../hooks/useForegroundEffect';

/** The clock's time, read again at each full minute and on foreground. */
export function useNow(): number {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.now());

  useForegroundEffect(() => setNow(clock.now()));
  useEffect(() => {
    const delayMs = millisecondsInMinute - (now % millisecondsInMinute);
    const timeoutId = setTimeout(() => setNow(clock.now()), delayMs);
    return () => clearTimeout(timeoutId);
  }, [clock, now]);

  return now;
}
