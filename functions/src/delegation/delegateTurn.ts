import { delegateOwnTurns } from '../../../core/engine/delegation';
import { loadDocument, stageTransition } from '../documents/changeDocument';
import { markNoticesRead } from '../documents/markNoticesRead';
import type { CallHandler } from '../server/context';
import { requireColleague } from '../workspaces/memberships';

export const delegateTurn: CallHandler<'delegateTurn'> = async (context) => {
  const { documentId, userId } = context.input;
  const state = await loadDocument(context, documentId);
  const delegate = await requireColleague(context, state.workspaceId, userId);
  await markNoticesRead(context, documentId);
  stageTransition(context, state, (command) => delegateOwnTurns(state, command, delegate));
};
