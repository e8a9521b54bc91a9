import { useEffect, useState } from 'react';

const MINUTE_MS = 60_000;

/** Returns the time until `deadline`, rounded up to a minute, and updates it each minute. */
export function useTimeUntil(deadline: number): { hours: number; minutes: number } {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), MINUTE_MS);
    return () => clearInterval(timer);
  }, []);
  const totalMinutes = Math.max(0, Math.ceil((deadline - now) / MINUTE_MS));
  return { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 };
}
