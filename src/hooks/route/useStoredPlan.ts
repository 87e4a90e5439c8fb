import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';

import { MINUTE_MS } from '../../../core/durations';
import { removePlacements } from '../../../core/engine/placements';
import { canReplacePlan, hashPlan, type Plan } from '../../../core/engine/planEditing';
import type { DocumentState } from '../../../core/schemas/document';
import { callServer } from '../../services/callService';

interface PlanEdit {
  plan: Plan;
  /** The stored plan that editing began from, and each edit since, whose save may have committed. */
  basePlanHashes: string[];
  /** The document's file at the time of the edit. */
  fileId?: string;
}

export interface StoredPlan extends PlanEdit {
  setPlan: (plan: Plan) => void;
  isSaving: boolean;
  saveError: Error | null;
  /** An unsaved edit that another device's change has overtaken. `plan` is then that device's. */
  conflictingPlan: Plan | null;
  discardEdit: () => void;
}

/** The edited plan, without the placements of a file that has been replaced since. */
function fitEditToFile({ plan, fileId }: PlanEdit, { file }: DocumentState): Plan {
  return fileId === file?.fileId ? plan : { ...plan, steps: removePlacements(plan.steps) };
}

/** A document's live plan. An edit is shown optimistically, and saved unless the stored plan is newer. */
export function useStoredPlan(state: DocumentState): StoredPlan {
  const [lastEdit, setLastEdit] = useState<PlanEdit | null>(null);
  const latestEditRef = useRef<PlanEdit>(null);
  const save = useMutation({
    async mutationFn(queuedEdit: PlanEdit) {
      // A later edit in the queue includes this one.
      if (queuedEdit !== latestEditRef.current) return null;
      return callServer('saveRoutePlan', {
        requestId: randomUUID(),
        documentId: state.id,
        ...queuedEdit.plan,
        basePlanHashes: queuedEdit.basePlanHashes,
      });
    },
    // The mutations of one scope run in order.
    scope: { id: `routePlan:${state.id}` },
    gcTime: MINUTE_MS,
  });

  // The mutation's state follows `lastEdit` one render later.
  const { data: reply, error } = save.variables === lastEdit ? save : { data: null, error: null };
  const storedHash = hashPlan(state.plan);
  const hasListenerCaughtUp = reply && state.revision >= reply.revision;
  const isOnlyReplyLost = lastEdit && error && hashPlan(lastEdit.plan) === storedHash;
  const edit = hasListenerCaughtUp || isOnlyReplyLost ? null : lastEdit;
  if (edit !== lastEdit) setLastEdit(null);

  const hasConflict = edit && error && !canReplacePlan(state.plan, edit.plan, edit.basePlanHashes);
  const shown = edit && !hasConflict ? edit : { plan: state.plan, basePlanHashes: [storedHash] };

  function setPlan(plan: Plan): void {
    const basePlanHashes = [...new Set([...shown.basePlanHashes, hashPlan(shown.plan)])];
    const nextEdit = { plan, basePlanHashes, fileId: state.file?.fileId };
    latestEditRef.current = nextEdit;
    setLastEdit(nextEdit);
    save.mutate(nextEdit);
  }

  return {
    ...shown,
    setPlan,
    isSaving: edit !== null && !reply && !error,
    saveError: edit && !hasConflict ? error : null,
    conflictingPlan: hasConflict ? fitEditToFile(edit, state) : null,
    discardEdit: () => setLastEdit(null),
  };
}
