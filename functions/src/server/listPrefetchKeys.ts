import type { RecordKey } from '../store/UnitOfWork';

/** A request that names a document starts by reading that document's state. */
export function listPrefetchKeys(validatedInput: unknown): RecordKey[] {
  const { documentId } = Object(validatedInput) as { documentId?: string };
  return documentId ? [['documentStates', documentId]] : [];
}
