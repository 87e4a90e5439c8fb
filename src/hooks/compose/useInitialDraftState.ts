import { useMemo } from 'react';

import { createDraftState } from '../../../core/engine/drafting';
import type { DocumentState } from '../../../core/schemas/document';
import type { DraftDetails } from '../../../core/schemas/draftDetails';
import { pickPerson } from '../../../core/schemas/user';
import { getServerTime } from '../../services/serverClock';
import { useMembership } from '../useSession';

/** The state in which the server has just created a draft. Its listener would take another round trip. */
export function useInitialDraftState(
  draftId: string | null,
  details: DraftDetails | null,
): DocumentState | null {
  const membership = useMembership();
  return useMemo(() => {
    if (!draftId || !details) return null;
    const { state } = createDraftState(
      { ...details, id: draftId, workspaceId: membership.workspaceId },
      { actor: pickPerson(membership), at: getServerTime() },
    );
    return { ...state, isConfidential: details.isConfidential === true };
  }, [draftId, details, membership]);
}
