import { useEffect, useState } from 'react';

import { SECOND_MS } from '../../core/durations';
import { getServerTime } from '../services/serverClock';

const REFRESH_INTERVAL_MS = 30 * SECOND_MS;

/** The current time, refreshed often enough for relative times and overdue marks. */
export function useNow(): number {
  const [now, setNow] = useState(getServerTime);
  useEffect(() => {
    const timer = setInterval(() => setNow(getServerTime()), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
