import { loadVisibleDocument, stageTransition } from './changeDocument';
import { addAccessRequest } from '../../../core/engine/accessRequests';
import { getMembershipId } from '../../../core/schemas/workspace';
import type { CallHandler } from '../server/context';
import { askAdminsForSuccessor } from '../workspaces/askAdminsForSuccessor';

/** If the owner has left, the request waits for their successor. */
export const requestAccess: CallHandler<'requestAccess'> = async (context) => {
  const state = await loadVisibleDocument(context, context.input.documentId);
  stageTransition(context, state, (command) => addAccessRequest(state, command));

  const ownerId = getMembershipId(state.workspaceId, state.initiator.userId);
  const formerOwner = await context.store.get('formerMembers', ownerId);
  if (formerOwner && !formerOwner.transfer) await askAdminsForSuccessor(context, formerOwner);
};
