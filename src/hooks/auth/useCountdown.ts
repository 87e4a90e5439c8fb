import { useEffect, useState } from 'react';

import { SECOND_MS } from '../../../core/durations';

/** The seconds left until `endsAt`. It reads the clock, as timers pause in the background. */
export function useCountdown(endsAt: number): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, []);
  return Math.max(0, Math.ceil((endsAt - now) / SECOND_MS));
}
