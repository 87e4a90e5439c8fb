import { useDebouncedValue } from './useDebouncedValue';
import { SECOND_MS } from '../../core/durations';
import type { Loadable } from '../types/loadable';

/** Data is briefly stale at every launch and reconnection, which needs no warning. */
const STALE_WARNING_DELAY_MS = 3 * SECOND_MS;

export function useIsStale({ isStale = false }: Loadable<unknown>): boolean {
  return useDebouncedValue(isStale, STALE_WARNING_DELAY_MS) && isStale;
}
