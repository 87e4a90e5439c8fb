import { loadDocument, stageTransition } from './changeDocument';
import { addShare } from '../../../core/engine/sharing';
import type { CallHandler } from '../server/context';
import { requireColleague } from '../workspaces/memberships';

export const shareDocument: CallHandler<'shareDocument'> = async (context) => {
  const state = await loadDocument(context, context.input.documentId);
  const observer = await requireColleague(context, state.workspaceId, context.input.userId);
  stageTransition(context, state, (command) => addShare(state, command, observer));
};
