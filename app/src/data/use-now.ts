import { useEffect, useState } from 'react';
import { usePorts } from '../ports/ports';

/** The time, for what changes by itself: an order that becomes late, a position that goes stale. */
export function useNow(tickMs = 30_000): Date {
  const { clock } = usePorts();
  const [now, setNow] = useState(clock.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), tickMs);
    return () => clearInterval(timer);
  }, [clock, tickMs]);
  return now;
}
