import { loadDocument, stageTransition } from './changeDocument';
import { editPlan } from '../../../core/engine/drafting';
import { removePlacements } from '../../../core/engine/placements';
import { assertPlanIsCurrent } from '../../../core/engine/planEditing';
import { getUniqueUserIds } from '../../../core/engine/selectors';
import { startRound } from '../../../core/engine/sending';
import { chainTransitions } from '../../../core/engine/transition';
import { LIMITS } from '../../../core/limits';
import { loadDeputies } from '../delegation/loadDeputies';
import { joinBatch } from '../outbox/batches';
import type { CallHandler } from '../server/context';
import { loadUnchangedMemberships, requireMembership } from '../workspaces/memberships';

export const sendDocument: CallHandler<'sendDocument'> = async (context) => {
  const { documentId, steps, deadline, message, basePlanHashes } = context.input;
  const state = await loadDocument(context, documentId);
  assertPlanIsCurrent(state, { steps, deadline }, basePlanHashes);
  const { workspaceId, kind } = state;
  // The engine refuses a longer route, so the ids past the limit need not be read.
  const userIds = getUniqueUserIds(steps.flatMap((step) => step.participants)).slice(
    0,
    LIMITS.routeParticipants,
  );
  const members = await loadUnchangedMemberships(context, workspaceId, userIds);
  const deputies = await loadDeputies(context, workspaceId, members);
  const { workspaceName } = await requireMembership(context, workspaceId);

  stageTransition(joinBatch(context, context.input.batchId), state, (command) =>
    chainTransitions(editPlan(state, command, { steps, deadline }), (planned) =>
      startRound({ ...planned, workspaceName }, command, [...members, ...deputies], message),
    ),
  );

  const userId = context.caller.id;
  const id = `${userId}_${workspaceId}_${kind}`;
  context.store.save('savedRoutes', {
    id,
    userId,
    workspaceId,
    kind,
    steps: removePlacements(steps),
    name: null,
    usedAt: context.clock.now(),
  });
};
