import { AppError } from '../../../core/errors';
import type { DocumentState } from '../../../core/schemas/document';
import type { Loadable } from '../../types/loadable';
import { useLiveRecord } from '../useLiveRecord';

const NOT_FOUND_ERROR = new AppError('not_found');

/** A document's live state. A deleted document gives the same error as a hidden one. */
export function useDocumentState(documentId: string): Loadable<DocumentState> {
  const { data, error, refetch } = useLiveRecord('documentStates', documentId);
  return { data: data ?? undefined, error: data === null ? NOT_FOUND_ERROR : error, refetch };
}
