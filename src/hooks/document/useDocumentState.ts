import { useMemo } from 'react';

import { expandGuestView } from '../../../core/engine/guestView';
import { AppError } from '../../../core/errors';
import type { DocumentState } from '../../../core/schemas/document';
import type { Loadable } from '../../types/loadable';
import { useLiveRecord } from '../useLiveRecord';
import { useMembership } from '../useSession';

const NOT_FOUND_ERROR = new AppError('not_found');

/** A document's live state, as far as the user may read it. A deleted document gives the same error as a hidden one. */
export function useDocumentState(documentId: string): Loadable<DocumentState> {
  const collection = useMembership().isGuest ? 'guestViews' : 'documentStates';
  const { data, error, ...source } = useLiveRecord(collection, documentId);
  const state = useMemo(() => data && ('auditHead' in data ? data : expandGuestView(data)), [data]);
  return { ...source, data: state ?? undefined, error: data === null ? NOT_FOUND_ERROR : error };
}
