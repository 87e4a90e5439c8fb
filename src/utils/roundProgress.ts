const PROGRESS_STEP_COUNT = 20;

/** Bounds the number of renders that a transfer causes. Only a complete transfer rounds to 1. */
export function roundProgress(fraction: number): number {
  return Math.floor(fraction * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT;
}
