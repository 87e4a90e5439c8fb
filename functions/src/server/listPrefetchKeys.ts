import type { Session } from './context';
import { getMembershipId } from '../../../core/schemas/workspace';
import type { RecordKey } from '../store/UnitOfWork';

/** A request starts by reading the document that it names, and the caller's membership. */
export function listPrefetchKeys(validatedInput: unknown, { userId }: Session): RecordKey[] {
  const { documentId, workspaceId } = Object(validatedInput) as Partial<Record<string, string>>;
  const keys: RecordKey[] = [];
  if (documentId) keys.push(['documentStates', documentId]);
  if (workspaceId) keys.push(['memberships', getMembershipId(workspaceId, userId)]);
  return keys;
}
