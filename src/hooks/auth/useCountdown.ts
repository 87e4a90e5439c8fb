import { useEffect, useState } from 'react';

import { SECOND_MS } from '../../../core/durations';

/** The seconds left of `durationMs` since the mount. It reads the clock, as timers pause in the background. */
export function useCountdown(durationMs: number): number {
  const [remainingMs, setRemainingMs] = useState(durationMs);
  useEffect(() => {
    const endsAt = Date.now() + durationMs;
    const timer = setInterval(() => setRemainingMs(Math.max(0, endsAt - Date.now())), SECOND_MS);
    return () => clearInterval(timer);
  }, [durationMs]);
  return Math.ceil(remainingMs / SECOND_MS);
}
