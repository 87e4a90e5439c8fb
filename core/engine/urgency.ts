import { DAY_MS } from '../durations';
import { isOverdue } from './selectors';
import type { DocumentRow } from '../schemas/document';

/** True from the first reminder until the deadline, whether or not that reminder was delivered. */
export function isDueSoon(
  row: Pick<DocumentRow, 'deadline' | 'pendingSince'>,
  now: number,
): boolean {
  return !isOverdue(row, now) && isOverdue(row, now + DAY_MS);
}
