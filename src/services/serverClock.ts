let offsetMs = 0;

/** Taken when the reply arrives, the estimate lags the server's clock and is never before `serverTime`. */
export function recordServerTime(serverTime: number): void {
  offsetMs = serverTime - Date.now();
}

/** This device's clock, corrected by the server's. Each file download renews the correction. */
export function getServerTime(): number {
  return Date.now() + offsetMs;
}
